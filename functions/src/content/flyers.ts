import {runsOn, type Flyer, type FlyerItem} from '../../../domain/flyers';
import {japanDate} from '../../../domain/time';
import {db, openCall} from '../core';
import {fullPage} from './fullPage';
import {readMyStoreIds} from './myStores';

const PAGE_SIZE = 20;

export const listFlyers = openCall(
  'listFlyers',
  async ({cursor}, {uid, now}) => {
    const today = japanDate(now);
    const myStoreIds = uid ? await readMyStoreIds(uid) : [];
    const collection = db.collection('flyers');
    const notEnded = collection
      .where('validTo', '>=', today)
      .orderBy('validTo');
    const page = await fullPage<Flyer>({
      collection,
      query:
        myStoreIds.length > 0
          ? notEnded.where('storeIds', 'array-contains-any', myStoreIds)
          : notEnded,
      pageSize: PAGE_SIZE,
      cursor,
      shows: flyer => !flyer.withdrawn && runsOn(flyer, today),
    });
    return {...page, items: page.items.map(toFlyerItem), now};
  },
);

function toFlyerItem(flyer: Flyer): FlyerItem {
  const {id, title, pages, validFrom, validTo, storeIds} = flyer;
  return {id, title, pages, validFrom, validTo, storeCount: storeIds.length};
}

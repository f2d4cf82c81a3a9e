import {isOfferedTo, type Coupon} from '../../../domain/coupons';
import {
  isAimedAt,
  isTargeted,
  type News,
  type Reader,
} from '../../../domain/news';
import type {PushTarget} from '../../../domain/push';
import {japanDate, type Instant} from '../../../domain/time';
import {myStoresRef, storeIdsIn} from '../content/myStores';
import {isPublished, readNews} from '../content/news';
import {db, toRecordOrNull} from '../core';
import {liveRefusal} from '../coupons/offers';

export interface Audience {
  /** True when only opening the push gives access to the item. */
  needsKey: boolean;
  /** Keeps those of `uids` that the item is meant for. */
  among(uids: string[]): Promise<string[]>;
}

/** Null unless the item is live. */
export async function readAudience(
  {kind, itemId}: Pick<PushTarget, 'kind' | 'itemId'>,
  now: Instant,
): Promise<Audience | null> {
  if (kind === 'news') {
    const news = await readNews(itemId);
    return news && isPublished(news, now) ? newsAudience(news, now) : null;
  }
  const coupon = toRecordOrNull<Coupon>(
    await db.doc(`coupons/${itemId}`).get(),
  );
  return coupon && !liveRefusal(coupon, now) ? couponAudience(coupon) : null;
}

function newsAudience(news: News, now: Instant): Audience {
  const today = japanDate(now);
  return {
    needsKey: false,
    async among(uids) {
      if (!isTargeted(news) || uids.length === 0) {
        return uids;
      }
      const profiles = await db.getAll(
        ...uids.map(uid => db.doc(`profiles/${uid}`)),
      );
      return profiles
        .filter(doc => isAimedAt(news, toRecordOrNull<Reader>(doc), today))
        .map(doc => doc.id);
    },
  };
}

function couponAudience(coupon: Coupon): Audience {
  return {
    needsKey: coupon.limitedFor === 'pushOnly',
    async among(uids) {
      if (coupon.limitedFor !== 'myStore' || uids.length === 0) {
        return uids;
      }
      const myStores = await db.getAll(...uids.map(myStoresRef));
      return myStores
        .filter(doc =>
          isOfferedTo(coupon, {
            myStoreIds: storeIdsIn(doc),
            openedItsPush: false,
          }),
        )
        .map(doc => doc.id);
    },
  };
}

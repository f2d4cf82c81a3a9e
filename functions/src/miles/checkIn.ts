import type {Query} from 'firebase-admin/firestore';
import {CHECK_IN_MILES, checkInRefusal} from '../../../domain/checkIn';
import {metresBetween} from '../../../domain/distance';
import type {Store} from '../../../domain/stores';
import {japanDate, type JapanDate} from '../../../domain/time';
import {
  db,
  memberTransaction,
  refuse,
  toDocument,
  toRecordOrNull,
} from '../core';
import {balanceFrom, postEntries, totalRef} from './ledger';

export function checkInsOn(uid: string, date: JapanDate): Query {
  return db
    .collection('checkIns')
    .where('userId', '==', uid)
    .where('date', '==', date);
}

export const checkIn = memberTransaction(
  'checkIn',
  async ({storeId, lat, lng, accuracy}, {transaction, uid, now}) => {
    const [total, storeDoc] = await transaction.getAll(
      totalRef(uid),
      db.doc(`stores/${storeId}`),
    );
    const store = toRecordOrNull<Store>(storeDoc) ?? refuse('notFound');
    if (!store.active) {
      refuse('storeClosed');
    }
    const date = japanDate(now);

    const balance = await balanceFrom(total);
    const earlier = await transaction.get(checkInsOn(uid, date));
    const refusal = checkInRefusal({
      storeId,
      metres: metresBetween({lat, lng}, store),
      accuracy,
      checkedInStoreIds: earlier.docs.map(doc => doc.get('storeId')),
    });
    if (refusal) {
      refuse(refusal);
    }

    transaction.create(
      db.doc(`checkIns/${uid}_${date}_${storeId}`),
      toDocument({userId: uid, storeId, date, lat, lng, at: now}),
    );
    const miles = postEntries(transaction, uid, balance, [
      {
        id: `${uid}_checkin_${date}_${storeId}`,
        source: 'checkin',
        delta: CHECK_IN_MILES,
        at: now,
        refDate: date,
      },
    ]);
    return {date, miles};
  },
);

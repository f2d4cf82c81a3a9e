import type {Query} from 'firebase-admin/firestore';
import {runsOn, type Flyer} from '../../../domain/flyers';
import {
  MAX_LISTED,
  staffCallInputs,
  type CouponUse,
  type StaffCallReplies as Replies,
} from '../../../domain/staff/calls';
import type {Push} from '../../../domain/staff/pushes';
import {statusOf, toRow, type Stored} from '../../../domain/staff/records';
import {db, readAll, refuse, staffCall, toRecordOrNull} from '../core';
import {lastEditorOf} from './writes';

// Ordering by the end keeps everything live or scheduled within the limit.
const LATEST_BY = {news: 'publishedAt', coupons: 'endsAt', flyers: 'validTo'};

function latest(collection: string, field: string): Query {
  return db.collection(collection).orderBy(field, 'desc').limit(MAX_LISTED);
}

async function readOne<Shape>(collection: string, id: string): Promise<Shape> {
  const snapshot = await db.collection(collection).doc(id).get();
  return toRecordOrNull<Shape>(snapshot) ?? refuse('notFound');
}

export const checkStaff = staffCall(
  staffCallInputs.checkStaff,
  async (_, {email}): Promise<Replies['checkStaff']> => ({email}),
);

export const listRecords = staffCall(
  staffCallInputs.listRecords,
  async ({collection}, {now}): Promise<Replies['listRecords']> => {
    const records = await readAll<Stored>(
      collection === 'stores'
        ? db.collection('stores')
        : latest(collection, LATEST_BY[collection]),
    );
    return {rows: records.map(record => toRow(record, now))};
  },
  // Each of a thousand flyers can name thousands of stores.
  {memory: '1GiB'},
);

export const getRecord = staffCall(
  staffCallInputs.getRecord,
  async ({collection, id}, {now}): Promise<Replies['getRecord']> => {
    const record = await readOne<Stored>(collection, id);
    return {
      ...record,
      status: statusOf(record, now),
      revision: record.revision ?? 0,
      updatedBy: await lastEditorOf(record),
    };
  },
);

async function countUse(couponId: string): Promise<CouponUse> {
  const holders = db
    .collection('userCoupons')
    .where('couponId', '==', couponId);
  const [acquired, used] = await Promise.all([
    holders.where('state', 'in', ['acquired', 'used', 'expired']).count().get(),
    holders.where('state', '==', 'used').count().get(),
  ]);
  return {
    id: couponId,
    acquired: acquired.data().count,
    used: used.data().count,
  };
}

export const countCouponUse = staffCall(
  staffCallInputs.countCouponUse,
  async ({couponIds}): Promise<Replies['countCouponUse']> => ({
    counts: await Promise.all(couponIds.map(countUse)),
  }),
);

export const listStoresWithFlyer = staffCall(
  staffCallInputs.listStoresWithFlyer,
  async ({date}): Promise<Replies['listStoresWithFlyer']> => {
    const flyers = await readAll<Flyer>(
      db.collection('flyers').where('validTo', '>=', date),
    );
    const storeIds = flyers
      .filter(flyer => !flyer.withdrawn && runsOn(flyer, date))
      .flatMap(flyer => flyer.storeIds);
    return {storeIds: [...new Set(storeIds)]};
  },
);

export const listPushes = staffCall(
  staffCallInputs.listPushes,
  async (): Promise<Replies['listPushes']> => ({
    pushes: await readAll<Push>(latest('pushes', 'createdAt')),
  }),
);

export const getPush = staffCall(staffCallInputs.getPush, ({pushId}) =>
  readOne<Push>('pushes', pushId),
);

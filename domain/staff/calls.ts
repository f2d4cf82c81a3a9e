import * as v from 'valibot';
import {dateSchema, idSchema} from '../fields';
import {couponSchema, flyerSchema, newsSchema} from './content';
import {sendPushSchema, type Push, type SendPushReply} from './pushes';
import {COLLECTIONS, type Row, type Status, type Stored} from './records';
import {storeSchema} from './stores';

/** A list holds the latest records of its kind, up to this many. Stores are all listed. */
export const MAX_LISTED = 1000;
const MAX_COUPONS_PER_COUNT = 50;
export const MAX_STORES_PER_CALL = 500;

export type StaffRefusal =
  'notStaff' | 'idTaken' | 'editConflict' | 'pushAlreadySent';

const collection = v.picklist(COLLECTIONS);

/** The calls that only staff may make. */
export const staffCallInputs = {
  checkStaff: v.object({}),

  listRecords: v.object({collection}),
  getRecord: v.object({collection, id: idSchema}),
  countCouponUse: v.object({
    couponIds: v.pipe(v.array(idSchema), v.maxLength(MAX_COUPONS_PER_COUNT)),
  }),
  listStoresWithFlyer: v.object({date: dateSchema}),

  saveNews: newsSchema,
  saveCoupon: couponSchema,
  saveFlyer: flyerSchema,
  saveStore: storeSchema,
  setWithdrawn: v.object({collection, id: idSchema, withdrawn: v.boolean()}),
  importStores: v.object({
    stores: v.pipe(
      v.array(v.unknown()),
      v.nonEmpty(),
      v.maxLength(MAX_STORES_PER_CALL),
      v.array(storeSchema),
      v.check(
        stores => new Set(stores.map(({id}) => id)).size === stores.length,
      ),
    ),
  }),

  listPushes: v.object({}),
  getPush: v.object({pushId: idSchema}),
  sendPush: sendPushSchema,
};

export interface CouponUse {
  id: string;
  /** Counts the members who went on to use it too. */
  acquired: number;
  used: number;
}

export interface StaffCallReplies {
  checkStaff: {email: string};

  listRecords: {rows: Row[]};
  getRecord: Stored & {status: Status; revision: number};
  countCouponUse: {counts: CouponUse[]};
  listStoresWithFlyer: {storeIds: string[]};

  saveNews: Row;
  saveCoupon: Row;
  saveFlyer: Row;
  saveStore: Row;
  setWithdrawn: Row;
  /** The stores that were left alone, because someone saved them after the preview. */
  importStores: {conflictIds: string[]};

  listPushes: {pushes: Push[]};
  getPush: Push;
  sendPush: SendPushReply;
}

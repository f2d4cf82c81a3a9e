import {
  Filter,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import type {Coupon} from '../../../domain/coupons';
import {DAY, type Instant} from '../../../domain/time';
import {readMyStoreIds} from '../content/myStores';
import {db, readAll, toRecord, toTimestamp} from '../core';
import {asMember, signedInUid} from '../core/askers';
import {shopperCallFor} from '../core/calls';
import {
  isOpenTo,
  liveRefusal,
  toMemberCoupon,
  toOffer,
  type Offer,
  type UserCoupon,
} from './offers';

const LISTED_AFTER_END = 7 * DAY;
/** Firestore's limit on the values of an `in` filter. */
const IDS_PER_QUERY = 30;

/** A member's call that reads their stores alongside their account, which saves a round trip. */
const callWithMyStores = shopperCallFor(async request => {
  const [myStoreIds, member] = await Promise.all([
    readMyStoreIds(signedInUid(request)),
    asMember(request),
  ]);
  return {...member, myStoreIds};
});

/** The list is always one page, because the phone counts and filters it. */
export const listCoupons = callWithMyStores(
  'listCoupons',
  async (_input, {uid, myStoreIds, now}) => {
    const items = (await findOffers(uid, myStoreIds, now))
      .filter(offer => isOpenTo(offer, myStoreIds) && isListed(offer, now))
      .sort(newestFirstThenEnded(now))
      .map(offer => toMemberCoupon(offer, now));
    return {items, cursor: null, now};
  },
);

function isListed(offer: Offer, now: Instant): boolean {
  if (offer.acquiredAt === null) {
    return liveRefusal(offer, now) === null;
  }
  const wasTakenBack =
    offer.usedAt === null && liveRefusal(offer, now) === 'couponUnavailable';
  return !wasTakenBack && offer.endsAt >= now - LISTED_AFTER_END;
}

function newestFirstThenEnded(now: Instant): (a: Offer, b: Offer) => number {
  return (a, b) =>
    Number(a.endsAt < now) - Number(b.endsAt < now) ||
    b.startsAt - a.startsAt ||
    (a.id < b.id ? -1 : 1);
}

/**
 * The coupons that have not ended, for the whole chain or one of these stores,
 * and those that the member has held lately. Scheduled, withdrawn and locked
 * ones are among them, for the caller to leave out.
 */
export async function findOffers(
  uid: string,
  storeIds: string[],
  now: Instant,
): Promise<Offer[]> {
  const everHeld = db.collection('userCoupons').where('userId', '==', uid);
  const [current, heldLately] = await Promise.all([
    readAll<Coupon>(currentCoupons(storeIds, now)),
    readAll<UserCoupon>(
      everHeld.where('endsAt', '>=', toTimestamp(now - LISTED_AFTER_END)),
    ),
  ]);

  const currentIds = current.map(coupon => coupon.id);
  const heldIds = heldLately.map(own => own.couponId);
  const [others, heldEarlier] = await Promise.all([
    readCoupons(heldIds.filter(id => !currentIds.includes(id))),
    // Staff can extend a coupon past the end that the member's record holds.
    Promise.all(
      inGroups(currentIds.filter(id => !heldIds.includes(id))).map(ids =>
        readAll<UserCoupon>(everHeld.where('couponId', 'in', ids)),
      ),
    ),
  ]);

  const held = new Map(
    [...heldLately, ...heldEarlier.flat()].map(own => [own.couponId, own]),
  );
  return [...current, ...others].map(coupon =>
    toOffer(coupon, held.get(coupon.id)),
  );
}

function currentCoupons(storeIds: string[], now: Instant): Query {
  const scopes = [Filter.where('limitedFor', 'in', ['all', 'pushOnly'])];
  if (storeIds.length > 0) {
    scopes.push(
      Filter.and(
        Filter.where('limitedFor', '==', 'myStore'),
        Filter.where('storeIds', 'array-contains-any', storeIds),
      ),
    );
  }
  return db
    .collection('coupons')
    .where('endsAt', '>=', toTimestamp(now))
    .where(Filter.or(...scopes));
}

async function readCoupons(ids: string[]): Promise<Coupon[]> {
  const refs = ids.map(id => db.doc(`coupons/${id}`));
  const docs: DocumentSnapshot[] =
    refs.length > 0 ? await db.getAll(...refs) : [];
  return docs.filter(doc => doc.exists).map(toRecord<Coupon>);
}

function inGroups(ids: string[]): string[][] {
  return Array.from(
    {length: Math.ceil(ids.length / IDS_PER_QUERY)},
    (_, index) => ids.slice(index * IDS_PER_QUERY, (index + 1) * IDS_PER_QUERY),
  );
}

import type {Transaction} from 'firebase-admin/firestore';
import {
  couponState,
  isOfferedTo,
  periodRefusal,
  showsBarcode,
  type Coupon,
  type MemberCoupon,
} from '../../../domain/coupons';
import type {Refusal} from '../../../domain/refusals';
import type {Instant} from '../../../domain/time';
import {db, toDocument, toRecord, toRecordOrNull} from '../core';

/** The document userCoupons/{uid}_{couponId}. Unlocking or acquiring makes it. */
export interface UserCoupon {
  couponId: string;
  acquiredAt: Instant | null;
  usedAt: Instant | null;
  usedAtTill: boolean;
  milesPaid: number;
  /** The coupon's end when this was written, so that a query can leave old ones unread. */
  endsAt: Instant;
}

/** A coupon, with what one member has done with it. */
export interface Offer extends Coupon {
  isUnlocked: boolean;
  acquiredAt: Instant | null;
  usedAt: Instant | null;
  /** A till has given the discount, so the barcode must not be shown for another. */
  usedAtTill: boolean;
  milesPaid: number;
}

export function toOffer(coupon: Coupon, own?: UserCoupon | null): Offer {
  const offer = {
    ...coupon,
    isUnlocked: Boolean(own),
    acquiredAt: own?.acquiredAt ?? null,
    usedAt: own?.usedAt ?? null,
    usedAtTill: own?.usedAtTill ?? false,
    milesPaid: own?.milesPaid ?? 0,
  };
  if (!own?.acquiredAt || !own.milesPaid) {
    return offer;
  }
  // Withdrawing a reward or cutting its dates ends the sale, but takes nothing from a buyer.
  return {
    ...offer,
    withdrawn: false,
    milesCost: own.milesPaid,
    startsAt: Math.min(coupon.startsAt, own.acquiredAt),
    endsAt: Math.max(coupon.endsAt, own.endsAt),
  };
}

/** Leaves out ids that name no coupon. It needs at least one id. */
export async function readOffers(
  transaction: Transaction,
  uid: string,
  couponIds: string[],
): Promise<Offer[]> {
  const docs = await transaction.getAll(
    ...couponIds.map(id => db.doc(`coupons/${id}`)),
    ...couponIds.map(id => db.doc(`userCoupons/${uid}_${id}`)),
  );
  const coupons = docs.slice(0, couponIds.length);
  const own = docs.slice(couponIds.length).map(toRecordOrNull<UserCoupon>);
  return coupons.flatMap((coupon, index) =>
    coupon.exists ? [toOffer(toRecord<Coupon>(coupon), own[index])] : [],
  );
}

export function saveOffer(
  transaction: Transaction,
  uid: string,
  offer: Offer,
  now: Instant,
): Offer {
  const {id, acquiredAt, usedAt, usedAtTill, milesPaid, endsAt} = offer;
  transaction.set(
    db.doc(`userCoupons/${uid}_${id}`),
    toDocument({
      userId: uid,
      couponId: id,
      state: couponState(offer, now),
      acquiredAt,
      usedAt,
      usedAtTill,
      milesPaid,
      endsAt,
    }),
  );
  return offer;
}

/** Null while the coupon is running. */
export function liveRefusal(coupon: Coupon, now: Instant): Refusal | null {
  return coupon.withdrawn ? 'couponUnavailable' : periodRefusal(coupon, now);
}

/** What a member has acquired stays theirs when they unstar its store. */
export function isOpenTo(offer: Offer, myStoreIds: string[]): boolean {
  return (
    offer.acquiredAt !== null ||
    isOfferedTo(offer, {myStoreIds, openedItsPush: offer.isUnlocked})
  );
}

export function toMemberCoupon(offer: Offer, now: Instant): MemberCoupon {
  return {
    id: offer.id,
    title: offer.title,
    imageUrl: offer.imageUrl,
    discountText: offer.discountText,
    terms: offer.terms ?? '',
    startsAt: offer.startsAt,
    endsAt: offer.endsAt,
    limitedFor: offer.limitedFor,
    milesCost: offer.milesCost || null,
    state: couponState(offer, now),
    acquiredAt: offer.acquiredAt,
    usedAt: offer.usedAt,
    barcode:
      showsBarcode(offer, now) && !offer.usedAtTill ? offer.barcode : null,
  };
}

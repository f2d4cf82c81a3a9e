import type {Transaction} from 'firebase-admin/firestore';
import type {Refusal} from '../../../domain/refusals';
import type {Instant} from '../../../domain/time';
import {memberTransaction, refuse} from '../core';
import {
  liveRefusal,
  readOffers,
  saveOffer,
  toMemberCoupon,
  type Offer,
} from './offers';

export const redeemCoupon = memberTransaction(
  'redeemCoupon',
  async ({couponId}, {transaction, uid, now}) => {
    const [offer] = await readOffers(transaction, uid, [couponId]);
    if (!offer) {
      refuse('couponNotAcquired');
    }
    // A repeat may follow a lost reply, and the cashier still needs the barcode.
    const isRepeat = offer.usedAt !== null && !offer.usedAtTill;
    const used = isRepeat ? offer : markUsed(transaction, uid, offer, now);
    return {coupon: toMemberCoupon(used, now)};
  },
);

/** Null when the member can use the coupon now. */
export function redeemRefusal(offer: Offer, now: Instant): Refusal | null {
  if (offer.acquiredAt === null) {
    return 'couponNotAcquired';
  }
  return offer.usedAt === null ? liveRefusal(offer, now) : 'couponUsed';
}

/**
 * The one way to use a coupon, for the app and the tills alike. `offer` must
 * come from `readOffers` in the same transaction.
 */
export function markUsed(
  transaction: Transaction,
  uid: string,
  offer: Offer,
  now: Instant,
): Offer {
  const refusal = redeemRefusal(offer, now);
  return refusal
    ? refuse(refusal)
    : saveOffer(transaction, uid, {...offer, usedAt: now}, now);
}

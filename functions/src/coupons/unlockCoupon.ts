import {db, memberTransaction, refuse} from '../core';
import {liveRefusal, readOffers, saveOffer, toMemberCoupon} from './offers';

export const unlockCoupon = memberTransaction(
  'unlockCoupon',
  async ({couponId, unlockKey}, {transaction, uid, now}) => {
    const pushesWithKey = await db
      .collection('pushes')
      .where('itemId', '==', couponId)
      .where('unlockKey', '==', unlockKey)
      .get();
    if (pushesWithKey.empty) {
      refuse('couponUnavailable');
    }

    const [offer] = await readOffers(transaction, uid, [couponId]);
    const refusal = offer ? liveRefusal(offer, now) : 'couponUnavailable';
    if (refusal) {
      refuse(refusal);
    }
    if (!offer.isUnlocked) {
      saveOffer(transaction, uid, offer, now);
    }
    return {coupon: toMemberCoupon(offer, now)};
  },
);

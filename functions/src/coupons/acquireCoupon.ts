import type {Transaction} from 'firebase-admin/firestore';
import {milesMissing} from '../../../domain/coupons';
import type {MilesChange} from '../../../domain/miles';
import {japanDate, type Instant} from '../../../domain/time';
import {readMyStoreIds} from '../content/myStores';
import {memberTransaction, refuse} from '../core';
import {balanceFrom, postEntries, totalRef} from '../miles/ledger';
import {
  isOpenTo,
  liveRefusal,
  readOffers,
  saveOffer,
  toMemberCoupon,
  type Offer,
} from './offers';

export const acquireCoupon = memberTransaction(
  'acquireCoupon',
  async ({couponId}, {transaction, uid, now}) => {
    const [[offer], myStoreIds] = await Promise.all([
      readOffers(transaction, uid, [couponId]),
      readMyStoreIds(uid),
    ]);
    if (!offer || !isOpenTo(offer, myStoreIds)) {
      refuse('couponUnavailable');
    }
    const refusal =
      offer.usedAt === null ? liveRefusal(offer, now) : 'couponUsed';
    if (refusal) {
      refuse(refusal);
    }

    const milesPaid = offer.milesCost ?? 0;
    const miles =
      milesPaid > 0
        ? await chargeOnce(transaction, uid, {...offer, milesPaid}, now)
        : null;
    const acquired =
      offer.acquiredAt === null
        ? saveOffer(
            transaction,
            uid,
            {...offer, acquiredAt: now, milesPaid},
            now,
          )
        : offer;
    return {coupon: toMemberCoupon(acquired, now), miles};
  },
);

async function chargeOnce(
  transaction: Transaction,
  uid: string,
  reward: Offer,
  now: Instant,
): Promise<MilesChange> {
  const balance = await balanceFrom(await transaction.get(totalRef(uid)));
  if (reward.acquiredAt !== null) {
    return {balance, entries: []};
  }
  const missing = milesMissing(reward, balance);
  if (missing > 0) {
    refuse('notEnoughMiles', {missing});
  }
  return postEntries(transaction, uid, balance, [
    {
      id: `${uid}_reward_${reward.id}`,
      source: 'reward',
      delta: -reward.milesPaid,
      at: now,
      refDate: japanDate(now),
    },
  ]);
}

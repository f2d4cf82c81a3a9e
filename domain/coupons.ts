import * as v from 'valibot';
import type {Refusal} from './refusals';
import {MINUTE, type Instant} from './time';

export const COUPON_KINDS = ['all', 'pushOnly', 'myStore'] as const;
const COUPON_STATES = ['available', 'acquired', 'used', 'expired'] as const;
export type CouponState = (typeof COUPON_STATES)[number];

/** A tap on Use that came too early must not cost the discount. */
export const BARCODE_GRACE = 10 * MINUTE;

export interface Coupon {
  id: string;
  title: string;
  imageUrl: string;
  discountText: string;
  terms: string;
  barcode: string;
  startsAt: Instant;
  endsAt: Instant;
  limitedFor: (typeof COUPON_KINDS)[number];
  storeIds?: string[] | null;
  /** Makes the coupon a reward, which is bought with miles. */
  milesCost?: number | null;
  withdrawn?: boolean;
}

/** A coupon as one member sees it. */
export const memberCouponSchema = v.object({
  id: v.string(),
  title: v.string(),
  imageUrl: v.string(),
  discountText: v.string(),
  terms: v.string(),
  startsAt: v.number(),
  endsAt: v.number(),
  limitedFor: v.picklist(COUPON_KINDS),
  milesCost: v.nullable(v.number()),
  state: v.picklist(COUPON_STATES),
  acquiredAt: v.nullable(v.number()),
  usedAt: v.nullable(v.number()),
  /** Null unless `showsBarcode`. */
  barcode: v.nullable(v.string()),
});
export type MemberCoupon = v.InferOutput<typeof memberCouponSchema>;

type CouponTimes = Pick<
  MemberCoupon,
  'startsAt' | 'endsAt' | 'acquiredAt' | 'usedAt'
>;

export function couponState(coupon: CouponTimes, now: Instant): CouponState {
  if (coupon.usedAt !== null) {
    return 'used';
  }
  if (now > coupon.endsAt) {
    return 'expired';
  }
  return coupon.acquiredAt === null ? 'available' : 'acquired';
}

export function isOver({state}: MemberCoupon): boolean {
  return state === 'used' || state === 'expired';
}

export function showsBarcode(coupon: CouponTimes, now: Instant): boolean {
  return coupon.usedAt === null
    ? couponState(coupon, now) === 'acquired'
    : now < coupon.usedAt + BARCODE_GRACE;
}

export function periodRefusal(
  coupon: Pick<Coupon, 'startsAt' | 'endsAt'>,
  now: Instant,
): Refusal | null {
  if (now < coupon.startsAt) {
    return 'couponUnavailable';
  }
  return now > coupon.endsAt ? 'couponExpired' : null;
}

export function isValidAtStore(coupon: Coupon, storeId: string): boolean {
  return (
    coupon.limitedFor !== 'myStore' || (coupon.storeIds ?? []).includes(storeId)
  );
}

export function isOfferedTo(
  coupon: Coupon,
  member: {myStoreIds: string[]; openedItsPush: boolean},
): boolean {
  switch (coupon.limitedFor) {
    case 'all':
      return true;
    case 'pushOnly':
      return member.openedItsPush;
    case 'myStore':
      return member.myStoreIds.some(storeId => isValidAtStore(coupon, storeId));
  }
}

export function milesMissing(
  coupon: Pick<Coupon, 'milesCost'>,
  balance: number,
): number {
  return Math.max(0, (coupon.milesCost ?? 0) - balance);
}

export type Reward = MemberCoupon & {milesCost: number};

/** The rewards that the member can still get, cheapest first. */
export function openRewards(coupons: MemberCoupon[]): Reward[] {
  return coupons
    .filter(
      (coupon): coupon is Reward =>
        Boolean(coupon.milesCost) && coupon.state === 'available',
    )
    .sort((a, b) => a.milesCost - b.milesCost);
}

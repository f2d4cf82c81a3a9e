import type {CallInput, CallReplies} from '../../domain/calls';
import type {MemberCoupon} from '../../domain/coupons';
import {nazunaApi} from '.';
import {fromServer, type Backend} from './request';

// The filter tabs and the card screen count coupons, so they need them all.
async function readAllCoupons({call}: Backend): Promise<MemberCoupon[]> {
  let page = await call('listCoupons', {});
  const coupons = [...page.items];
  while (page.cursor) {
    page = await call('listCoupons', {cursor: page.cursor});
    coupons.push(...page.items);
  }
  return coupons;
}

// A reply updates the saved list. Only a failure, which may be a lost reply, reads it again.
export const couponApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    coupons: build.query<MemberCoupon[], void>({
      queryFn: fromServer((_, backend) => readAllCoupons(backend)),
      providesTags: ['Coupons'],
    }),
    unlockCoupon: build.mutation<
      CallReplies['unlockCoupon'],
      CallInput<'unlockCoupon'>
    >({
      queryFn: fromServer((input, {call}) => call('unlockCoupon', input)),
    }),
    acquireCoupon: build.mutation<CallReplies['acquireCoupon'], string>({
      queryFn: fromServer((couponId, {call}) =>
        call('acquireCoupon', {couponId}),
      ),
      invalidatesTags: (_, error) => (error ? ['Coupons', 'Miles'] : []),
    }),
    redeemCoupon: build.mutation<CallReplies['redeemCoupon'], string>({
      queryFn: fromServer((couponId, {call}) =>
        call('redeemCoupon', {couponId}),
      ),
      invalidatesTags: (_, error) => (error ? ['Coupons'] : []),
    }),
  }),
});

export const {
  useCouponsQuery,
  useUnlockCouponMutation,
  useAcquireCouponMutation,
  useRedeemCouponMutation,
} = couponApi;

import type {CallInput, CallReplies} from '../../domain/calls';
import type {MemberCoupon} from '../../domain/coupons';
import {nazunaApi} from '.';
import {fromServer} from './request';

// A reply updates the saved list. Only a failure, which may be a lost reply, reads it again.
export const couponApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    coupons: build.query<MemberCoupon[], void>({
      queryFn: fromServer(
        async (_, {call}) => (await call('listCoupons', {})).items,
      ),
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

import {useMemo} from 'react';
import {couponState, type MemberCoupon} from '../../domain/coupons';
import {useCouponsQuery} from '../services/couponApi';
import type {Loadable} from '../utils/loadable';
import {useMinute} from './useClock';
import {useLoadable} from './useLoadable';
import {useAppSelector} from './useRedux';

/** The member's coupons. A saved one expires on time, also with no connection. */
export function useCoupons(): Loadable<MemberCoupon[]> {
  const saved = useAppSelector(state => state.coupons);
  const now = useMinute();
  const data = useMemo(
    () =>
      saved.data?.map(coupon => ({
        ...coupon,
        state: couponState(coupon, now),
      })) ?? null,
    [saved.data, now],
  );
  return useLoadable({...saved, data}, useCouponsQuery());
}

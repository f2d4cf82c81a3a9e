import type {AppThunk} from '../../store';
import {selectIsMember} from '../features/memberSlice';
import {unlockKeySpent} from '../features/pushSlice';
import {couponApi} from '../services/couponApi';
import {failureOf} from '../services/failure';
import type {Failure} from '../utils/loadable';

const FINAL_REFUSALS: Failure[] = [
  'couponUnavailable',
  'couponExpired',
  'notFound',
  'invalidInput',
];

/** Hands in the keys of opened pushes. A key is kept until the server has judged it. */
export function unlockCoupons(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!selectIsMember(getState())) {
      return true;
    }
    for (const [couponId, unlockKey] of Object.entries(
      getState().push.unlockKeys,
    )) {
      const {error} = await dispatch(
        couponApi.endpoints.unlockCoupon.initiate(
          {couponId, unlockKey},
          {fixedCacheKey: couponId},
        ),
      );
      const failure = failureOf(error);
      if (!failure || FINAL_REFUSALS.includes(failure)) {
        dispatch(unlockKeySpent(couponId));
      }
    }
    return Object.keys(getState().push.unlockKeys).length === 0;
  };
}

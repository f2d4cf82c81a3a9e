import type {AppThunk} from '../../store';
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
export function unlockCoupons(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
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
  };
}

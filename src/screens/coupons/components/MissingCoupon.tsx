import {useEffect, type ReactNode} from 'react';
import {NotLoaded} from '../../../components/NotLoaded';
import {Page} from '../../../components/Page';
import {useOnline} from '../../../context/onlineContext';
import {useAppDispatch} from '../../../hooks/useRedux';
import {couponApi, useUnlockCouponMutation} from '../../../services/couponApi';
import {failureOf} from '../../../services/failure';
import {unlockCoupons} from '../../../sync/unlockCoupons';
import type {Loadable} from '../../../utils/loadable';

interface Props {
  couponId: string;
  coupons: Loadable<unknown>;
}

/** A push or a link named a coupon that is not in the list: it is new, still locked, or gone. */
export function MissingCoupon({couponId, coupons}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [, unlocking] = useUnlockCouponMutation({fixedCacheKey: couponId});

  const readCoupons = couponApi.usePrefetch('coupons', {force: true});
  useEffect(() => {
    readCoupons();
  }, [readCoupons, couponId]);

  const waiting = online && (coupons.fetching || unlocking.isLoading);
  const cause =
    coupons.failure ?? failureOf(unlocking.error) ?? 'couponUnavailable';
  return (
    <Page>
      <NotLoaded
        shape="cards"
        source={{
          ...coupons,
          failure: waiting ? null : cause,
          refresh: () =>
            Promise.all([dispatch(unlockCoupons()), coupons.refresh()]),
        }}
      />
    </Page>
  );
}

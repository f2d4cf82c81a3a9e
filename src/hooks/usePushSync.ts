import {useEffect, useState} from 'react';
import {useServices} from '../context/servicesContext';
import {selectIsMember} from '../features/memberSlice';
import {syncPushDevice} from '../sync/pushDevice';
import {unlockCoupons} from '../sync/unlockCoupons';
import {usePermission} from './usePermission';
import {useAppSelector} from './useRedux';
import {useUntilDone} from './useUntilDone';

export function usePushSync(): void {
  const {push} = useServices();
  const isMember = useAppSelector(selectIsMember);
  const {prefsCoupon, prefsNews} = useAppSelector(state => state.preferences);
  const unlockKeys = useAppSelector(state => state.push.unlockKeys);
  const permission = usePermission('push').status;
  const [newestToken, setNewestToken] = useState('');

  useEffect(
    () => push.onTokenChange(({token}) => setNewestToken(token)),
    [push],
  );
  useEffect(
    () => push.setPrefs({prefsCoupon, prefsNews}),
    [push, prefsCoupon, prefsNews],
  );

  useUntilDone(syncPushDevice, {
    isMember,
    prefsCoupon,
    prefsNews,
    permission,
    newestToken,
  });
  useUntilDone(unlockCoupons, {isMember, unlockKeys});
}

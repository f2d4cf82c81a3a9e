import {useEffect, useRef, useState} from 'react';
import {useOnline} from '../context/onlineContext';
import {useServices} from '../context/servicesContext';
import {selectIsMember} from '../features/memberSlice';
import {syncPushDevice} from '../sync/pushDevice';
import {unlockCoupons} from '../sync/unlockCoupons';
import {useIsForeground} from './useIsForeground';
import {usePermission} from './usePermission';
import {useAppDispatch, useAppSelector} from './useRedux';

/** Runs the two push syncs whenever their inputs change, or they get a new chance. */
export function usePushSync(): void {
  const {push, crashReporter} = useServices();
  const dispatch = useAppDispatch();
  const isMember = useAppSelector(selectIsMember);
  const {prefsCoupon, prefsNews} = useAppSelector(state => state.preferences);
  const unlockKeys = useAppSelector(state => state.push.unlockKeys);
  const permission = usePermission('push').status;
  const online = useOnline();
  const foreground = useIsForeground();
  const [newestToken, setNewestToken] = useState('');
  const lastRun = useRef(Promise.resolve());

  useEffect(
    () => push.onTokenChange(({token}) => setNewestToken(token)),
    [push],
  );

  useEffect(() => {
    push.setPrefs({prefsCoupon, prefsNews});
    // One run at a time, or an old release could undo a new save.
    lastRun.current = lastRun.current
      .then(() => dispatch(syncPushDevice()))
      .catch(error => crashReporter.report(error));
  }, [
    push,
    crashReporter,
    dispatch,
    isMember,
    prefsCoupon,
    prefsNews,
    permission,
    newestToken,
    online,
    foreground,
  ]);

  useEffect(() => {
    if (isMember && online && foreground) {
      dispatch(unlockCoupons());
    }
  }, [dispatch, isMember, online, foreground, unlockKeys]);
}

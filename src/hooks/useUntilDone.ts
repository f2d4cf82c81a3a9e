import {useEffect, useRef} from 'react';
import {SECOND} from '../../domain/time';
import type {AppThunk} from '../../store';
import {useServices} from '../context/servicesContext';
import {useIsForeground} from './useIsForeground';
import {useAppDispatch, useAppSelector} from './useRedux';

const RETRY_DELAY = 15 * SECOND;

/**
 * Runs a sync when `inputs` changes, and when the network or the shopper
 * returns. A sync that resolves to false is unfinished, and runs again later.
 */
export function useUntilDone(
  sync: () => AppThunk<Promise<boolean>>,
  inputs: object,
): void {
  const {crashReporter} = useServices();
  const dispatch = useAppDispatch();
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const foreground = useIsForeground();
  const inputsAsText = JSON.stringify(inputs);
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    if (!foreground) {
      return;
    }
    let unfinished = false;
    function run(): void {
      unfinished = false;
      // One run at a time, or an old one could undo a new one.
      lastRun.current = lastRun.current
        .then(async () => {
          unfinished = !(await dispatch(sync()));
        })
        .catch(error => crashReporter.report(error));
    }

    run();
    const retry = setInterval(() => unfinished && run(), RETRY_DELAY);
    return () => clearInterval(retry);
  }, [crashReporter, dispatch, sync, inputsAsText, hasNetwork, foreground]);
}

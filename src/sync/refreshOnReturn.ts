import {setupListeners} from '@reduxjs/toolkit/query/react';
import {AppState} from 'react-native';
import {SECOND} from '../../domain/time';
import type {AppThunk} from '../../store';
import type {Unsubscribe} from '../device';
import {networkChanged} from '../features/connectionSlice';

const TICK = 10 * SECOND;
// Each retry repeats billed reads, so they slow down during a long outage.
const QUICK_RETRIES = 4;
const TICKS_PER_SLOW_RETRY = 6;

/** Refreshes what is on screen when the network, the server or the shopper comes back. */
export function refreshOnReturn(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {connectivity}) =>
    setupListeners(
      dispatch,
      (_, {onOnline, onOffline, onFocus, onFocusLost}) => {
        const stopWatchingNetwork = connectivity.onChange(hasNetwork => {
          if (hasNetwork !== getState().connection.hasNetwork) {
            dispatch(networkChanged(hasNetwork));
            dispatch(hasNetwork ? onOnline() : onOffline());
          }
        });

        const appState = AppState.addEventListener('change', status => {
          if (status === 'background') {
            dispatch(onFocusLost());
          } else if (status === 'active' && !getState().api.config.focused) {
            dispatch(onFocus());
          }
        });

        // No event says that a weak signal has become good enough.
        let silentTicks = 0;
        const retry = setInterval(() => {
          const {connection, api} = getState();
          const isSilent = !connection.serverAnswers && api.config.focused;
          silentTicks = isSilent ? silentTicks + 1 : 0;
          if (
            isSilent &&
            (silentTicks <= QUICK_RETRIES ||
              silentTicks % TICKS_PER_SLOW_RETRY === 0)
          ) {
            dispatch(onOnline());
          }
        }, TICK);

        return () => {
          stopWatchingNetwork();
          appState.remove();
          clearInterval(retry);
        };
      },
    );
}

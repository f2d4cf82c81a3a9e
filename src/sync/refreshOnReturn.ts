import {setupListeners} from '@reduxjs/toolkit/query/react';
import {AppState} from 'react-native';
import {SECOND} from '../../domain/time';
import type {AppThunk} from '../../store';
import type {Unsubscribe} from '../device';
import {networkChanged} from '../features/connectionSlice';

const RETRY_INTERVAL = 10 * SECOND;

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
        const retry = setInterval(() => {
          if (!getState().connection.serverAnswers) {
            dispatch(onOnline());
          }
        }, RETRY_INTERVAL);

        return () => {
          stopWatchingNetwork();
          appState.remove();
          clearInterval(retry);
        };
      },
    );
}

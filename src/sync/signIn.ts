import type {AppThunk} from '../../store';
import type {Unsubscribe} from '../device';
import {
  signedIn,
  signedOut,
  signInLapsed,
  signInRecovered,
} from '../features/memberSlice';
import {nazunaApi} from '../services';

/** Needs no connection. The saved data goes first, since Firebase may still be starting. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _, {firebase, secureStorage}) => {
    dispatch(signedOut());
    await Promise.allSettled([secureStorage.clear(), firebase.auth.signOut()]);
    dispatch(nazunaApi.util.resetApiState());
  };
}

/** Keeps the saved member and Firebase's user the same person. No screen waits for it. */
export function followSignIn(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {firebase}) => {
    let restoring = true;
    return firebase.auth.onAuthStateChanged(user => {
      const wasRestored = restoring;
      restoring = false;
      if ((user?.uid ?? null) === getState().member.uid) {
        return;
      }
      if (!user) {
        // Firebase also drops its user during an outage, which must not cost the barcode.
        dispatch(signInLapsed());
        dispatch(nazunaApi.util.resetApiState());
      } else if (wasRestored && user.uid === getState().member.lapsed?.uid) {
        dispatch(signInRecovered());
      } else if (wasRestored) {
        // Left over from a sign-out that did not finish.
        dispatch(signOut());
      } else {
        dispatch(signedIn(user.uid));
        dispatch(nazunaApi.util.invalidateTags(['News', 'Flyers']));
      }
    });
  };
}

import type {AppThunk} from '../../store';
import type {Unsubscribe} from '../device';
import {signedIn, signedOut} from '../features/memberSlice';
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
      // A restored user who is not the saved member is left over, as the
      // iOS keychain outlives a reinstall.
      const isNewSignIn = user !== null && !restoring;
      restoring = false;
      if ((user?.uid ?? null) === getState().member.uid) {
        return;
      }
      if (isNewSignIn) {
        dispatch(signedIn(user.uid));
      } else {
        dispatch(signOut());
      }
    });
  };
}

import {shallowEqual} from 'react-redux';
import type {PushAddress} from '../../domain/push';
import type {AppThunk} from '../../store';
import {selectIsMember} from '../features/memberSlice';
import {
  deviceSaved,
  deviceSaveStarted,
  tokenReleased,
} from '../features/pushSlice';
import {pushApi} from '../services/pushApi';

const {releasePushToken, savePushDevice} = pushApi.endpoints;

/**
 * Makes the server's record of this phone match who is signed in, their token
 * and their toggles. Resolves to false if something is left for another run.
 */
export function syncPushDevice(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {push}) => {
    const isMember = selectIsMember(getState());
    const heldToken = getState().push.token;
    if (!isMember && heldToken) {
      // Android cannot drop a token offline. Releasing it below stops the pushes all the same.
      await Promise.allSettled([push.unregister()]);
    }

    const wantsPushes = isMember && (await push.permission()) === 'granted';
    const address = wantsPushes ? await push.register() : null;
    if (wantsPushes && !address) {
      // The system is slow to answer, and the token that the server holds may well be good.
      return false;
    }
    if (heldToken && heldToken !== address?.token) {
      const {error} = await dispatch(releasePushToken.initiate(heldToken));
      if (error) {
        return false;
      }
      dispatch(tokenReleased());
    }
    return address ? dispatch(saveIfChanged(address)) : true;
  };
}

function saveIfChanged(address: PushAddress): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const {member, preferences, push} = getState();
    const prefs = {
      prefsCoupon: preferences.prefsCoupon,
      prefsNews: preferences.prefsNews,
    };
    if (!member.uid || shallowEqual(prefs, push.savedPrefs)) {
      return true;
    }

    dispatch(deviceSaveStarted(address.token));
    if (!push.savedPrefs) {
      // Whoever had this phone before may still be listed under the same token.
      const {error} = await dispatch(releasePushToken.initiate(address.token));
      if (error) {
        return false;
      }
    }
    const {error} = await dispatch(
      savePushDevice.initiate({userId: member.uid, ...address, ...prefs}),
    );
    if (!error) {
      dispatch(deviceSaved(prefs));
    }
    return !error;
  };
}

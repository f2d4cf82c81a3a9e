import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {pushTargetSchema, type PushPrefs} from '../../domain/push';
import type {PushMessage} from '../device';
import {signedOut, signInLapsed} from './memberSlice';

export const pushSchema = v.object({
  /** A token that the server may hold. It outlasts a sign-out until it is released. */
  token: v.nullable(v.string()),
  /** The toggles that the server is known to hold for this member and token. */
  savedPrefs: v.nullable(
    v.object({prefsCoupon: v.boolean(), prefsNews: v.boolean()}),
  ),
  /** By coupon id: keys from opened pushes that wait for a member or a connection. */
  unlockKeys: v.record(v.string(), v.string()),
  /** Pushes that arrived while the app was open, which the system's tray never got. */
  banners: v.array(
    v.object({title: v.string(), body: v.string(), target: pushTargetSchema}),
  ),
});

const initialState: v.InferOutput<typeof pushSchema> = {
  token: null,
  savedPrefs: null,
  unlockKeys: {},
  banners: [],
};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    deviceSaveStarted(state, {payload: token}: PayloadAction<string>) {
      state.token = token;
      state.savedPrefs = null;
    },
    deviceSaved(state, {payload: prefs}: PayloadAction<PushPrefs>) {
      state.savedPrefs = prefs;
    },
    tokenReleased(state) {
      state.token = null;
      state.savedPrefs = null;
    },
    pushArrived(state, {payload}: PayloadAction<PushMessage>) {
      state.banners.push(payload);
    },
    bannerDismissed(state) {
      state.banners.shift();
    },
    unlockKeyReceived(
      state,
      {payload}: PayloadAction<{couponId: string; unlockKey: string}>,
    ) {
      state.unlockKeys[payload.couponId] = payload.unlockKey;
    },
    unlockKeySpent(state, {payload: couponId}: PayloadAction<string>) {
      delete state.unlockKeys[couponId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, ({token}) => ({...initialState, token}))
      .addCase(signInLapsed, state => ({...state, savedPrefs: null}));
  },
});

export const {
  deviceSaveStarted,
  deviceSaved,
  tokenReleased,
  pushArrived,
  bannerDismissed,
  unlockKeyReceived,
  unlockKeySpent,
} = pushSlice.actions;

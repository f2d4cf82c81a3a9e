import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';

export const LANGUAGE_CHOICES = ['system', 'ja', 'en'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** These belong to the phone, so they outlast a sign-out. */
export const preferencesSchema = v.object({
  onboarded: v.boolean(),
  language: v.picklist(LANGUAGE_CHOICES),
  theme: v.picklist(THEME_CHOICES),
  healthLinked: v.boolean(),
  prefsCoupon: v.boolean(),
  prefsNews: v.boolean(),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

const initialState: Preferences = {
  onboarded: false,
  language: 'system',
  theme: 'system',
  healthLinked: true,
  prefsCoupon: true,
  prefsNews: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {SECOND} from '../../domain/time';

const NETWORK_JITTER = 2 * SECOND;

/** `offset` added to the phone's clock gives the server's. */
export const clockSchema = v.object({offset: v.number()});

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offset: 0},
  reducers: {
    clockCompared: (state, {payload}: PayloadAction<number>) =>
      Math.abs(payload - state.offset) > NETWORK_JITTER
        ? {offset: payload}
        : state,
  },
});

export const {clockCompared} = clockSlice.actions;

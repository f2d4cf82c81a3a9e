import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';

/** `offset` added to the phone's clock gives the server's. */
export const clockSchema = v.object({offset: v.number()});

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offset: 0},
  reducers: {
    clockCompared: (_, {payload}: PayloadAction<number>) => ({offset: payload}),
  },
});

export const {clockCompared} = clockSlice.actions;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {hasNetwork: true, serverAnswers: true},
  reducers: {
    networkChanged: (_, {payload}: PayloadAction<boolean>) => ({
      hasNetwork: payload,
      serverAnswers: true,
    }),
    serverAnswered(state) {
      state.serverAnswers = true;
    },
    serverFellSilent(state) {
      state.serverAnswers = false;
    },
  },
});

export const {networkChanged, serverAnswered, serverFellSilent} =
  connectionSlice.actions;

import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistedState} from 'redux-persist';
import * as v from 'valibot';
import type {Services} from '../device';

/** Raise it, and migrate, when a released key changes shape. */
export const FORMAT_VERSION = 1;

export interface Persistable<State> {
  key: string;
  schema: v.GenericSchema<unknown, State>;
  reducer: Reducer<State>;
}

/** Saves a slice under its own key. A damaged key starts afresh and harms no other. */
export function persisted<State extends object>(
  {storage, crashReporter}: Services,
  {key, schema, reducer}: Persistable<State>,
): ReturnType<typeof persistReducer<State>> {
  return persistReducer(
    {
      key,
      storage,
      version: FORMAT_VERSION,
      // The default gives up on slow storage, and then overwrites what it held.
      timeout: 0,
      migrate: async (stored): Promise<PersistedState> =>
        stored && {...v.parse(schema, stored), _persist: stored._persist},
      writeFailHandler: error => crashReporter.report(error),
    },
    reducer,
  );
}

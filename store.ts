import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from './src/device';
import {clockSchema, clockSlice} from './src/features/clockSlice';
import {connectionSlice} from './src/features/connectionSlice';
import {
  countSignOuts,
  memberSchema,
  memberSlice,
} from './src/features/memberSlice';
import {
  preferencesSchema,
  preferencesSlice,
} from './src/features/preferencesSlice';
import {pushSchema, pushSlice} from './src/features/pushSlice';
import {nazunaApi} from './src/services';
import {persisted} from './src/sync/persisted';
import {reactions} from './src/sync/reactions';
import {
  savedCoupons,
  savedFlyers,
  savedMyStores,
  savedNews,
  savedPointHistory,
  savedProfile,
} from './src/sync/savedLists';
import {savedMileHistory, savedMiles} from './src/sync/savedMiles';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is read from it.
function makeReducer(services: Services) {
  return combineReducers({
    api: nazunaApi.reducer,
    connection: connectionSlice.reducer,
    signOuts: countSignOuts,

    member: persisted(services, {
      key: 'card',
      schema: memberSchema,
      reducer: memberSlice.reducer,
    }),
    preferences: persisted(services, {
      key: 'preferences',
      schema: preferencesSchema,
      reducer: preferencesSlice.reducer,
    }),
    push: persisted(services, {
      key: 'push',
      schema: pushSchema,
      reducer: pushSlice.reducer,
    }),
    clock: persisted(services, {
      key: 'clock',
      schema: clockSchema,
      reducer: clockSlice.reducer,
    }),

    profile: persisted(services, savedProfile),
    news: persisted(services, savedNews),
    flyers: persisted(services, savedFlyers),
    coupons: persisted(services, savedCoupons),
    myStores: persisted(services, savedMyStores),
    pointHistory: persisted(services, savedPointHistory),
    miles: persisted(services, savedMiles),
    mileHistory: persisted(services, savedMileHistory),
  });
}

export type RootState = ReturnType<ReturnType<typeof makeReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export function makeStore(services: Services): Store<RootState> {
  return configureStore({
    reducer: makeReducer(services),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both checks would walk thousands of stores on every action of a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(nazunaApi.middleware, reactions),
  });
}

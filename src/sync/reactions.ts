import {
  createListenerMiddleware,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';
import type {AppDispatch, RootState} from '../../store';
import {nazunaApi} from '../services';
import {accountApi} from '../services/accountApi';
import type {RequestError} from '../services/failure';
import {changesCoupon} from './savedLists';
import {changesMiles} from './savedMiles';
import {signOut} from './signIn';

const listener = createListenerMiddleware();
const when = listener.startListening.withTypes<RootState, AppDispatch>();
const {deleteAccount} = accountApi.endpoints;

function isReading(state: RootState, ...endpointNames: string[]): boolean {
  return Object.values(state.api.queries).some(
    query =>
      query?.status === 'pending' && endpointNames.includes(query.endpointName),
  );
}

// A read that a change overtook may bring back the old state, so it is made again.
when({
  matcher: changesCoupon,
  effect: (_, {dispatch, getState}) => {
    if (isReading(getState(), 'coupons')) {
      dispatch(nazunaApi.util.invalidateTags(['Coupons']));
    }
  },
});

when({
  matcher: changesMiles,
  effect: (_, {dispatch, getState}) => {
    if (isReading(getState(), 'miles', 'mileHistory')) {
      dispatch(nazunaApi.util.invalidateTags(['Miles']));
    }
  },
});

// The account was deleted on another phone, or its deletion stopped half-way: finish it.
when({
  predicate: action =>
    isRejectedWithValue(action) &&
    (action.payload as RequestError).reason === 'accountDeleted',
  effect: (_, {dispatch}) => {
    dispatch(deleteAccount.initiate());
  },
});

when({
  matcher: deleteAccount.matchFulfilled,
  effect: (_, {dispatch}) => dispatch(signOut()),
});

export const reactions: Middleware = listener.middleware;

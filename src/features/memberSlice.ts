import {
  createReducer,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {cardSchema} from '../../domain/card';
import {cardApi} from '../services/cardApi';

export const memberSchema = v.object({
  uid: v.nullable(v.string()),
  card: v.nullable(cardSchema),
  /** Whether the server has said if this account has a card. */
  lookedUp: v.boolean(),
  /** The member whose sign-in ended without their asking. */
  lapsed: v.nullable(v.object({uid: v.string(), card: cardSchema})),
});

export type Membership = 'guest' | 'unknown' | 'unregistered' | 'member';

const initialState: v.InferOutput<typeof memberSchema> = {
  uid: null,
  card: null,
  lookedUp: false,
  lapsed: null,
};

const {findCard, refreshCard, registerMember} = cardApi.endpoints;

export const memberSlice = createSlice({
  name: 'member',
  initialState,
  reducers: {
    signedIn: (_, {payload}: PayloadAction<string>) => ({
      ...initialState,
      uid: payload,
    }),
    signedOut: () => initialState,
    signInLapsed: ({uid, card}) => ({
      ...initialState,
      lapsed: uid && card ? {uid, card} : null,
    }),
    signInRecovered: ({lapsed}) => ({...initialState, ...lapsed}),
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(
        findCard.matchFulfilled,
        refreshCard.matchFulfilled,
        registerMember.matchFulfilled,
      ),
      (state, {payload: {card}}) => {
        state.lookedUp = true;
        // Replies can arrive out of order.
        if (card && card.syncedAt >= (state.card?.syncedAt ?? 0)) {
          state.card = card;
        }
      },
    );
  },
  selectors: {
    selectCard: state => state.card,
    selectCardForTill: state => state.card ?? state.lapsed?.card,
    selectIsMember: state => state.card !== null,
    selectMembership({uid, card, lookedUp}): Membership {
      if (card) {
        return 'member';
      }
      if (!uid) {
        return 'guest';
      }
      return lookedUp ? 'unregistered' : 'unknown';
    },
  },
});

export const {signedIn, signedOut, signInLapsed, signInRecovered} =
  memberSlice.actions;
export const memberLeft = isAnyOf(signedOut, signInLapsed);
export const {selectCard, selectCardForTill, selectIsMember, selectMembership} =
  memberSlice.selectors;

export const countSignOuts = createReducer(0, builder =>
  builder.addCase(signedOut, count => count + 1),
);

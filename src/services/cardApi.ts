import {doc, getDoc, type Timestamp} from 'firebase/firestore/lite';
import * as v from 'valibot';
import type {CallInput, CallReplies, Page} from '../../domain/calls';
import {
  cardSchema,
  pointEntrySchema,
  type Card,
  type PointEntry,
} from '../../domain/card';
import {nazunaApi} from '.';
import {byCursor, readHistoryPage, type Cursor} from './paging';
import {fromServer, type Backend} from './request';

async function readSyncedCard({firestore, uid}: Backend): Promise<Card | null> {
  const user = await getDoc(doc(firestore, 'users', uid));
  const cardNumber = user.get('cardNumber') as string | null | undefined;
  if (!cardNumber) {
    return null;
  }
  const card = await getDoc(doc(firestore, 'cards', cardNumber));
  return v.parse(cardSchema, {
    ...card.data(),
    syncedAt: (card.get('syncedAt') as Timestamp).toMillis(),
  });
}

export const cardApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    /** Gives a new phone its card even while the point service is down. */
    findCard: build.query<{card: Card | null}, void>({
      queryFn: fromServer(async (_, backend) => ({
        card: await readSyncedCard(backend),
      })),
    }),
    refreshCard: build.query<CallReplies['refreshCard'], void>({
      queryFn: fromServer(async (_, {call}, {dispatch}) => {
        const reply = await call('refreshCard', {});
        // The same call brings new point entries into Firestore.
        dispatch(nazunaApi.util.invalidateTags(['Points']));
        return reply;
      }),
    }),
    registerMember: build.mutation<
      CallReplies['registerMember'],
      CallInput<'registerMember'>
    >({
      queryFn: fromServer((input, {call}) => call('registerMember', input)),
      invalidatesTags: (_, error) => (error ? [] : ['News']),
    }),
    pointHistory: build.infiniteQuery<Page<PointEntry>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: fromServer(({pageParam}, backend) =>
        readHistoryPage(backend, 'pointEntries', pointEntrySchema, pageParam),
      ),
      providesTags: ['Points'],
    }),
  }),
});

export const {
  useFindCardQuery,
  useRefreshCardQuery,
  useRegisterMemberMutation,
  usePointHistoryInfiniteQuery,
} = cardApi;

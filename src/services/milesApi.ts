import type {CallInput, CallReplies, Page} from '../../domain/calls';
import {mileEntrySchema, type MileEntry} from '../../domain/miles';
import type {JapanDate} from '../../domain/time';
import {nazunaApi} from '.';
import {byCursor, readHistoryPage, type Cursor} from './paging';
import {fromServer} from './request';

/** A failure may be a lost reply, so the miles are read again to see what was paid. */
function afterFailure(_: unknown, error: unknown): 'Miles'[] {
  return error ? ['Miles'] : [];
}

export const milesApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    /** The date is only a cache key, which makes midnight fetch the new day. */
    miles: build.query<CallReplies['getMiles'], JapanDate>({
      queryFn: fromServer((_, {call}) => call('getMiles', {})),
      providesTags: ['Miles'],
    }),
    mileHistory: build.infiniteQuery<Page<MileEntry>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: fromServer(({pageParam}, backend) =>
        readHistoryPage(backend, 'mileEntries', mileEntrySchema, pageParam),
      ),
      providesTags: ['Miles'],
    }),
    awardStepMiles: build.mutation<
      CallReplies['awardStepMiles'],
      CallInput<'awardStepMiles'>
    >({
      queryFn: fromServer((input, {call}) => call('awardStepMiles', input)),
      invalidatesTags: afterFailure,
    }),
    playScratch: build.mutation<CallReplies['playScratch'], void>({
      queryFn: fromServer((_, {call}) => call('playScratch', {})),
      invalidatesTags: afterFailure,
    }),
    checkIn: build.mutation<CallReplies['checkIn'], CallInput<'checkIn'>>({
      queryFn: fromServer((input, {call}) => call('checkIn', input)),
      invalidatesTags: afterFailure,
    }),
  }),
});

export const {
  useMilesQuery,
  useMileHistoryInfiniteQuery,
  useAwardStepMilesMutation,
  usePlayScratchMutation,
  useCheckInMutation,
} = milesApi;

import type {CallReplies} from '../../domain/calls';
import {nazunaApi} from '.';
import {byCursor, type Cursor} from './paging';
import {fromServer} from './request';

export const flyerApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    flyers: build.infiniteQuery<CallReplies['listFlyers'], void, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: fromServer(({pageParam}, {call}) =>
        call('listFlyers', {cursor: pageParam}),
      ),
      providesTags: ['Flyers'],
    }),
  }),
});

export const {useFlyersInfiniteQuery} = flyerApi;

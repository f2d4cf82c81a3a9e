import type {Page} from '../../domain/calls';
import type {NewsItem} from '../../domain/news';
import {nazunaApi} from '.';
import {byCursor, type Cursor} from './paging';
import {fromServer} from './request';

export const newsApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    news: build.infiniteQuery<Page<NewsItem>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: fromServer(({pageParam}, {call}) =>
        call('listNews', {cursor: pageParam}),
      ),
      providesTags: ['News'],
    }),
    newsItem: build.query<NewsItem, string>({
      queryFn: fromServer((newsId, {call}) => call('getNews', {newsId})),
      providesTags: ['News'],
    }),
  }),
});

export const {useNewsInfiniteQuery, useNewsItemQuery} = newsApi;

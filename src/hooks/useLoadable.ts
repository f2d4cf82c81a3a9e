import {useMemo} from 'react';
import type {Page} from '../../domain/calls';
import {failureOf} from '../services/failure';
import type {SavedCopy} from '../sync/savedCopy';
import type {Loadable, PagedLoadable} from '../utils/loadable';
import {uniqueById} from '../utils/uniqueById';
import {useAppSelector} from './useRedux';

interface Query {
  isFetching: boolean;
  error?: object;
  refetch(): PromiseLike<unknown>;
}

interface PagedQuery<Item> extends Query {
  data?: {pages: Page<Item>[]};
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** Joins a saved copy with the query that refreshes it. */
export function useLoadable<Data>(
  {data, syncedAt}: SavedCopy<Data>,
  query: Query,
): Loadable<Data> {
  const clockOffset = useAppSelector(state => state.clock.offset);
  return {
    data,
    syncedAt: syncedAt === null ? null : syncedAt + clockOffset,
    fetching: query.isFetching,
    failure: failureOf(query.error),
    refresh: () => query.refetch(),
  };
}

export function usePagedLoadable<Item extends {id: string}>(
  firstPage: SavedCopy<Item[]>,
  query: PagedQuery<Item>,
): PagedLoadable<Item> {
  const pages = query.data?.pages;
  const data = useMemo(() => {
    const later = pages?.slice(1).flatMap(page => page.items) ?? [];
    return firstPage.data && uniqueById([...firstPage.data, ...later]);
  }, [firstPage.data, pages]);

  return {
    ...useLoadable({...firstPage, data}, query),
    paging: {
      hasMore: query.hasNextPage,
      loadingMore: query.isFetchingNextPage,
      loadMore: () => query.fetchNextPage(),
    },
  };
}

import {
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Collection, Row} from '../../../domain/staff/records';
import {MINUTE} from '../../../domain/time';
import {useCall, type Call} from './calls';

/** A request fails at once with its cause, rather than waiting unseen for the network. */
export function makeQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** A collection is fetched whole and kept for a while, so that searching and paging cost no reads. */
export function rowsQuery<Name extends Collection>(
  call: Call,
  collection: Name,
): {queryKey: string[]; queryFn(): Promise<Row<Name>[]>; staleTime: number} {
  return {
    queryKey: [collection, 'rows'],
    queryFn: async () =>
      (await call('listRecords', {collection})).rows as Row<Name>[],
    // Stores are many and seldom change, while the clock alone changes content's status.
    staleTime: collection === 'stores' ? 5 * MINUTE : MINUTE / 2,
  };
}

/** For screens where a missing store would go unnoticed: they fetch anew each time they open. */
export function useFreshStores(): UseQueryResult<Row<'stores'>[]> {
  return useQuery({...rowsQuery(useCall(), 'stores'), staleTime: 0});
}

/** Shows a save in its list without fetching the list again. */
export function rememberRow(
  queryClient: QueryClient,
  collection: Collection,
  saved: Row,
): void {
  queryClient.setQueryData<Row[]>(
    [collection, 'rows'],
    rows => rows && [saved, ...rows.filter(row => row.id !== saved.id)],
    {updatedAt: queryClient.getQueryState([collection, 'rows'])?.dataUpdatedAt},
  );
  queryClient.invalidateQueries({queryKey: [collection, 'getList']});
}

import type {QueryClient} from '@tanstack/react-query';
import type {
  DataProvider,
  GetListParams,
  GetListResult,
  GetManyParams,
  GetManyResult,
  GetOneResult,
  RaRecord,
} from 'react-admin';
import {MAX_LISTED} from '../../../domain/staff/calls';
import type {Collection} from '../../../domain/staff/records';
import {SECOND} from '../../../domain/time';
import type {Call} from './calls';
import {rowsQuery} from './queries';
import {filterRows, type Filterable} from './rowFilter';

export interface ListMeta {
  /** How many rows each status would show under the other filters. */
  counts: Record<string, number>;
  leavesOutOlder: boolean;
}

const {compare} = new Intl.Collator('ja', {numeric: true});

function pageOf(
  resource: string,
  rows: (Filterable & RaRecord)[],
  {filter, sort, pagination}: GetListParams,
): GetListResult {
  const {status, ...others} = filter ?? {};
  const {field = 'id', order} = sort ?? {};
  const {page = 1, perPage = rows.length} = pagination ?? {};

  const found = filterRows(rows, others);
  const meta: ListMeta = {
    counts: {all: found.length},
    leavesOutOlder: resource !== 'stores' && rows.length >= MAX_LISTED,
  };
  for (const row of found) {
    meta.counts[row.status] = (meta.counts[row.status] ?? 0) + 1;
  }
  const shown = filterRows(found, {status}).sort(
    (a, b) =>
      compare(a[field], b[field]) * (order === 'DESC' ? -1 : 1) ||
      compare(a.id, b.id),
  );
  return {
    data: shown.slice((page - 1) * perPage, page * perPage),
    total: shown.length,
    meta,
  };
}

async function unsupported(): Promise<never> {
  throw new Error('The staff calls do not offer this');
}

export function makeDataProvider(
  call: Call,
  queryClient: QueryClient,
): DataProvider {
  const pushesQuery = {
    queryKey: ['pushes', 'rows'],
    queryFn: async () => (await call('listPushes', {})).pushes,
    // Long enough for the keystrokes of a search, and short enough to follow a sending.
    staleTime: 5 * SECOND,
  };

  return {
    async getList(resource, params) {
      const rows =
        resource === 'pushes'
          ? await queryClient.fetchQuery(pushesQuery)
          : await queryClient.fetchQuery(
              rowsQuery(call, resource as Collection),
            );
      return pageOf(resource, rows, params);
    },

    async getOne(resource, params): Promise<GetOneResult> {
      const id = String(params.id);
      return {
        data: await (resource === 'pushes'
          ? call('getPush', {pushId: id})
          : call('getRecord', {collection: resource as Collection, id})),
      };
    },

    async getMany(resource, {ids}: GetManyParams): Promise<GetManyResult> {
      return resource === 'couponUse'
        ? {data: (await call('countCouponUse', {couponIds: ids})).counts}
        : unsupported();
    },

    // Forms save through `useCall`: react-admin reports a write as done when its refusal ends the session.
    update: unsupported,
    create: unsupported,
    getManyReference: unsupported,
    updateMany: unsupported,
    delete: unsupported,
    deleteMany: unsupported,
  };
}

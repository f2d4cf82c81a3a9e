import type {Coupon} from '../coupons';
import type {Flyer} from '../flyers';
import type {News} from '../news';
import type {Store} from '../stores';
import {japanDate, type Instant} from '../time';
import type {Stamp} from './revisions';

interface RecordTypes {
  news: News;
  coupons: Coupon;
  flyers: Flyer;
  stores: Store;
}

export const COLLECTIONS = ['news', 'coupons', 'flyers', 'stores'] as const;
export type Collection = (typeof COLLECTIONS)[number];

export type Stored<Name extends Collection = Collection> = RecordTypes[Name] &
  Stamp;

export const CONTENT_STATUSES = [
  'scheduled',
  'live',
  'ended',
  'withdrawn',
] as const;
export const STORE_STATUSES = ['open', 'closed'] as const;
export type Status =
  (typeof CONTENT_STATUSES)[number] | (typeof STORE_STATUSES)[number];

/** A record in a list, without its two long fields. */
export type Row<Name extends Collection = Collection> = Omit<
  Stored<Name>,
  'bodyHtml' | 'storeIds'
> & {status: Status; storeCount: number};

function periodStatus<Time>(start: Time, end: Time, now: Time): Status {
  if (now < start) {
    return 'scheduled';
  }
  return now > end ? 'ended' : 'live';
}

export function statusOf(record: Stored, now: Instant): Status {
  if ('active' in record) {
    return record.active ? 'open' : 'closed';
  }
  if (record.withdrawn) {
    return 'withdrawn';
  }
  if ('publishedAt' in record) {
    return periodStatus(record.publishedAt, Infinity, now);
  }
  return 'startsAt' in record
    ? periodStatus(record.startsAt, record.endsAt, now)
    : periodStatus(record.validFrom, record.validTo, japanDate(now));
}

export function toRow(
  record: Stored & {bodyHtml?: string; storeIds?: string[] | null},
  now: Instant,
): Row {
  const row = {
    ...record,
    bodyHtml: undefined,
    storeIds: undefined,
    status: statusOf(record, now),
    storeCount: record.storeIds?.length ?? 0,
  };
  return row;
}

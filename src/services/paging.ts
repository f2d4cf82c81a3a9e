import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import * as v from 'valibot';
import type {Page} from '../../domain/calls';
import type {Backend} from './request';

const HISTORY_PAGE_SIZE = 10;

export type Cursor = Page<unknown>['cursor'];

export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.cursor,
  refetchCachedPages: false,
};

// Entries can share a time, so a cursor holds the exact time and the id.
function after(cursor: string): ReturnType<typeof startAfter> {
  const [at, id] = JSON.parse(cursor) as [object, string];
  return startAfter(Timestamp.fromJSON(at), id);
}

/** One page of the member's own entries, newest first. */
export async function readHistoryPage<Entry>(
  {firestore, uid}: Backend,
  name: 'pointEntries' | 'mileEntries',
  schema: v.GenericSchema<Entry>,
  cursor: Cursor,
): Promise<Page<Entry>> {
  const {docs} = await getDocs(
    query(
      collection(firestore, name),
      where('userId', '==', uid),
      orderBy('at', 'desc'),
      orderBy(documentId(), 'desc'),
      limit(HISTORY_PAGE_SIZE),
      ...(cursor ? [after(cursor)] : []),
    ),
  );
  const last = docs[HISTORY_PAGE_SIZE - 1];
  return {
    items: docs.map(entry =>
      v.parse(schema, {
        ...entry.data(),
        id: entry.id,
        at: (entry.get('at') as Timestamp).toMillis(),
      }),
    ),
    cursor: last ? JSON.stringify([last.get('at'), last.id]) : null,
  };
}

import type {
  CollectionReference,
  DocumentSnapshot,
  Query,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import type {Page} from '../../../domain/calls';
import {idSchema} from '../../../domain/fields';
import {refuse, toRecord} from '../core';

const MAX_BATCH_SIZE = 200;

interface Listing<Item> {
  collection: CollectionReference;
  query: Query;
  pageSize: number;
  /** The id of the last item of the page before. */
  cursor: string | null | undefined;
  shows: (item: Item) => boolean;
}

/** Reads on past the items that `shows` hides, so that only the last page is ever short. */
export async function fullPage<Item extends {id: string}>({
  collection,
  query,
  pageSize,
  cursor,
  shows,
}: Listing<Item>): Promise<Page<Item>> {
  const items: Item[] = [];
  let lastRead = cursor ? await readCursor(collection, cursor) : null;

  // One item more than the page shows that another page follows. Each read is
  // billed, so the first batch has no spare, and later ones grow to save trips.
  for (let growth = 1; items.length <= pageSize; growth *= 2) {
    const missing = pageSize + 1 - items.length;
    const batchSize = Math.min(missing * growth, MAX_BATCH_SIZE);
    const rest: Query = lastRead ? query.startAfter(lastRead) : query;
    const {docs} = await rest.limit(batchSize).get();
    items.push(...docs.map(toRecord<Item>).filter(shows));
    if (docs.length < batchSize) {
      break;
    }
    lastRead = docs[batchSize - 1];
  }

  return {
    items: items.slice(0, pageSize),
    cursor: items.length > pageSize ? items[pageSize - 1].id : null,
  };
}

async function readCursor(
  collection: CollectionReference,
  cursor: string,
): Promise<DocumentSnapshot> {
  const item = v.is(idSchema, cursor)
    ? await collection.doc(cursor).get()
    : null;
  return item?.exists ? item : refuse('invalidInput', {field: 'cursor'});
}

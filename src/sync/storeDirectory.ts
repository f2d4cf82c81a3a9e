import * as v from 'valibot';
import {unpackStores} from '../../domain/storeDirectory';
import type {ListedStore} from '../../domain/stores';
import type {Instant} from '../../domain/time';
import type {KeyValueStorage} from '../device';
import {FORMAT_VERSION} from './persisted';

// Android fails near 2 MB a key, so each directory document has a key of its own.
const INDEX_KEY = 'stores';
const partKey = (id: string): string => `stores:${id}`;

const indexSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  ids: v.array(v.string()),
  since: v.object({seconds: v.number(), nanoseconds: v.number()}),
  syncedAt: v.number(),
});

export interface Directory {
  parts: Record<string, ListedStore[]>;
  /** The server's time of the newest part. */
  since: {seconds: number; nanoseconds: number};
  syncedAt: Instant | null;
}

export interface DirectoryChange {
  id: string;
  packed: string;
  updatedAt: Directory['since'];
}

const EMPTY_DIRECTORY: Directory = {
  parts: {},
  since: {seconds: 0, nanoseconds: 0},
  syncedAt: null,
};

/** A missing or damaged copy reads as empty, so that the next pull fetches it whole. */
export async function readDirectory(
  storage: KeyValueStorage,
): Promise<Directory> {
  const read = async (key: string): Promise<string> =>
    (await storage.getItem(key)) ?? '';
  try {
    const {ids, since, syncedAt} = v.parse(
      indexSchema,
      JSON.parse(await read(INDEX_KEY)),
    );
    const parts = await Promise.all(
      ids.map(async id => [id, unpackStores(await read(partKey(id)))] as const),
    );
    return {parts: Object.fromEntries(parts), since, syncedAt};
  } catch {
    return EMPTY_DIRECTORY;
  }
}

/** `changes` are oldest first. */
export function applyChanges(
  directory: Directory,
  changes: DirectoryChange[],
  now: Instant,
): Directory {
  let {parts, since} = directory;
  for (const change of changes) {
    parts = {...parts, [change.id]: unpackStores(change.packed)};
    since = change.updatedAt;
  }
  return {parts, since, syncedAt: now};
}

export async function saveChanges(
  storage: KeyValueStorage,
  {parts, since, syncedAt}: Directory,
  changes: DirectoryChange[],
): Promise<void> {
  await Promise.all(
    changes.map(({id, packed}) => storage.setItem(partKey(id), packed)),
  );
  // The index goes last: if saving stops half-way, the same changes are pulled again.
  await storage.setItem(
    INDEX_KEY,
    JSON.stringify({
      version: FORMAT_VERSION,
      ids: Object.keys(parts),
      since,
      syncedAt,
    }),
  );
}

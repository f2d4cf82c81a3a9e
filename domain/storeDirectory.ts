import * as v from 'valibot';
import {listedStoreSchema, type ListedStore, type Store} from './stores';

const listSchema = v.array(listedStoreSchema);

/**
 * The `stores` field of a directory document. One JSON string is much smaller
 * on the wire than Firestore's typed maps, and the phone can save it as it is.
 */
export function packStores(stores: Store[]): string {
  const open = stores.filter(store => store.active);
  return JSON.stringify(v.parse(listSchema, open));
}

/** Throws on damaged text. */
export function unpackStores(packed: string): ListedStore[] {
  return v.parse(listSchema, JSON.parse(packed));
}

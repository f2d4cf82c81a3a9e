import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import {db} from '../core';

export function myStoresRef(uid: string): DocumentReference {
  return db.doc(`myStores/${uid}`);
}

/** A member who has never starred a store has no document. */
export function storeIdsIn(myStores: DocumentSnapshot): string[] {
  return myStores.get('storeIds') ?? [];
}

export async function readMyStoreIds(uid: string): Promise<string[]> {
  return storeIdsIn(await myStoresRef(uid).get());
}

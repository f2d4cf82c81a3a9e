import type {WriteBatch} from 'firebase-admin/firestore';
import type {Statement} from '../clients/pointService';
import {db, toDocument} from '../core';

async function storeNames(
  storeIds: string[],
): Promise<Map<string | null, string>> {
  const places = [...new Set(storeIds)].map(id => db.doc(`stores/${id}`));
  const stores = places.length > 0 ? await db.getAll(...places) : [];
  return new Map(stores.map(store => [store.id, store.get('name')]));
}

/** An entry's id comes from its sequence number, so it is stored once however often it arrives. */
export async function addPointEntries(
  batch: WriteBatch,
  uid: string,
  {card, entries}: Statement,
): Promise<void> {
  const names = await storeNames(entries.flatMap(entry => entry.storeId ?? []));
  for (const {sequence, ...entry} of entries) {
    // Padded, because ids put entries of the same instant in order.
    const id = `${uid}_${String(sequence).padStart(16, '0')}`;
    batch.set(
      db.doc(`pointEntries/${id}`),
      toDocument({
        ...entry,
        userId: uid,
        cardId: card.cardNumber,
        storeName: names.get(entry.storeId) ?? null,
      }),
    );
  }
}

import {randomBytes} from 'node:crypto';
import {db, toDocument} from '../core';
import {hashTillKey} from './keyHash';

/** Tells whether the store had a key. */
export async function revokeTillKey(storeId: string): Promise<boolean> {
  const keys = await db
    .collection('tillKeys')
    .where('storeId', '==', storeId)
    .get();
  await Promise.all(keys.docs.map(key => key.ref.delete()));
  return !keys.empty;
}

/** Replaces the store's key. Only the hash is kept, so the key cannot be shown again. */
export async function issueTillKey(storeId: string): Promise<string> {
  const key = randomBytes(32).toString('hex');
  await revokeTillKey(storeId);
  await db
    .doc(`tillKeys/${hashTillKey(key)}`)
    .create(toDocument({storeId, issuedAt: Date.now()}));
  return key;
}

export async function storeIdOfKey(key: string): Promise<string | undefined> {
  return (await db.doc(`tillKeys/${hashTillKey(key)}`).get()).get('storeId');
}

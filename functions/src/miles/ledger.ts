import {
  AggregateField,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type {MileEntry, MilesChange} from '../../../domain/miles';
import {db, toDocument} from '../core';

/**
 * The running total of a member's entries. Every transaction that posts
 * entries reads it first, so one member's racing calls take turns.
 */
export function totalRef(uid: string): DocumentReference {
  return db.doc(`mileBalances/${uid}`);
}

/** Where the running total is missing, the entries are added up. */
export async function balanceFrom(total: DocumentSnapshot): Promise<number> {
  if (total.exists) {
    return total.get('balance');
  }
  const sum = await db
    .collection('mileEntries')
    .where('userId', '==', total.id)
    .aggregate({balance: AggregateField.sum('delta')})
    .get();
  return sum.data().balance;
}

/** An entry's id names what it is for, so a second payment for the same thing cannot commit. */
export function postEntries(
  transaction: Transaction,
  uid: string,
  balanceBefore: number,
  entries: MileEntry[],
): MilesChange {
  const balance = entries.reduce((sum, {delta}) => sum + delta, balanceBefore);
  for (const {id, ...entry} of entries) {
    transaction.create(
      db.doc(`mileEntries/${id}`),
      toDocument({...entry, userId: uid}),
    );
  }
  if (entries.length > 0) {
    transaction.set(totalRef(uid), {userId: uid, balance});
  }
  return {balance, entries};
}

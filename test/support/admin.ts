import {db} from '../../functions/src/core/firestore';

/** The server's own handle on the run's Firestore, which no rule binds. */
export {db};
export {toDocument, toRecord} from '../../functions/src/core/records';

export async function documentsOf(collection: string, uid: string) {
  const found = await db
    .collection(collection)
    .where('userId', '==', uid)
    .get();
  return found.docs.map(document => document.data());
}

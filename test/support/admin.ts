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

/** Every document's path and fields as one text, to search for what must not be stored. */
export async function everythingStored() {
  const collections = await db.listCollections();
  const contents = await Promise.all(collections.map(each => each.get()));
  return JSON.stringify(
    contents.flatMap(({docs}) => docs.map(doc => [doc.ref.path, doc.data()])),
  );
}

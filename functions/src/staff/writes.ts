import type {Transaction} from 'firebase-admin/firestore';
import type {Collection, Stored} from '../../../domain/staff/records';
import {db, toDocument, type CallFacts, type Staff} from '../core';
import {updateStoreDirectory} from './storeDirectory';

export type Editor = Staff & CallFacts;

export interface Change<Name extends Collection = Collection> {
  before: Stored<Name> | null;
  after: Stored<Name>;
}

/** The record's next revision. Fields that the console does not edit are kept. */
export function revise<Name extends Collection>(
  before: Stored<Name> | null,
  fields: object,
  editor: Editor,
): Change<Name> {
  const after = {
    ...before,
    ...fields,
    revision: (before?.revision ?? 0) + 1,
    updatedAt: editor.now,
  };
  return {before, after: after as Stored<Name>};
}

/** Anyone can read a store, so it only points to the private note of who edited it. */
export async function writeStores(
  transaction: Transaction,
  changes: Change<'stores'>[],
  editor: Editor,
): Promise<void> {
  await updateStoreDirectory(db, transaction, changes);
  const edit = db.collection('storeEdits').doc();
  transaction.set(
    edit,
    toDocument({updatedBy: editor.email, updatedAt: editor.now}),
  );
  for (const {after} of changes) {
    transaction.set(
      db.doc(`stores/${after.id}`),
      toDocument({...after, editId: edit.id}),
    );
  }
}

export async function writeRecord(
  transaction: Transaction,
  collection: Collection,
  change: Change,
  editor: Editor,
): Promise<void> {
  if (collection === 'stores') {
    await writeStores(transaction, [change as Change<'stores'>], editor);
    return;
  }
  transaction.set(
    db.collection(collection).doc(change.after.id),
    toDocument({...change.after, updatedBy: editor.email}),
  );
}

export async function lastEditorOf(
  record: Stored & {editId?: string},
): Promise<string | undefined> {
  return record.editId
    ? (await db.doc(`storeEdits/${record.editId}`).get()).get('updatedBy')
    : record.updatedBy;
}

import {
  staffCallInputs,
  type StaffCallReplies,
} from '../../../domain/staff/calls';
import type {Stored} from '../../../domain/staff/records';
import {saveVerdict} from '../../../domain/staff/revisions';
import {db, staffCall, toRecordOrNull} from '../core';
import {revise, writeStores, type Change} from './writes';

/** Saves one batch of an import. Sending a batch again changes nothing. */
export const importStores = staffCall(
  staffCallInputs.importStores,
  ({stores}, editor): Promise<StaffCallReplies['importStores']> =>
    db.runTransaction(async transaction => {
      const snapshots = await transaction.getAll(
        ...stores.map(store => db.doc(`stores/${store.id}`)),
      );
      const changes: Change<'stores'>[] = [];
      const conflictIds: string[] = [];
      stores.forEach((store, index) => {
        const stored = toRecordOrNull<Stored<'stores'>>(snapshots[index]);
        const verdict = saveVerdict(stored, store);
        if (verdict === 'write') {
          changes.push(revise<'stores'>(stored, store, editor));
        } else if (verdict !== 'unchanged') {
          conflictIds.push(store.id);
        }
      });
      if (changes.length > 0) {
        await writeStores(transaction, changes, editor);
      }
      return {conflictIds};
    }),
);

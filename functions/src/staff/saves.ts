import {staffCallInputs, type StaffRefusal} from '../../../domain/staff/calls';
import {newsSchema} from '../../../domain/staff/content';
import {
  toRow,
  type Collection,
  type Row,
  type Stored,
} from '../../../domain/staff/records';
import {
  changedFields,
  saveVerdict,
  type Save,
} from '../../../domain/staff/revisions';
import {db, parseInput, refuse, staffCall, toRecordOrNull} from '../core';
import {cleanNewsBody, summaryOf} from './newsBody';
import {revise, writeRecord, type Editor} from './writes';

function saveRecord(
  collection: Collection,
  save: Save,
  editor: Editor,
): Promise<Row> {
  return db.runTransaction(async transaction => {
    const stored = toRecordOrNull<Stored>(
      await transaction.get(db.collection(collection).doc(save.id)),
    );
    const verdict = saveVerdict(stored, save);
    if (verdict === 'idTaken' || verdict === 'editConflict') {
      refuse<StaffRefusal>(verdict);
    }
    if (stored && verdict === 'unchanged') {
      return toRow(stored, editor.now);
    }
    const change = revise(stored, save, editor);
    await writeRecord(transaction, collection, change, editor);
    return toRow(change.after, editor.now);
  });
}

export const saveNews = staffCall(
  staffCallInputs.saveNews,
  async (typed, editor) => {
    // Cleaning can empty a body or lengthen it, so the rules are asked again.
    const bodyHtml = await cleanNewsBody(typed.bodyHtml);
    const news = {
      ...parseInput(newsSchema, {...typed, bodyHtml}),
      summary: summaryOf(bodyHtml),
    };
    return saveRecord('news', news, editor);
  },
);

export const saveCoupon = staffCall(
  staffCallInputs.saveCoupon,
  (coupon, editor) => saveRecord('coupons', coupon, editor),
);

export const saveFlyer = staffCall(staffCallInputs.saveFlyer, (flyer, editor) =>
  saveRecord('flyers', flyer, editor),
);

export const saveStore = staffCall(staffCallInputs.saveStore, (store, editor) =>
  saveRecord('stores', store, editor),
);

export const setWithdrawn = staffCall(
  staffCallInputs.setWithdrawn,
  ({collection, id, withdrawn}, editor): Promise<Row> =>
    db.runTransaction(async transaction => {
      const stored =
        toRecordOrNull<Stored>(
          await transaction.get(db.collection(collection).doc(id)),
        ) ?? refuse('notFound');
      const flag = collection === 'stores' ? {active: !withdrawn} : {withdrawn};
      if (changedFields(stored, flag).length === 0) {
        return toRow(stored, editor.now);
      }
      // With no formId left, even the form that saved last cannot undo this unawares.
      const change = revise(stored, {...flag, formId: null}, editor);
      await writeRecord(transaction, collection, change, editor);
      return toRow(change.after, editor.now);
    }),
);

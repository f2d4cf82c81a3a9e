import type {Profile} from '../../../domain/profile';
import {unlinkCard, USES_POINT_SERVICE} from '../clients/pointService';
import {db, tokenCall, toRecordOrNull} from '../core';
import {eraseAccount} from './erase';

/**
 * The card is unlinked inside the transaction. So nothing changes while the
 * point service is down, and no registration can slip in between the two steps.
 */
function unlinkAndMarkDeleted(uid: string): Promise<void> {
  return db.runTransaction(async transaction => {
    const [user, profile] = await transaction.getAll(
      db.doc(`users/${uid}`),
      db.doc(`profiles/${uid}`),
    );
    if (!user.get('deleted')) {
      await unlinkCard(uid, toRecordOrNull<Profile>(profile));
      transaction.set(
        user.ref,
        {deleted: true, cardNumber: null},
        {merge: true},
      );
    }
  });
}

/** A deleted user may still call, to finish a deletion that stopped half-way. */
export const deleteAccount = tokenCall(
  'deleteAccount',
  async (_input, {uid}) => {
    await unlinkAndMarkDeleted(uid);
    await eraseAccount(uid);
    return {deleted: true};
  },
  {...USES_POINT_SERVICE, timeoutSeconds: 300},
);

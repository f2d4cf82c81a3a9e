import {getAuth} from 'firebase-admin/auth';
import type {Refusal} from '../../../domain/refusals';
import {MAX_CODE_FAILURES} from '../../../domain/signIn';
import type {Instant} from '../../../domain/time';
import {db, forgetTurns, openCall, refuse, toRecordOrNull} from '../core';
import {CODE_HASH_KEY} from '../core/settings';
import {openAccount} from './accounts';
import {
  CODES_PER_ADDRESS,
  hashCode,
  storedCodeOf,
  type StoredCode,
} from './codes';

/** Returns its refusal, since throwing inside the transaction would undo the count of failures. */
function spendCode(
  email: string,
  code: string,
  now: Instant,
): Promise<Refusal | null> {
  const place = storedCodeOf(email);
  return db.runTransaction(async transaction => {
    const stored = toRecordOrNull<StoredCode>(await transaction.get(place));
    if (!stored?.codeHash || now >= stored.expiresAt) {
      return 'codeExpired';
    }
    if (stored.failures >= MAX_CODE_FAILURES) {
      return 'codeVoid';
    }
    if (stored.codeHash === hashCode(email, code)) {
      transaction.delete(place);
      return null;
    }
    const failures = stored.failures + 1;
    transaction.update(place, {failures});
    return failures < MAX_CODE_FAILURES ? 'codeWrong' : 'codeVoid';
  });
}

export const verifyCode = openCall(
  'verifyCode',
  async ({email, code}, {now}) => {
    const refusal = await spendCode(email, code, now);
    if (refusal) {
      refuse(refusal);
    }
    const [uid] = await Promise.all([
      openAccount(email),
      forgetTurns(CODES_PER_ADDRESS, storedCodeOf(email).id, now),
    ]);
    return {token: await getAuth().createCustomToken(uid)};
  },
  {secrets: [CODE_HASH_KEY]},
);

import {randomInt} from 'node:crypto';
import type {DocumentReference} from 'firebase-admin/firestore';
import {CODE_LIFETIME, RESEND_COOL_DOWN} from '../../../domain/signIn';
import {HOUR, type Instant} from '../../../domain/time';
import {sendMail} from '../clients/mail';
import {
  db,
  openCall,
  refuse,
  takeTurn,
  toDocument,
  toRecordOrNull,
  type RateLimit,
} from '../core';
import {CODE_HASH_KEY, SMTP_URL} from '../core/settings';
import {codeMail} from './codeMail';
import {
  CODES_PER_ADDRESS,
  hashCode,
  storedCodeOf,
  type StoredCode,
} from './codes';

/** Generous, because a phone network puts many people behind one address. */
const CODES_PER_CALLER: RateLimit = {
  name: 'codesPerCaller',
  max: 500,
  per: HOUR,
};

function startCoolDown(place: DocumentReference, now: Instant): Promise<void> {
  const mayResendAt = now + RESEND_COOL_DOWN;
  return db.runTransaction(async transaction => {
    const earlier = toRecordOrNull<StoredCode>(await transaction.get(place));
    if (!earlier) {
      const blank: StoredCode = {
        codeHash: null,
        failures: 0,
        mayResendAt,
        expiresAt: mayResendAt,
      };
      transaction.set(place, toDocument(blank));
    } else if (now >= earlier.mayResendAt) {
      transaction.update(place, toDocument({mayResendAt}));
    } else {
      refuse('codeTooSoon');
    }
  });
}

/** Never looks for an account, so its answer cannot show whether there is one. */
export const requestCode = openCall(
  'requestCode',
  async ({email}, {caller, now}) => {
    const place = storedCodeOf(email);
    await takeTurn(CODES_PER_CALLER, caller, now);
    await startCoolDown(place, now);
    const turn = await takeTurn(CODES_PER_ADDRESS, place.id, now);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await sendMail(codeMail(email, code));
    } catch (error) {
      await Promise.all([
        turn.giveBack(),
        place.update(toDocument({mayResendAt: now})),
      ]);
      throw error;
    }

    // Stored only now, so that a failed mail gives no fresh guesses and voids no earlier code.
    const sent: StoredCode = {
      codeHash: hashCode(email, code),
      failures: 0,
      mayResendAt: now + RESEND_COOL_DOWN,
      expiresAt: now + CODE_LIFETIME,
    };
    await place.set(toDocument(sent));
    return {sent: true};
  },
  {secrets: [CODE_HASH_KEY, SMTP_URL]},
);

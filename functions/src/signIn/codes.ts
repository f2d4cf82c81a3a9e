import {createHmac} from 'node:crypto';
import type {DocumentReference} from 'firebase-admin/firestore';
import {DAY, type Instant} from '../../../domain/time';
import {db, type RateLimit} from '../core';
import {CODE_HASH_KEY} from '../core/settings';

/** Caps the guesses at one account. A sign-in starts the count again. */
export const CODES_PER_ADDRESS: RateLimit = {
  name: 'codesPerAddress',
  max: 10,
  per: DAY,
};

/** The newest code sent to an address. It holds neither the code nor the address. */
export interface StoredCode {
  /** Null until a mail has gone out. */
  codeHash: string | null;
  failures: number;
  mayResendAt: Instant;
  expiresAt: Instant;
}

// Keyed, because a plain hash of six digits is undone by trying them all.
function keyedHash(text: string): string {
  return createHmac('sha256', CODE_HASH_KEY.value()).update(text).digest('hex');
}

export function hashCode(email: string, code: string): string {
  return keyedHash(`${email} ${code}`);
}

export function storedCodeOf(email: string): DocumentReference {
  return db.doc(`signInCodes/${keyedHash(email)}`);
}

import type {Position} from './distance';
import type {Refusal} from './refusals';
import {MINUTE, type Instant} from './time';

export const CHECK_IN_MILES = 2;
export const CHECK_IN_RADIUS_METRES = 100;
export const MAX_ACCURACY_METRES = 50;
export const MAX_CHECK_INS_PER_DAY = 3;
const MAX_FIX_AGE = MINUTE;

export interface Fix extends Position {
  /** Metres of doubt: smaller is better. */
  accuracy: number;
  /** By the phone's own clock. */
  takenAt: Instant;
}

export function isFresh(fix: Fix, phoneNow: Instant): boolean {
  return phoneNow - fix.takenAt <= MAX_FIX_AGE;
}

export function checkInRefusal(attempt: {
  storeId: string;
  metres: number;
  accuracy: number;
  checkedInStoreIds: string[];
}): Refusal | null {
  if (attempt.checkedInStoreIds.includes(attempt.storeId)) {
    return 'alreadyCheckedIn';
  }
  if (attempt.checkedInStoreIds.length >= MAX_CHECK_INS_PER_DAY) {
    return 'checkInLimit';
  }
  if (attempt.accuracy > MAX_ACCURACY_METRES) {
    return 'weakSignal';
  }
  return attempt.metres > CHECK_IN_RADIUS_METRES ? 'tooFar' : null;
}

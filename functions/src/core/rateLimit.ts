import {hash} from 'node:crypto';
import {FieldValue, type DocumentReference} from 'firebase-admin/firestore';
import type {Instant} from '../../../domain/time';
import {db} from './firestore';
import {toTimestamp} from './records';
import {refuse} from './refuse';

export interface RateLimit {
  name: string;
  max: number;
  /** The length of one period, in milliseconds. */
  per: number;
}

export interface Turn {
  /** For an attempt that turned out not to count. */
  giveBack(): Promise<void>;
}

function periodEnd(limit: RateLimit, now: Instant): Instant {
  return (Math.floor(now / limit.per) + 1) * limit.per;
}

function counterOf(
  limit: RateLimit,
  subject: string,
  now: Instant,
): DocumentReference {
  const key = hash('sha256', `${periodEnd(limit, now)} ${subject}`);
  return db.doc(`rateLimits/${limit.name}_${key}`);
}

/**
 * Counts one attempt by `subject`, and refuses with `tooManyRequests` past the
 * limit. It counts before it looks, so racing attempts cannot slip through, and
 * no transaction makes people who share an address wait for each other.
 */
export async function takeTurn(
  limit: RateLimit,
  subject: string,
  now: Instant,
): Promise<Turn> {
  const counter = counterOf(limit, subject, now);
  const expiresAt = toTimestamp(periodEnd(limit, now));
  const add = async (turns: number): Promise<void> => {
    await counter.set(
      {count: FieldValue.increment(turns), expiresAt},
      {merge: true},
    );
  };

  await add(1);
  if ((await counter.get()).get('count') > limit.max) {
    await add(-1);
    refuse('tooManyRequests');
  }
  return {giveBack: () => add(-1)};
}

export async function forgetTurns(
  limit: RateLimit,
  subject: string,
  now: Instant,
): Promise<void> {
  await counterOf(limit, subject, now).delete();
}

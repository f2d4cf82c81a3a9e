import * as v from 'valibot';
import {idSchema, requiredText} from '../fields';
import {pushTargetSchema, type PushTarget} from '../push';
import {MINUTE, type Instant} from '../time';

export const MAX_PUSH_TITLE_LENGTH = 60;
export const MAX_PUSH_BODY_LENGTH = 200;

/** Longer than any one page can take, so a sender this quiet has died. */
const SENDER_SILENCE_LIMIT = 2 * MINUTE;

/**
 * The console makes `pushId` once per form, so a double click sends once.
 * Sending the same input again resumes a push for which `canResume` holds.
 */
export const sendPushSchema = v.object({
  pushId: idSchema,
  kind: pushTargetSchema.entries.kind,
  itemId: idSchema,
  title: requiredText(MAX_PUSH_TITLE_LENGTH),
  body: requiredText(MAX_PUSH_BODY_LENGTH),
});
export type SendPushInput = v.InferOutput<typeof sendPushSchema>;

export interface SendPushReply {
  pushId: string;
}

/** Each device that the sender has reached is in exactly one count. */
export interface PushCounts {
  sent: number;
  /** Its toggle is off, or the item is not meant for its member. */
  skipped: number;
  /** Its token was reported dead, and has been dropped. */
  dead: number;
  /** Apple or Google refused it for another reason. */
  failed: number;
}

/** The document pushes/{pushId}. */
export interface Push {
  id: string;
  kind: PushTarget['kind'];
  itemId: string;
  title: string;
  body: string;
  /** Travels in the push of a pushOnly coupon, and unlocks that coupon. */
  unlockKey: string | null;
  status: 'queued' | 'sending' | 'stopped' | 'done';
  /** Null unless the status is `stopped`. */
  stopReason: 'gatewayUnavailable' | 'itemNotLive' | null;
  /** The number of devices when the push was made. */
  deviceCount: number;
  counts: PushCounts;
  /** The id of the last device of the last finished page. Null before and after sending. */
  cursor: string | null;
  createdBy: string;
  createdAt: Instant;
  updatedAt: Instant;
  finishedAt: Instant | null;
}

/** From 0 to 1. Devices can be added while a push is on its way. */
export function pushProgress(
  push: Pick<Push, 'status' | 'counts' | 'deviceCount'>,
): number {
  if (push.status === 'done') {
    return 1;
  }
  const {sent, skipped, dead, failed} = push.counts;
  const reached = sent + skipped + dead + failed;
  return reached / Math.max(push.deviceCount, reached, 1);
}

/** True when the push should be on its way but no sender has reported for too long. */
export function isStalled(
  push: Pick<Push, 'status' | 'updatedAt'>,
  now: Instant,
): boolean {
  const isUnderWay = push.status === 'queued' || push.status === 'sending';
  return isUnderWay && now - push.updatedAt > SENDER_SILENCE_LIMIT;
}

export function canResume(
  push: Pick<Push, 'status' | 'updatedAt'>,
  now: Instant,
): boolean {
  return push.status === 'stopped' || isStalled(push, now);
}

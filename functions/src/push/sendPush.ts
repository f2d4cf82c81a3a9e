import {randomUUID} from 'node:crypto';
import type {StaffRefusal} from '../../../domain/staff/calls';
import {
  canResume,
  sendPushSchema,
  type Push,
  type SendPushReply,
} from '../../../domain/staff/pushes';
import {db, refuse, staffCall, toDocument, toRecordOrNull} from '../core';
import {readAudience} from './audience';

const MESSAGE_FIELDS = ['kind', 'itemId', 'title', 'body'] as const;

/** Only queues the push. `deliverPush` sends it, so the editor can close the console. */
export const sendPush = staffCall(
  sendPushSchema,
  async ({pushId, ...message}, {email, now}): Promise<SendPushReply> => {
    const audience = (await readAudience(message, now)) ?? refuse('notFound');
    const devices = await db.collection('pushDevices').count().get();
    const queued = {
      status: 'queued',
      stopReason: null,
      updatedAt: now,
    } as const;
    const push: Omit<Push, 'id'> = {
      ...message,
      ...queued,
      unlockKey: audience.needsKey ? randomUUID() : null,
      deviceCount: devices.data().count,
      counts: {sent: 0, skipped: 0, dead: 0, failed: 0},
      cursor: null,
      createdBy: email,
      createdAt: now,
      finishedAt: null,
    };

    const ref = db.doc(`pushes/${pushId}`);
    await db.runTransaction(async transaction => {
      const earlier = toRecordOrNull<Push>(await transaction.get(ref));
      if (!earlier) {
        transaction.create(ref, toDocument(push));
      } else if (
        MESSAGE_FIELDS.some(field => earlier[field] !== message[field])
      ) {
        refuse<StaffRefusal>('pushAlreadySent');
      } else if (canResume(earlier, now)) {
        transaction.update(ref, toDocument(queued));
      }
    });
    return {pushId};
  },
);

import type {DocumentReference, Timestamp} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {REGION} from '../../../domain/calls';
import {isStalled, type Push} from '../../../domain/staff/pushes';
import {db, logFault, toDocument, toRecord} from '../core';
import {PUSH_GATEWAY_TOKEN} from './gateway';
import {sendPage, type PageResult} from './sendPage';

// So many pages fit in a run even when each waits out the gateway's time limit.
const PAGES_PER_RUN = 25;
const RUN_SECONDS = 540;

/** A push, and the version of its document that this sender last saw. */
interface Checkpoint {
  push: Push;
  version: Timestamp | undefined;
}

/**
 * Runs whenever a push is queued. A long push queues itself again to get a
 * fresh run, and after a crash or a time-out Google repeats the event.
 */
export const deliverPush = onDocumentWritten(
  {
    document: 'pushes/{pushId}',
    region: REGION,
    retry: true,
    timeoutSeconds: RUN_SECONDS,
    secrets: [PUSH_GATEWAY_TOKEN],
  },
  async ({data}) => {
    if (data?.after.get('status') !== 'queued') {
      return;
    }
    try {
      await run(db.doc(data.after.ref.path));
    } catch (error) {
      logFault('Sending a push', error);
      // What is thrown gets logged, and the error's own message can quote a token.
      throw new Error('The push is unfinished, and will be tried again');
    }
  },
);

async function run(ref: DocumentReference): Promise<void> {
  const stored = await ref.get();
  const push = toRecord<Push>(stored);
  if (push.status !== 'queued' && push.status !== 'sending') {
    return;
  }
  if (push.status === 'sending' && !isStalled(push, Date.now())) {
    throw new Error('Its sender may still be alive');
  }

  let checkpoint = await save(
    ref,
    {push, version: stored.updateTime},
    {progress: {status: 'sending'}, deadDeviceIds: []},
  );
  for (let page = 1; checkpoint.push.status === 'sending'; page++) {
    const {progress, deadDeviceIds} = await sendPage(checkpoint.push);
    const status = page < PAGES_PER_RUN ? 'sending' : 'queued';
    checkpoint = await save(ref, checkpoint, {
      progress: {status, ...progress},
      deadDeviceIds,
    });
  }
}

/** Fails if anyone else has written the push since the checkpoint, so only one sender goes on. */
async function save(
  ref: DocumentReference,
  {push, version}: Checkpoint,
  {progress, deadDeviceIds}: PageResult,
): Promise<Checkpoint> {
  const changes = {...progress, updatedAt: Date.now()};
  const batch = db
    .batch()
    .update(ref, toDocument(changes), {lastUpdateTime: version});
  deadDeviceIds.forEach(id => batch.delete(db.doc(`pushDevices/${id}`)));
  const [{writeTime}] = await batch.commit();
  return {push: {...push, ...changes}, version: writeTime};
}

import {FieldPath} from 'firebase-admin/firestore';
import {wantsPush, type PushDevice} from '../../../domain/push';
import type {Push} from '../../../domain/staff/pushes';
import {db, logFault, toRecord} from '../core';
import {readAudience} from './audience';
import {
  MAX_TOKENS_PER_REQUEST,
  sendThroughGateway,
  type Delivery,
} from './gateway';

type Device = PushDevice & {id: string};

export interface PageResult {
  progress: Partial<Push>;
  deadDeviceIds: string[];
}

/** Sends to the devices after the push's cursor. It writes nothing. */
export async function sendPage(push: Push): Promise<PageResult> {
  // The item is read for each page, so that withdrawing it stops the push.
  const [audience, devices] = await Promise.all([
    readAudience(push, Date.now()),
    readDevices(push.cursor),
  ]);
  if (!audience) {
    return stopped('itemNotLive');
  }
  const willing = devices.filter(device => wantsPush(device, push.kind));
  const uids = new Set(await audience.among(willing.map(({userId}) => userId)));
  const recipients = willing.filter(({userId}) => uids.has(userId));

  let delivery: Delivery;
  try {
    delivery = await sendThroughGateway(push, recipients);
  } catch (error) {
    logFault('The push gateway', error);
    return stopped('gatewayUnavailable');
  }

  const dead = recipients.filter(({token}) => delivery.deadTokens.has(token));
  const counts = {
    sent: push.counts.sent + recipients.length - delivery.refusedCount,
    skipped: push.counts.skipped + devices.length - recipients.length,
    dead: push.counts.dead + dead.length,
    failed: push.counts.failed + delivery.refusedCount - dead.length,
  };
  const isLastPage = devices.length < MAX_TOKENS_PER_REQUEST;
  return {
    progress: isLastPage
      ? {counts, cursor: null, status: 'done', finishedAt: Date.now()}
      : {counts, cursor: devices[devices.length - 1].id},
    deadDeviceIds: dead.map(({id}) => id),
  };
}

async function readDevices(cursor: string | null): Promise<Device[]> {
  const firstPage = db
    .collection('pushDevices')
    .orderBy(FieldPath.documentId())
    .limit(MAX_TOKENS_PER_REQUEST);
  const {docs} = await (
    cursor ? firstPage.startAfter(cursor) : firstPage
  ).get();
  return docs.map(toRecord<Device>);
}

function stopped(stopReason: Push['stopReason']): PageResult {
  return {progress: {status: 'stopped', stopReason}, deadDeviceIds: []};
}

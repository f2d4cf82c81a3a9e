import {randomUUID} from 'node:crypto';
import type {PushDevice} from '../../domain/push';
import type {Push, SendPushInput} from '../../domain/staff/pushes';
import {db, toRecord} from './admin';
import {backend, call} from './backend';

/** The gateway stand-in reports a token that starts with `dead-` as dead, and refuses `bad-` ones. */
export async function addDevices(devices: Partial<PushDevice>[]) {
  const writer = db.bulkWriter({throttling: false});
  const tokens = devices.map(
    ({userId = 'someone', token = randomUUID(), ...changes}) => {
      writer.set(db.doc(`pushDevices/${userId}_${token}`), {
        userId,
        token,
        platform: 'ios',
        prefsCoupon: true,
        prefsNews: true,
        ...changes,
      });
      return token;
    },
  );
  await writer.close();
  return tokens;
}

/** Waits until a push is done or has stopped. */
export function settledPush(pushId: string) {
  return new Promise<Push>((resolve, reject) => {
    const stop = db.doc(`pushes/${pushId}`).onSnapshot(push => {
      if (['done', 'stopped'].includes(push.get('status'))) {
        stop();
        resolve(toRecord(push));
      }
    }, reject);
  });
}

/** Sends a push as `staff`, and gives its record once it has settled. */
export async function sendPush(staff, changes: Partial<SendPushInput>) {
  const input = {
    pushId: randomUUID(),
    title: 'Just for you',
    body: 'Today only',
    ...changes,
  };
  await call('sendPush', input, staff);
  return settledPush(input.pushId);
}

/** The messages that have reached a token since it was last asked. */
export async function takeMessages(token: string) {
  return (await fetch(`${backend.standIns}/pushes/${token}`)).json();
}

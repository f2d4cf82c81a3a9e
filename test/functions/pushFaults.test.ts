import {randomUUID} from 'node:crypto';
import {STAND_IN_SECRET} from '../../dev/standIns/secrets';
import {MINUTE} from '../../domain/time';
import {deliverPush} from '../../functions/src/push/deliverPush';
import {db, toDocument} from '../support/admin';
import {backend, call, refusalOf, setFaults} from '../support/backend';
import {addNews, edit, empty} from '../support/content';
import {makeStaff} from '../support/people';
import {
  addDevices,
  sendPush,
  settledPush,
  takeMessages,
} from '../support/pushes';

let staff;
let input;
beforeAll(async () => {
  staff = await makeStaff();
});
beforeEach(async () => {
  await empty('pushDevices');
  input = {
    pushId: randomUUID(),
    kind: 'news',
    itemId: (await addNews()).id,
    title: 'Sale',
    body: 'Today',
  };
});
afterEach(() => setFaults({}));

test('1,001 devices are all reached, over three pages', async () => {
  await addDevices(Array.from({length: 1001}, () => ({platform: 'android'})));

  expect((await sendPush(staff, input)).counts.sent).toBe(1001);
});

test('a whole page of dead tokens does not stop the next page', async () => {
  const dead = Array.from({length: 500}, (_, index) => ({
    userId: 'a',
    token: `dead-${index}`,
  }));
  await addDevices([...dead, {userId: 'b'}]);

  expect((await sendPush(staff, input)).counts).toMatchObject({
    dead: 500,
    sent: 1,
  });
});

describe('with one device', () => {
  let token;
  beforeEach(async () => {
    [token] = await addDevices([{}]);
  });

  test('a double click sends once', async () => {
    await Promise.all([sendPush(staff, input), sendPush(staff, input)]);

    expect(await takeMessages(token)).toHaveLength(1);
  });

  test('new text under the id of a sent push is refused', async () => {
    await sendPush(staff, input);

    expect(
      await refusalOf(sendPush(staff, {...input, title: 'Corrected'})),
    ).toBe('pushAlreadySent');
  });

  test('repeating a finished push sends nothing more', async () => {
    await sendPush(staff, input);
    await sendPush(staff, input);

    expect(await takeMessages(token)).toHaveLength(1);
  });

  test.each(['down', 'hanging', 'nonsense', 'replyLost'])(
    'the gateway fault "%s" stops the push with nothing counted',
    async fault => {
      await setFaults({pushGateway: fault});

      expect(await sendPush(staff, input)).toMatchObject({
        status: 'stopped',
        stopReason: 'gatewayUnavailable',
        counts: {sent: 0},
      });
    },
  );

  test('a stopped push goes on when it is sent again', async () => {
    await setFaults({pushGateway: 'down'});
    await sendPush(staff, input);
    await setFaults({});

    await sendPush(staff, input);

    expect(await takeMessages(token)).toHaveLength(1);
  });
});

describe('a push whose sender has finished one of two devices', () => {
  let finished;
  let waiting;
  let path;
  beforeEach(async () => {
    [finished, waiting] = await addDevices([{userId: 'a'}, {userId: 'b'}]);
    const {pushId, ...message} = input;
    path = `pushes/${pushId}`;
    await db.doc(path).set(
      toDocument({
        ...message,
        status: 'sending',
        counts: {sent: 1, skipped: 0, dead: 0, failed: 0},
        cursor: `a_${finished}`,
        updatedAt: Date.now(),
      }),
    );
  });
  const crash = () => edit(path, {updatedAt: Date.now() - 3 * MINUTE});

  test('goes on after a crash, with only the device that was waiting', async () => {
    await crash();

    await sendPush(staff, input);

    expect(await takeMessages(finished)).toHaveLength(0);
    expect(await takeMessages(waiting)).toHaveLength(1);
  });

  test('keeps its counts through a crash', async () => {
    await crash();

    expect((await sendPush(staff, input)).counts.sent).toBe(2);
  });

  test('is not taken from a sender that is alive', async () => {
    const before = (await db.doc(path).get()).data();

    await call('sendPush', input, staff);

    expect((await db.doc(path).get()).data()).toEqual(before);
  });

  test('goes on by itself when Google repeats the event, which the emulator never does', async () => {
    Object.assign(process.env, {
      PUSH_GATEWAY_URL: backend.standIns,
      PUSH_GATEWAY_TOKEN: STAND_IN_SECRET,
    });
    const asQueued = {ref: db.doc(path), get: () => 'queued'};
    await crash();

    await deliverPush.run({data: {after: asQueued}});

    expect(await takeMessages(waiting)).toHaveLength(1);
  });

  test('stops at the next page when its item is withdrawn', async () => {
    await edit(`news/${input.itemId}`, {withdrawn: true});

    await edit(path, {status: 'queued'});

    expect(await settledPush(input.pushId)).toMatchObject({
      stopReason: 'itemNotLive',
      counts: {sent: 1},
    });
  });
});

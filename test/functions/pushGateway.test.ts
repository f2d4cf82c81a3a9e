import {once} from 'node:events';
import express from 'express';
import {sendThroughGateway} from '../../functions/src/push/gateway';

// Replies that gorush can give and the stand-in never does.

const PUSH = {
  id: 'push-1',
  kind: 'news',
  itemId: 'sale',
  title: 'Sale',
  body: 'Today',
  unlockKey: null,
};
const PHONES = [
  {token: 'apple', platform: 'ios'},
  {token: 'google', platform: 'android'},
];

let server;
let received;
let reply;
beforeAll(async () => {
  server = express()
    .post('/api/push', express.json(), (request, response) => {
      received = request.body.notifications;
      response.json({success: 'ok', counts: 2, logs: [], ...reply});
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  Object.assign(process.env, {
    PUSH_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
    PUSH_GATEWAY_TOKEN: 'any',
  });
});
afterAll(() => once(server.close(), 'close'));

function sendWithReply(changes) {
  reply = changes;
  return sendThroughGateway(PUSH, PHONES);
}

test('only iOS gets a topic, since gorush broadcasts an Android one', async () => {
  await sendWithReply({});

  expect(received.map(({topic}) => topic)).toEqual([
    'jp.nazuna.app',
    undefined,
  ]);
});

test("each notification carries the push's id, so that a second copy replaces the first", async () => {
  await sendWithReply({});

  expect(received).toMatchObject([
    {collapse_id: 'push-1'},
    {android: {notification: {tag: 'push-1'}}},
  ]);
});

test('a token that failed on each of two tries counts once', async () => {
  const failure = {token: 'apple', error: 'ServiceUnavailable'};

  expect((await sendWithReply({logs: [failure, failure]})).refusedCount).toBe(
    1,
  );
});

test.each([
  ['has one platform turned off', {counts: 1}],
  [
    'could not reach Google',
    {logs: [{token: '', error: 'fcm service send message error'}]},
  ],
  [
    'has a full queue',
    {logs: [{token: 'apple', error: 'max capacity reached'}]},
  ],
])('a page is unfinished when the gateway %s', async (_name, changes) => {
  await expect(sendWithReply(changes)).rejects.toThrow('did not send');
});

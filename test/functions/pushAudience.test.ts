import {HOUR} from '../../domain/time';
import {db} from '../support/admin';
import {call, refusalOf} from '../support/backend';
import {addCoupon, addNews, empty, setMyStores} from '../support/content';
import {makeMember, makeStaff} from '../support/people';
import {addDevices, sendPush, takeMessages} from '../support/pushes';

let staff;
beforeAll(async () => {
  staff = await makeStaff();
});
beforeEach(() => empty('pushDevices'));

const ADD = {coupon: addCoupon, news: addNews};

async function pushNew(kind, changes = {}) {
  const {id} = await ADD[kind](changes);
  return sendPush(staff, {kind, itemId: id});
}

async function messageCounts(tokens) {
  const inboxes = await Promise.all(tokens.map(takeMessages));
  return inboxes.map(messages => messages.length);
}

const storedTokens = async () =>
  (await db.collection('pushDevices').get()).docs.map(device =>
    device.get('token'),
  );

test.each(['ios', 'android'])(
  'a push reaches an %s phone with its text and target',
  async platform => {
    const [token] = await addDevices([{platform}]);
    await addNews({id: 'sale'});

    await sendPush(staff, {
      kind: 'news',
      itemId: 'sale',
      title: 'セール',
      body: 'Today',
    });

    expect(await takeMessages(token)).toEqual([
      {title: 'セール', body: 'Today', data: {kind: 'news', itemId: 'sale'}},
    ]);
  },
);

test.each([
  ['coupon', [0, 1]],
  ['news', [1, 0]],
])('a %s push skips the phone that has turned it off', async (kind, counts) => {
  const tokens = await addDevices([{prefsCoupon: false}, {prefsNews: false}]);

  await pushNew(kind);

  expect(await messageCounts(tokens)).toEqual(counts);
});

test('a push for targeted news reaches only members who match', async () => {
  const inOsaka = await makeMember({prefecture: '大阪府'});
  const inTokyo = await makeMember({prefecture: '東京都'});
  const tokens = await addDevices([
    {userId: inOsaka.uid},
    {userId: inTokyo.uid},
    {userId: 'unregistered'},
  ]);

  await pushNew('news', {targetPrefectures: ['大阪府']});

  expect(await messageCounts(tokens)).toEqual([1, 0, 0]);
});

test('a push for a myStore coupon reaches only members with that store', async () => {
  await setMyStores('local', ['ebisu', 'shibuya']);
  await setMyStores('distant', ['umeda']);
  const tokens = await addDevices([
    {userId: 'local'},
    {userId: 'distant'},
    {userId: 'storeless'},
  ]);

  await pushNew('coupon', {limitedFor: 'myStore', storeIds: ['shibuya']});

  expect(await messageCounts(tokens)).toEqual([1, 0, 0]);
});

describe('with good, dead, refused and unwilling devices', () => {
  beforeEach(() =>
    addDevices([
      {token: 'bad-1'},
      {token: 'dead-1', platform: 'ios'},
      {token: 'dead-2', platform: 'android'},
      {token: 'good'},
      {token: 'unwilling', prefsNews: false},
    ]),
  );

  test('each is counted once', async () => {
    expect(await pushNew('news')).toMatchObject({
      status: 'done',
      deviceCount: 5,
      counts: {sent: 1, skipped: 1, dead: 2, failed: 1},
    });
  });

  test('only the dead ones are dropped', async () => {
    await pushNew('news');

    expect(await storedTokens()).toEqual(['bad-1', 'good', 'unwilling']);
  });
});

test('a push to no devices is done at once', async () => {
  expect((await pushNew('news', {targetGender: 'male'})).status).toBe('done');
});

test.each([
  ['scheduled', 'news', {publishedAt: Date.now() + HOUR}],
  ['withdrawn', 'news', {withdrawn: true}],
  ['scheduled', 'coupon', {startsAt: Date.now() + HOUR}],
  ['ended', 'coupon', {endsAt: Date.now() - HOUR}],
])('a push is refused for %s %s', async (_name, kind, changes) => {
  expect(await refusalOf(pushNew(kind, changes))).toBe('notFound');
});

test.each([
  ['guest', 'signInRequired', () => null],
  ['member', 'notStaff', () => makeMember()],
])('a %s who sends a push is refused as %s', async (_name, refusal, person) => {
  const {id} = await addNews();

  expect(
    await refusalOf(sendPush(await person(), {kind: 'news', itemId: id})),
  ).toBe(refusal);
});

describe('releasing a token', () => {
  beforeEach(() =>
    addDevices([
      {userId: 'first', token: 'shared'},
      {userId: 'second', token: 'shared'},
      {userId: 'second', token: 'tablet'},
    ]),
  );

  test('needs no sign-in, and removes that phone from every account', async () => {
    await call('releasePushToken', {token: 'shared'});

    expect(await storedTokens()).toEqual(['tablet']);
  });

  test('succeeds for each of several racing calls', async () => {
    const release = () => call('releasePushToken', {token: 'shared'});

    expect(await Promise.all([release(), release()])).toEqual([
      {released: true},
      {released: true},
    ]);
  });
});

import {db, documentsOf} from '../support/admin';
import {call, refusalOf} from '../support/backend';
import {
  addStore,
  day,
  empty,
  metresNorthOf,
  mileDeltas,
  SHIBUYA,
} from '../support/content';
import {makeMember} from '../support/people';

const STORE_IDS = ['a', 'b', 'c', 'd', 'e'];

let member;
beforeAll(async () => {
  member = await makeMember();
  for (const id of STORE_IDS) {
    await addStore({id});
  }
  await addStore({id: 'closed', active: false});
});
beforeEach(() => empty('checkIns', 'mileEntries', 'mileBalances'));

const checkIn = (storeId, {metres = 60, accuracy = 20} = {}) =>
  call(
    'checkIn',
    {storeId, ...metresNorthOf(SHIBUYA, metres), accuracy},
    member,
  );

test('a check-in from 60 m pays 2 miles', async () => {
  expect(await checkIn('a')).toMatchObject({
    date: day(0),
    miles: {balance: 2, entries: [{source: 'checkin', delta: 2}]},
  });
});

test('a check-in records where the member stood', async () => {
  await checkIn('a');

  expect(await documentsOf('checkIns', member.uid)).toMatchObject([
    {storeId: 'a', date: day(0), ...metresNorthOf(SHIBUYA, 60)},
  ]);
});

test('a second check-in at the same store is refused', async () => {
  await checkIn('a');

  expect(await refusalOf(checkIn('a'))).toBe('alreadyCheckedIn');
});

test.each([
  [{metres: 99}, null],
  [{metres: 100}, null],
  [{metres: 101}, 'tooFar'],
  [{accuracy: 50}, null],
  [{accuracy: 51}, 'weakSignal'],
  [{accuracy: -1}, 'invalidInput'],
])('a fix with %j has the refusal %s', async (fix, refusal) => {
  expect(await refusalOf(checkIn('a', fix))).toBe(refusal);
});

test('a try with a weak signal does not use up the check-in', async () => {
  await refusalOf(checkIn('a', {accuracy: 142}));

  expect((await checkIn('a')).miles.balance).toBe(2);
});

test.each([
  ['closed', 'storeClosed'],
  ['unknown', 'notFound'],
])('a store that is %s is refused as %s', async (storeId, refusal) => {
  expect(await refusalOf(checkIn(storeId))).toBe(refusal);
});

test('the fourth store of a day is refused', async () => {
  await checkIn('a');
  await checkIn('b');
  await checkIn('c');

  expect(await refusalOf(checkIn('d'))).toBe('checkInLimit');
});

test("yesterday's check-ins do not count today", async () => {
  for (const storeId of ['a', 'b', 'c']) {
    await db
      .doc(`checkIns/${member.uid}_${day(-1)}_${storeId}`)
      .set({userId: member.uid, date: day(-1), storeId});
  }

  expect(await refusalOf(checkIn('a'))).toBeNull();
});

test('racing check-ins at one store pay once', async () => {
  await Promise.all(STORE_IDS.map(() => refusalOf(checkIn('a'))));

  expect(await mileDeltas(member.uid)).toEqual([2]);
});

test('racing check-ins at five stores pay three', async () => {
  await Promise.all(STORE_IDS.map(storeId => refusalOf(checkIn(storeId))));

  expect(await mileDeltas(member.uid)).toEqual([2, 2, 2]);
});

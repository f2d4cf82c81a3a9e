import {call, refusalOf} from '../support/backend';
import {day, empty, mileDeltas} from '../support/content';
import {makeMember} from '../support/people';

let member;
beforeAll(async () => {
  member = await makeMember();
});
beforeEach(() => empty('stepDays', 'mileEntries', 'mileBalances'));

const report = (...days) => call('awardStepMiles', {days}, member);
const yesterday = steps => ({date: day(-1), steps});

test('12,500 steps yesterday pay 5 miles for that day', async () => {
  expect(await report(yesterday(12500))).toMatchObject({
    stepDays: [{date: day(-1), steps: 12500, milesAwarded: 5}],
    miles: {
      balance: 5,
      entries: [{source: 'steps', delta: 5, refDate: day(-1)}],
    },
  });
});

test('the same report again pays nothing, as after a lost reply', async () => {
  await report(yesterday(12500));

  expect((await report(yesterday(12500))).miles).toEqual({
    balance: 5,
    entries: [],
  });
});

test('a day reported as 3,900 and later as 12,500 pays 1 and then 4', async () => {
  await report(yesterday(3900));
  await report(yesterday(12500));

  expect(await mileDeltas(member.uid)).toEqual([1, 4]);
});

test('a lower count later takes nothing back', async () => {
  await report(yesterday(8000));

  expect(await report(yesterday(100))).toMatchObject({
    stepDays: [{steps: 8000}],
    miles: {balance: 4},
  });
});

test('a day under 2,000 steps is recorded without an entry', async () => {
  expect(await report(yesterday(1999))).toMatchObject({
    stepDays: [{steps: 1999}],
    miles: {entries: []},
  });
});

test('a day named twice in one report is paid for its higher count', async () => {
  await report(yesterday(6000), yesterday(4000));

  expect(await mileDeltas(member.uid)).toEqual([3]);
});

test.each([
  [-8, 0],
  [-7, 2],
  [0, 0],
  [1, 0],
])('4,000 steps on the day %i from today pay %i', async (offset, balance) => {
  const {miles} = await report({date: day(offset), steps: 4000});

  expect(miles.balance).toBe(balance);
});

test.each([-1, 2000.5, '4000', null])(
  'a count of %j is refused',
  async steps => {
    expect(await refusalOf(report(yesterday(steps)))).toBe('invalidInput');
  },
);

test.each([
  [0, null],
  [31, null],
  [32, 'invalidInput'],
])('a report of %i days has the refusal %s', async (length, refusal) => {
  const days = Array.from({length}, (_, index) => ({
    date: day(-index),
    steps: 0,
  }));

  expect(await refusalOf(report(...days))).toBe(refusal);
});

test('racing reports pay each day once', async () => {
  const days = [yesterday(4000), {date: day(-2), steps: 12500}];

  await Promise.all(Array.from({length: 5}, () => report(...days)));

  expect(await mileDeltas(member.uid)).toEqual([2, 5]);
});

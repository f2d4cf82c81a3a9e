import fc from 'fast-check';
import {
  milesForSteps,
  settleStepDay,
  stepsToNextMile,
  stepWindow,
} from '../../domain/steps';

const date = '2027-01-06';

test.each([
  [0, 0],
  [1999, 0],
  [2000, 1],
  [2001, 1],
  [9999, 4],
  [10000, 5],
  [12000, 5],
])('%i steps earn %i miles', (steps, miles) => {
  expect(milesForSteps(steps)).toBe(miles);
});

test.each([
  [0, 2000],
  [1999, 1],
  [2000, 2000],
  [9999, 1],
])('at %i steps the next mile is %i away', (steps, remaining) => {
  expect(stepsToNextMile(steps)).toBe(remaining);
});

test('there is no next mile at the daily cap', () => {
  expect(stepsToNextMile(10000)).toBeNull();
});

test('the window is the seven days that end yesterday', () => {
  expect(stepWindow('2027-01-04')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('a day reported as 3,900 and later as 12,500 pays 1 and then 4', () => {
  const first = settleStepDay({date, steps: 3900}, undefined);
  const second = settleStepDay({date, steps: 12500}, first.day);

  expect([first.milesDue, second.milesDue]).toEqual([1, 4]);
});

test('a lower count takes nothing back', () => {
  const earlier = {date, steps: 8000, milesAwarded: 4};

  expect(settleStepDay({date, steps: 100}, earlier)).toEqual({
    day: earlier,
    milesDue: 0,
  });
});

test('reports in any order pay each day what its highest count earns', () => {
  const dates = stepWindow('2027-01-07');
  const anyReport = fc.record({
    date: fc.constantFrom(...dates),
    steps: fc.nat(15000),
  });

  fc.assert(
    fc.property(fc.array(anyReport, {maxLength: 40, size: 'max'}), reports => {
      const days = {};
      const paid = Object.fromEntries(dates.map(each => [each, 0]));
      for (const report of reports) {
        const {day, milesDue} = settleStepDay(report, days[report.date]);
        days[report.date] = day;
        paid[report.date] += milesDue;
      }

      for (const each of dates) {
        const counts = reports
          .filter(report => report.date === each)
          .map(report => report.steps);
        expect(paid[each]).toBe(milesForSteps(Math.max(0, ...counts)));
      }
    }),
    {seed: 20270107, numRuns: 500},
  );
});

import {
  addDays,
  ageOn,
  isRealDate,
  japanClock,
  japanDate,
  startOfDay,
} from '../../domain/time';

describe('the day in Japan', () => {
  test.each([
    ['2027-01-06T14:59:59.999Z', '2027-01-06'],
    ['2027-01-06T15:00:00.000Z', '2027-01-07'],
    ['2026-12-31T15:30:00.000Z', '2027-01-01'],
  ])('%s falls on %s', (utc, date) => {
    expect(japanDate(Date.parse(utc))).toBe(date);
  });

  test('starts at 15:00 UTC on the day before', () => {
    expect(startOfDay('2027-01-07')).toBe(Date.parse('2027-01-06T15:00:00Z'));
  });

  test('is nine hours ahead on the clock', () => {
    expect(japanClock(Date.parse('2027-07-01T03:05:00Z'))).toBe(
      '2027-07-01T12:05',
    );
  });
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-02-28', 1, '2027-03-01'],
])('%s plus %i days is %s', (date, days, later) => {
  expect(addDays(date, days)).toBe(later);
});

test('a leap day is a real date in a leap year', () => {
  expect(isRealDate('2024-02-29')).toBe(true);
});

test.each(['2023-02-29', '2027-04-31', '2027-13-01', '2027-1-7', 'today', ''])(
  '"%s" is not a real date',
  text => {
    expect(isRealDate(text)).toBe(false);
  },
);

test.each([
  ['2007-01-07', '2027-01-06', 19],
  ['2007-01-07', '2027-01-07', 20],
  ['2007-01-07', '2027-01-08', 20],
  ['2004-02-29', '2027-02-28', 22],
  ['2004-02-29', '2027-03-01', 23],
])('someone born on %s is, on %s, %i years old', (birthDate, today, age) => {
  expect(ageOn(today, birthDate)).toBe(age);
});

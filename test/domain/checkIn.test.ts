import {checkInRefusal, isFresh} from '../../domain/checkIn';
import {metresBetween} from '../../domain/distance';
import {MINUTE} from '../../domain/time';

const refusalOf = changes =>
  checkInRefusal({
    storeId: 'here',
    metres: 60,
    accuracy: 20,
    checkedInStoreIds: [],
    ...changes,
  });

test.each([
  {metres: 99.9},
  {metres: 100},
  {accuracy: 49.9},
  {accuracy: 50},
  {checkedInStoreIds: ['a', 'b']},
])('a check-in with %j is allowed', changes => {
  expect(refusalOf(changes)).toBeNull();
});

test.each([
  [{metres: 100.1}, 'tooFar'],
  [{accuracy: 50.1}, 'weakSignal'],
  [{checkedInStoreIds: ['here']}, 'alreadyCheckedIn'],
  [{checkedInStoreIds: ['a', 'b', 'c']}, 'checkInLimit'],
])('a check-in with %j is refused as %s', (changes, refusal) => {
  expect(refusalOf(changes)).toBe(refusal);
});

test('a weak signal is named before the distance that it puts in doubt', () => {
  expect(refusalOf({metres: 130, accuracy: 142})).toBe('weakSignal');
});

test('a repeat is named as a repeat, also after three check-ins', () => {
  expect(refusalOf({checkedInStoreIds: ['a', 'here', 'c']})).toBe(
    'alreadyCheckedIn',
  );
});

describe('a fix', () => {
  const fix = {lat: 35, lng: 139, accuracy: 10, takenAt: 0};

  test('is fresh for a minute', () => {
    expect(isFresh(fix, MINUTE)).toBe(true);
  });

  test.each([MINUTE + 1, 10 * MINUTE])('is stale after %i ms', age => {
    expect(isFresh(fix, age)).toBe(false);
  });
});

describe('the distance', () => {
  const shibuya = {lat: 35.6595, lng: 139.7005};

  test('from a place to itself is under a quarter of a metre', () => {
    expect(metresBetween(shibuya, shibuya)).toBeLessThan(0.25);
  });

  test('of a thousandth of a degree north is 111 m', () => {
    expect(metresBetween(shibuya, {...shibuya, lat: 35.6605})).toBeCloseTo(
      111,
      0,
    );
  });
});

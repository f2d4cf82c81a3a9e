import {prizeForRoll} from '../../domain/scratch';

test.each([
  [0, 0],
  [49, 0],
  [50, 1],
  [84, 1],
  [85, 3],
  [97, 3],
  [98, 10],
  [99, 10],
])('a roll of %i wins %i miles', (roll, prize) => {
  expect(prizeForRoll(roll)).toBe(prize);
});

test('a roll of 100 is past the table', () => {
  expect(() => prizeForRoll(100)).toThrow(RangeError);
});

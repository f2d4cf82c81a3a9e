export const SCRATCH_ODDS = [
  {prize: 0, percent: 50},
  {prize: 1, percent: 35},
  {prize: 3, percent: 13},
  {prize: 10, percent: 2},
] as const;

/** `roll` is a whole number from 0 to 99. */
export function prizeForRoll(roll: number): number {
  let ceiling = 0;
  for (const {prize, percent} of SCRATCH_ODDS) {
    ceiling += percent;
    if (roll < ceiling) {
      return prize;
    }
  }
  throw new RangeError(`A scratch roll must be under 100, not ${roll}`);
}

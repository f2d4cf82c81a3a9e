/** Milliseconds since 1970. Firestore holds these as timestamps. */
export type Instant = number;

/** A calendar day in Japan, as `YYYY-MM-DD`. */
export type JapanDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Japan has no daylight saving, so a fixed offset needs no time zone data.
const JAPAN_OFFSET = 9 * HOUR;

/** What a clock in Japan shows, as `YYYY-MM-DDTHH:mm`. */
export function japanClock(at: Instant): string {
  return new Date(at + JAPAN_OFFSET).toISOString().slice(0, 16);
}

export function japanDate(at: Instant): JapanDate {
  return japanClock(at).slice(0, 10);
}

export function startOfDay(date: JapanDate): Instant {
  return Date.parse(`${date}T00:00:00+09:00`);
}

export function addDays(date: JapanDate, days: number): JapanDate {
  return japanDate(startOfDay(date) + days * DAY);
}

export function isRealDate(text: string): boolean {
  const start = startOfDay(text);
  return !Number.isNaN(start) && japanDate(start) === text;
}

export function ageOn(today: JapanDate, birthDate: JapanDate): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return hadBirthday ? years : years - 1;
}

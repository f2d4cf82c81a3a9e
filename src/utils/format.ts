import {
  ENGLISH_PREFECTURE_NAMES,
  type Prefecture,
} from '../../domain/prefectures';
import {
  japanClock,
  japanDate,
  type Instant,
  type JapanDate,
} from '../../domain/time';
import type {Language} from '../locales';

const thousands = new Intl.NumberFormat('en-US');

export function figure(value: number): string {
  return thousands.format(value);
}

export function signedFigure(value: number): string {
  return `${value < 0 ? '−' : '+'}${figure(Math.abs(value))}`;
}

export function yen(value: number): string {
  return `¥${figure(value)}`;
}

export function distance(metres: number): string {
  if (metres <= 999) {
    // Rounded up, so that a store just out of range never reads as "100 m".
    return `${Math.ceil(metres)} m`;
  }
  const km = metres / 1000;
  return `${km < 100 ? km.toFixed(1) : figure(Math.round(km))} km`;
}

export function groupsOfFour(digits: string): string {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

export function timeOfDay(at: Instant): string {
  return japanClock(at).slice(11);
}

export interface DateFormats {
  day(date: JapanDate): string;
  shortDay(date: JapanDate): string;
  weekday(date: JapanDate): string;
  moment(at: Instant): string;
}

function dateFormats(locale: string): DateFormats {
  // A bare date parses as UTC, so UTC prints the same day in every zone.
  const formatter = (
    options: Intl.DateTimeFormatOptions,
  ): ((date: JapanDate) => string) => {
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: 'UTC',
    });
    return date => format.format(new Date(date));
  };
  const day = formatter({year: 'numeric', month: 'short', day: 'numeric'});
  return {
    day,
    shortDay: formatter({month: 'short', day: 'numeric'}),
    weekday: formatter({weekday: 'short'}),
    moment: at => `${day(japanDate(at))} ${timeOfDay(at)}`,
  };
}

export const DATE_FORMATS: Record<Language, DateFormats> = {
  en: dateFormats('en-GB'),
  ja: dateFormats('ja-JP'),
};

export function prefectureName(
  prefecture: Prefecture,
  language: Language,
): string {
  return language === 'ja' ? prefecture : ENGLISH_PREFECTURE_NAMES[prefecture];
}

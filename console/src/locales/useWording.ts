import {useLocaleState} from 'react-admin';
import {
  ENGLISH_PREFECTURE_NAMES,
  PREFECTURES,
  type Prefecture,
} from '../../../domain/prefectures';
import {BRAND_NAMES, BRANDS, type Brand} from '../../../domain/stores';
import {
  japanClock,
  startOfDay,
  type Instant,
  type JapanDate,
} from '../../../domain/time';

interface Wording {
  brand(brand: Brand): string;
  prefecture(prefecture: Prefecture): string;
  day(date: JapanDate): string;
  time(at: Instant): string;
  brandChoices: {id: Brand; name: string}[];
  prefectureChoices: {id: Prefecture; name: string}[];
}

function wordingIn(language: 'en' | 'ja'): Wording {
  const days = new Intl.DateTimeFormat(language === 'ja' ? 'ja-JP' : 'en-GB', {
    timeZone: 'Asia/Tokyo',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    weekday: 'short',
  });
  const brand = (id: Brand): string => BRAND_NAMES[id][language];
  const prefecture = (id: Prefecture): string =>
    language === 'ja' ? id : ENGLISH_PREFECTURE_NAMES[id];
  return {
    brand,
    prefecture,
    day: date => days.format(startOfDay(date)),
    time: at => `${days.format(at)} ${japanClock(at).slice(11)}`,
    brandChoices: BRANDS.map(id => ({id, name: brand(id)})),
    prefectureChoices: PREFECTURES.map(id => ({id, name: prefecture(id)})),
  };
}

const WORDINGS = {en: wordingIn('en'), ja: wordingIn('ja')};

/** Names and Japan times, in the chosen language. */
export function useWording(): Wording {
  const [locale] = useLocaleState();
  return locale === 'ja' ? WORDINGS.ja : WORDINGS.en;
}

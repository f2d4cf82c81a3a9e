import {createInstance, type i18n} from 'i18next';
import {en} from './en';
import {ja} from './ja';

export type Language = 'en' | 'ja';
export type Problem = keyof typeof en.problem;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** The first of the phone's languages that the app speaks. */
export function bestLanguage(phoneLanguages: (string | null)[]): Language {
  return phoneLanguages.find(code => code === 'ja' || code === 'en') ?? 'en';
}

export function translator(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {en: {translation: en}, ja: {translation: ja}},
    // Native text is never markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}

import {useLocales} from 'expo-localization';
import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {useAppSelector} from '../hooks/useRedux';
import {bestLanguage, translator, type Language} from '../locales';
import {DATE_FORMATS, type DateFormats} from '../utils/format';

export function LanguageProvider({children}: PropsWithChildren): ReactNode {
  const choice = useAppSelector(state => state.preferences.language);
  const phoneLanguages = useLocales().map(locale => locale.languageCode);
  const language = choice === 'system' ? bestLanguage(phoneLanguages) : choice;
  const i18n = useMemo(() => translator(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useDateFormats(): DateFormats {
  return DATE_FORMATS[useLanguage()];
}

import polyglotI18nProvider from 'ra-i18n-polyglot';
import frameworkEn from 'ra-language-english';
import {mergeTranslations, resolveBrowserLocale} from 'react-admin';
import * as generalEn from './en/general';
import * as problemsEn from './en/problems';
import * as resourcesEn from './en/resources';
import * as storeImportEn from './en/storeImport';
import * as frameworkJa from './ja/framework';
import * as generalJa from './ja/general';
import * as problemsJa from './ja/problems';
import * as resourcesJa from './ja/resources';
import * as storeImportJa from './ja/storeImport';

// Each export of these files is the first part of a message key.
const en = mergeTranslations(
  frameworkEn,
  generalEn,
  problemsEn,
  resourcesEn,
  storeImportEn,
);
const ja = mergeTranslations(
  frameworkEn,
  frameworkJa,
  generalJa,
  problemsJa,
  resourcesJa,
  storeImportJa,
);

export const i18nProvider = polyglotI18nProvider(
  locale => (locale === 'ja' ? ja : en),
  resolveBrowserLocale() === 'ja' ? 'ja' : 'en',
);

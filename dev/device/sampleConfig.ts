import {version} from '../../package.json';
import type {AppConfig} from '../../src/device';

export const SAMPLE_CONFIG: AppConfig = {
  version,
  medicationAppUrl: 'medication-example://open',
  medicationStoreUrl: 'https://store.example/medication',
  termsUrl: 'https://nazuna.example/terms',
  privacyUrl: 'https://nazuna.example/privacy',
};

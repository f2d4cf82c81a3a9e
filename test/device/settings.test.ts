import {parseSettings} from '../../src/device/settings';

const settings = {
  FIREBASE_PROJECT_ID: 'nazuna',
  FIREBASE_API_KEY: 'key',
  MEDICATION_APP_URL: 'medication://',
  MEDICATION_APP_STORE_URL: 'https://apps.apple.com/jp/app/id1',
  MEDICATION_PLAY_STORE_URL: 'market://details?id=jp.example',
  TERMS_URL: 'https://example.jp/terms',
  PRIVACY_URL: 'https://example.jp/privacy',
};

test('a full set of settings is accepted', () => {
  expect(parseSettings(settings)).toEqual(settings);
});

test('one error names every missing, blank or malformed setting', () => {
  expect(() =>
    parseSettings({
      ...settings,
      FIREBASE_API_KEY: undefined,
      TERMS_URL: ' ',
      PRIVACY_URL: 'example.jp/privacy',
    }),
  ).toThrow('settings: FIREBASE_API_KEY, TERMS_URL, PRIVACY_URL.');
});

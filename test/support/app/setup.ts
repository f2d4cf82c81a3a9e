import './nativeModules';
import {configure} from '@testing-library/react-native';
import {useLocales} from 'expo-localization';
import {clearBackend} from '../backend';
import {closeApp} from './launch';
import {network} from './network';

configure({asyncUtilTimeout: 20_000});

beforeEach(async () => {
  // Real replies arrive when they will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.mocked(useLocales).mockReturnValue([{languageCode: 'en'}]);
  network.reset();
  await clearBackend();
});

afterEach(async () => {
  await closeApp();
  jest.spyOn(Date, 'now').mockRestore();
});

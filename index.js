import {
  FIREBASE_API_KEY,
  FIREBASE_PROJECT_ID,
  MEDICATION_APP_STORE_URL,
  MEDICATION_APP_URL,
  MEDICATION_PLAY_STORE_URL,
  PRIVACY_URL,
  TERMS_URL,
} from '@env';
import {registerRootComponent} from 'expo';
import {nativeApplicationVersion} from 'expo-application';
import {Platform} from 'react-native';
import App from './App';
import {createCrashReporter} from './src/device/crashReporter.service';
import {connectFirebase} from './src/device/firebase.service';
import {createPhoneServices} from './src/device/phone.service';
import {createPushService} from './src/device/push.service';
import {parseSettings} from './src/device/settings';

// First, so that a failure below is reported too.
const crashReporter = createCrashReporter();

const settings = parseSettings({
  FIREBASE_PROJECT_ID,
  FIREBASE_API_KEY,
  MEDICATION_APP_URL,
  MEDICATION_APP_STORE_URL,
  MEDICATION_PLAY_STORE_URL,
  TERMS_URL,
  PRIVACY_URL,
});

const phone = createPhoneServices();

/** @type {import('./src/device').Services} */
const services = {
  ...phone,
  crashReporter,
  push: createPushService(),
  firebase: connectFirebase(
    {
      projectId: settings.FIREBASE_PROJECT_ID,
      apiKey: settings.FIREBASE_API_KEY,
    },
    phone.secureStorage,
  ),
  config: {
    version: nativeApplicationVersion ?? '',
    medicationAppUrl: settings.MEDICATION_APP_URL,
    medicationStoreUrl:
      Platform.OS === 'ios'
        ? settings.MEDICATION_APP_STORE_URL
        : settings.MEDICATION_PLAY_STORE_URL,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
  },
};

registerRootComponent(() => <App services={services} />);

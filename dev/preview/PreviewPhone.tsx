import AsyncStorage from '@react-native-async-storage/async-storage';
import {useFonts} from 'expo-font';
import {initializeApp} from 'firebase/app';
import {browserLocalPersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {useState, type ReactNode} from 'react';
import App from '../../App';
import {REGION} from '../../domain/calls';
import type {Services} from '../../src/device';
import {FakePhone} from '../device/FakePhone';
import {SAMPLE_CONFIG} from '../device/sampleConfig';
import {EMULATED_PROJECT, pointAtEmulators} from '../emulators';
import {FakePushService} from '../FakePushService';
import {LOOPBACK} from '../ports';
import {PORTS, STAND_INS_URL} from './addresses';
import {onPhoneSaved, readPhone, savePhone} from './savedPhone';
import {browserViews} from './views';

declare global {
  interface Window {
    /** For the panel around the frame. */
    standIns?: {phone: FakePhone; push: FakePushService};
  }
}

function browserServices(): Services {
  const phone = new FakePhone(readPhone());
  const push = new FakePushService(STAND_INS_URL);
  onPhoneSaved(state => phone.set(state));
  phone.onChanged = savePhone;
  window.standIns = {phone, push};

  const app = initializeApp(EMULATED_PROJECT);
  const firebase = {
    auth: initializeAuth(app, {persistence: browserLocalPersistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
  return {
    ...phone.services,
    config: SAMPLE_CONFIG,
    firebase: pointAtEmulators(firebase, LOOPBACK, PORTS),
    storage: AsyncStorage,
    // Firebase keeps the browser's sign-in itself, and clears it on sign-out.
    secureStorage: {...AsyncStorage, clear: async () => {}},
    push,
    crashReporter: {report: console.error},
    views: browserViews,
  };
}

export function PreviewPhone(): ReactNode {
  const [services] = useState(browserServices);
  // On a phone the icon font is part of the native build.
  const [fontLoaded] = useFonts({
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
  return fontLoaded && <App services={services} />;
}

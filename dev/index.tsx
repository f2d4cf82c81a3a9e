// The entry of a debug build: a real phone's bindings, with the local backend.
import {DEV_HOST} from '@env';
import {registerRootComponent} from 'expo';
import {DevSettings} from 'react-native';
import App from '../App';
import type {Services} from '../src/device';
import {connectFirebase} from '../src/device/firebase.service';
import {createPhoneServices} from '../src/device/phone.service';
import {SAMPLE_CONFIG} from './device/sampleConfig';
import {EMULATED_PROJECT, pointAtEmulators} from './emulators';
import {FakePushService} from './FakePushService';
import {DEV_PORTS, LOOPBACK} from './ports';
import {TEST_PUSHES} from './sampleData/pushes';

const host = DEV_HOST ?? LOOPBACK;
const phone = createPhoneServices();
const push = new FakePushService(`http://${host}:${DEV_PORTS.standIns}`);

for (const message of TEST_PUSHES) {
  DevSettings.addMenuItem(`Push: ${message.title}`, () =>
    push.emitReceive(message),
  );
}

const services: Services = {
  ...phone,
  config: SAMPLE_CONFIG,
  firebase: pointAtEmulators(
    connectFirebase(EMULATED_PROJECT, phone.secureStorage),
    host,
    DEV_PORTS,
  ),
  push,
  crashReporter: {report: error => console.error('Crash report:', error)},
};

registerRootComponent(() => <App services={services} />);

// The entry of a debug build: a real phone's bindings, with the local backend.
import {DEV_HOST} from '@env';
import {registerRootComponent} from 'expo';
import App from '../App';
import type {Services} from '../src/device';
import {connectFirebase} from '../src/device/firebase.service';
import {createPhoneServices} from '../src/device/phone.service';
import {SAMPLE_CONFIG} from './device/sampleConfig';
import {EMULATED_PROJECT, pointAtEmulators} from './emulators';
import {FakePushService} from './FakePushService';
import {DEV_PORTS, LOOPBACK} from './ports';

const host = DEV_HOST ?? LOOPBACK;
const phone = createPhoneServices();

const services: Services = {
  ...phone,
  config: SAMPLE_CONFIG,
  firebase: pointAtEmulators(
    connectFirebase(EMULATED_PROJECT, phone.secureStorage),
    host,
    DEV_PORTS,
  ),
  push: new FakePushService(`http://${host}:${DEV_PORTS.standIns}`),
  crashReporter: {report: error => console.error('Crash report:', error)},
};

registerRootComponent(() => <App services={services} />);

import {Platform} from 'react-native';
import Geolocation, {
  AuthorizationStatus,
  PersistMode,
  type Config,
  type CurrentPositionRequest,
} from 'react-native-background-geolocation';
import {MAX_ACCURACY_METRES, type Fix} from '../../domain/checkIn';
import type {LocationService, Permission} from './index';

// The library is built to track people. We never call its `start()`, and turn
// off everything but single fixes while the app is open.
const FOREGROUND_ONLY: Config = {
  geolocation: {
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
  },
  activity: {disableMotionActivityUpdates: true},
  persistence: {
    persistMode: PersistMode.None,
    disableProviderChangeRecord: true,
  },
};

const FIX_TIMEOUT_SECONDS = 10;

const NEW_FIX: CurrentPositionRequest = {
  desiredAccuracy: MAX_ACCURACY_METRES,
  samples: 3,
  // A second try after a weak signal must not get the same fix back.
  maximumAge: 0,
  timeout: FIX_TIMEOUT_SECONDS,
  persist: false,
};

function isGranted(status: number): boolean {
  return (
    status === AuthorizationStatus.WhenInUse ||
    status === AuthorizationStatus.Always
  );
}

async function takeFix(): Promise<Fix> {
  const {coords, timestamp} = await Geolocation.getCurrentPosition(NEW_FIX);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
    // On a time-out the library answers with its last fix, however old.
    takenAt: new Date(timestamp).getTime(),
  };
}

export function createLocationService(): LocationService {
  let configured: Promise<unknown> | undefined;
  let askedSinceLaunch = false;

  function ready(): Promise<unknown> {
    configured ??= Geolocation.ready(FOREGROUND_ONLY);
    return configured;
  }

  async function permission(): Promise<Permission> {
    await ready();
    const {status} = await Geolocation.getProviderState();
    if (isGranted(status)) {
      return 'granted';
    }
    // Android tells "never asked" from "refused" only by being asked.
    const asked =
      Platform.OS === 'android'
        ? askedSinceLaunch
        : status !== AuthorizationStatus.NotDetermined;
    return asked ? 'denied' : 'unasked';
  }

  return {
    permission,
    async requestPermission() {
      await ready();
      // A refusal comes as a rejection.
      const status = await Geolocation.requestPermission('location').catch(
        () => AuthorizationStatus.Denied,
      );
      askedSinceLaunch = true;
      return isGranted(status) ? 'granted' : 'denied';
    },
    async currentFix() {
      // The library would show the system's prompt by itself.
      if ((await permission()) !== 'granted') {
        return null;
      }
      return takeFix().catch(() => null);
    },
  };
}

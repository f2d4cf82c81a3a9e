import {Platform} from 'react-native';
import Geolocation, {
  AuthorizationStatus,
  PersistMode,
  type Config,
  type CurrentPositionRequest,
} from 'react-native-background-geolocation';
import {MAX_ACCURACY_METRES, type Fix} from '../../domain/checkIn';
import type {KeyValueStorage, LocationService, Permission} from './index';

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

const LAST_ANSWER_KEY = 'location:lastAnswer';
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

export function createLocationService(
  storage: KeyValueStorage,
): LocationService {
  let configured: Promise<unknown> | undefined;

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
    // Android reports "never asked", a lapsed "only this time" and a refusal alike.
    const refused =
      Platform.OS === 'android'
        ? (await storage.getItem(LAST_ANSWER_KEY)) === 'denied'
        : status !== AuthorizationStatus.NotDetermined;
    return refused ? 'denied' : 'unasked';
  }

  return {
    permission,
    async requestPermission() {
      await ready();
      // A refusal comes as a rejection.
      const status = await Geolocation.requestPermission('location').catch(
        () => AuthorizationStatus.Denied,
      );
      const answer = isGranted(status) ? 'granted' : 'denied';
      await storage.setItem(LAST_ANSWER_KEY, answer);
      return answer;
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

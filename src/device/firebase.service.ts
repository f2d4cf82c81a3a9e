import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {REGION} from '../../domain/calls';
import type {FirebaseConnection, KeyValueStorage} from './index';

// The package's React Native build has this function, but its shared types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

/** Waits for nothing. Connections with different names keep separate sign-ins. */
export function connectFirebase(
  options: FirebaseOptions,
  secureStorage: KeyValueStorage,
  appName?: string,
): FirebaseConnection {
  // Firestore logs a failed request whole, with any address or card number in it.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(secureStorage),
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
}

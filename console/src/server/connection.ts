import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {
  browserLocalPersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import {getFunctions, type Functions} from 'firebase/functions';
import {REGION} from '../../../domain/calls';

export interface Connection {
  auth: Auth;
  functions: Functions;
}

export function connectFirebase(options: FirebaseOptions): Connection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, {persistence: browserLocalPersistence}),
    functions: getFunctions(app, REGION),
  };
}

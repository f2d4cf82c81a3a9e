import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseConnection} from '../src/device';
import {PROJECT_ID, type Ports} from './ports';

export const EMULATED_PROJECT = {projectId: PROJECT_ID, apiKey: 'emulator'};

export function pointAtEmulators(
  connection: FirebaseConnection,
  host: string,
  ports: Pick<Ports, 'auth' | 'firestore' | 'functions'>,
): FirebaseConnection {
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return connection;
}

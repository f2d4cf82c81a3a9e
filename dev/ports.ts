// The phone's dev entries import this file, so it imports nothing of Node's.

export const PROJECT_ID = 'demo-nazuna';
export const LOOPBACK = '127.0.0.1';

/** The ports of `npm run dev`. Tests, benchmarks and screenshots take free ones. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  standIns: 4010,
  smtp: 4025,
  metro: 8081,
  console: 5173,
  // The emulators use these among themselves.
  hub: 4400,
  logging: 4500,
  firestoreWebsocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEV_PORTS;

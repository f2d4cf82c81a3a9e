import {REGION} from '../../domain/calls';
import {LOOPBACK, PROJECT_ID, type Ports} from '../ports';

export interface Addresses {
  projectId: string;
  ports: Ports;
  auth: string;
  firestore: string;
  /** The root of Firestore's REST API. */
  documents: string;
  /** A function is at `${functions}/<name>`. */
  functions: string;
  standIns: string;
}

export function addressesOf(ports: Ports): Addresses {
  const origin = (port: number): string => `http://${LOOPBACK}:${port}`;
  return {
    projectId: PROJECT_ID,
    ports,
    auth: origin(ports.auth),
    firestore: origin(ports.firestore),
    documents: `${origin(ports.firestore)}/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    functions: `${origin(ports.functions)}/${PROJECT_ID}/${REGION}`,
    standIns: origin(ports.standIns),
  };
}

/** The bearer token that the emulators take for the server's own. */
export const EMULATOR_ADMIN = 'owner';

/** Without these, Google's auth library looks for the cloud's metadata server. */
export const NO_CLOUD_METADATA = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: LOOPBACK,
};

/**
 * Points this process's Admin SDK at the emulators. The functions' `db` reads
 * the environment when it is first imported, so call this before that.
 */
export function pointAdminSdkAt(ports: Ports): void {
  Object.assign(process.env, NO_CLOUD_METADATA, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
}

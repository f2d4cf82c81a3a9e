import type {Addresses} from '../../dev/backend/addresses';
import {clientOf, postJson} from '../../dev/backend/client';
import type {Faults} from '../../dev/standIns/faults';

// Destructured, because the app's Babel setup would inline `process.env.NAME`.
const {NAZUNA_BACKEND} = process.env;

/** The backend that globalSetup started for this run. */
export const backend: Addresses & {logFile: string} =
  JSON.parse(NAZUNA_BACKEND);

export const client = clientOf(backend);
export const {call, newestCode, till} = client;

/** The code that a call was refused with, or null if it succeeded. */
export function refusalOf(reply: Promise<unknown>) {
  return reply.then(
    () => null,
    error => error.reason ?? Promise.reject(error),
  );
}

export function charge(cardNumber: string, amount: number) {
  return till({action: 'charge', cardNumber, amount});
}

/** Makes outside systems misbehave, until `setFaults({})` or `clearBackend()`. */
export async function setFaults(faults: Faults) {
  const response = await postJson(`${backend.standIns}/faults`, faults);
  if (!response.ok) {
    throw new Error(await response.text());
  }
}

/** Removes every document and sign-in, and mends the outside systems. */
export async function clearBackend() {
  const project = `emulator/v1/projects/${backend.projectId}`;
  await Promise.all([
    fetch(`${backend.firestore}/${project}/databases/(default)/documents`, {
      method: 'DELETE',
    }),
    fetch(`${backend.auth}/${project}/accounts`, {method: 'DELETE'}),
    setFaults({}),
  ]);
}

import {render, screen, waitFor} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {signInWithCustomToken} from 'firebase/auth';
import App from '../../../App';
import type {PhoneState} from '../../../dev/device/FakePhone';
import {SAMPLE_CONFIG} from '../../../dev/device/sampleConfig';
import {EMULATED_PROJECT, pointAtEmulators} from '../../../dev/emulators';
import {LOOPBACK} from '../../../dev/ports';
import {connectFirebase} from '../../../src/device/firebase.service';
import {documentsOf} from '../admin';
import {backend} from '../backend';
import {tap} from './actions';
import {newHandset, views, type Handset} from './handset';

let running = null;

/** Starts the whole native app from cold, against the emulators. */
export async function launch({id, phone, ...handset}: Handset) {
  await closeApp();
  // A name of its own keeps Firebase from sharing a sign-in between handsets.
  const firebase = pointAtEmulators(
    connectFirebase(EMULATED_PROJECT, handset.secureStorage, id),
    LOOPBACK,
    backend.ports,
  );
  const services = {
    config: SAMPLE_CONFIG,
    firebase,
    views,
    ...phone.services,
    ...handset,
  };
  const {unmount} = render(<App services={services} />);
  running = {unmount, auth: firebase.auth};
}

export async function closeApp() {
  if (running) {
    running.unmount();
    await deleteApp(running.auth.app);
    running = null;
  }
}

export async function skipOnboarding() {
  for (const button of ['Get started', 'Not now', 'Not now', 'Not now']) {
    await tap(button);
  }
}

export async function launchAsGuest(state?: Partial<PhoneState>) {
  const handset = newHandset(state);
  await launch(handset);
  await skipOnboarding();
  return handset;
}

/** Skips the typing of a code, which has tests of its own. */
export async function signInAs(person) {
  await running.auth.authStateReady();
  await signInWithCustomToken(running.auth, person.customToken);
}

/** Leaves the member on Home, with the card saved on the phone. */
export async function launchAs(member, state?: Partial<PhoneState>) {
  const handset = await launchAsGuest(state);
  await signInAs(member);
  await screen.findByText('Mile total');
  await untilSaved(handset, member.card.cardNumber);
  return handset;
}

export function untilSaved({storage}: Handset, text: string) {
  return waitFor(() => expect(storage.text()).toContain(text));
}

export function expectDevices({uid}, devices: object[]) {
  return waitFor(async () =>
    expect(await documentsOf('pushDevices', uid)).toMatchObject(devices),
  );
}

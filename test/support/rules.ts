import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {LOOPBACK} from '../../dev/ports';
import {db} from './admin';
import {backend, clearBackend} from './backend';

export type Role = 'guest' | 'owner' | 'other' | 'staff' | 'deleted';

/**
 * Sets a test file up for the rules that the backend has loaded, and returns a
 * way to Firestore in each role. A role's name is its uid.
 */
export function setUpRoles() {
  let environment;
  const clients = new Map();

  beforeAll(async () => {
    // The SDK would print every denial.
    setLogLevel('silent');
    await clearBackend();
    environment = await initializeTestEnvironment({
      projectId: backend.projectId,
      firestore: {host: LOOPBACK, port: backend.ports.firestore},
    });
    clients.set('guest', environment.unauthenticatedContext().firestore());
    for (const userId of ['owner', 'other', 'staff', 'deleted']) {
      clients.set(userId, environment.authenticatedContext(userId).firestore());
      await db
        .doc(`users/${userId}`)
        .set({userId, deleted: userId === 'deleted'});
    }
    // The deleted user was staff, as after a deletion that stopped half-way.
    for (const userId of ['staff', 'deleted']) {
      await db.doc(`roles/${userId}`).set({userId, staff: true});
    }
  });

  afterAll(() => environment.cleanup());

  return {
    as: (role: Role) => clients.get(role),
    anotherPhoneOf: (role: Role) =>
      environment.authenticatedContext(role).firestore(),
  };
}

/** 'can' or 'cannot'. Any failure but a denial fails the test. */
export function verdictOn(request: Promise<unknown>) {
  return request.then(
    () => 'can',
    error =>
      error.code === 'permission-denied' ? 'cannot' : Promise.reject(error),
  );
}

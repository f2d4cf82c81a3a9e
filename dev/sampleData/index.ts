import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {pointAdminSdkAt, type Addresses} from '../backend/addresses';
import {clientOf} from '../backend/client';
import {TEST_LOGINS} from './logins';
import {seedMember} from './member';
import {publishSamples} from './publish';

export {TEST_LOGINS};

/** Fills a local backend that has just started with the sample chain and the test logins. */
export async function seedSampleData(backend: Addresses): Promise<void> {
  pointAdminSdkAt(backend.ports);
  const app = initializeApp({projectId: backend.projectId}, 'sampleData');
  const db = getFirestore(app);
  const client = clientOf(backend);

  await publishSamples(db, `${backend.standIns}/images`);
  await seedMember(db, client);

  const editor = await client.signIn(TEST_LOGINS.staff);
  await db.doc(`roles/${editor.uid}`).set({userId: editor.uid, staff: true});

  const cardNumber = TEST_LOGINS.plasticCardNumber;
  await client.till({action: 'newCard', cardNumber});
  await client.till({action: 'charge', cardNumber, amount: 1000});

  await deleteApp(app);
}

import {FirebaseAuthError, getAuth} from 'firebase-admin/auth';
import {db} from '../core';

const PAGE_SIZE = 500;

/** Every collection, but for users and cards, whose documents have a `userId`. */
const PERSONAL_COLLECTIONS = [
  'profiles',
  'pushDevices',
  'myStores',
  'roles',
  'pointEntries',
  'userCoupons',
  'tillSales',
  'stepDays',
  'scratchPlays',
  'checkIns',
  'mileEntries',
  'mileBalances',
];

async function eraseFrom(collection: string, uid: string): Promise<void> {
  const page = await db
    .collection(collection)
    .where('userId', '==', uid)
    .select()
    .limit(PAGE_SIZE)
    .get();
  if (page.empty) {
    return;
  }
  const batch = db.batch();
  page.forEach(document => batch.delete(document.ref));
  await batch.commit();
  await eraseFrom(collection, uid);
}

async function removeSignIn(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(
      error instanceof FirebaseAuthError && error.hasCode('user-not-found')
    )) {
      throw error;
    }
  }
}

/** Erases what is left of an account that is marked deleted. Safe to run again. */
export async function eraseAccount(uid: string): Promise<void> {
  // The card goes first, which stops a sync under way from adding point entries.
  await eraseFrom('cards', uid);
  await Promise.all(PERSONAL_COLLECTIONS.map(name => eraseFrom(name, uid)));
  // The sign-in goes last, so that the person can try again after a failure.
  await removeSignIn(uid);
}

import {getAuth, type UserRecord} from 'firebase-admin/auth';
import {db, toDocument} from '../core';
import {eraseAccount} from '../members/erase';

export async function findSignIn(
  email: string,
): Promise<UserRecord | undefined> {
  return (await getAuth().getUsers([{email}])).users[0];
}

async function uidOf(email: string): Promise<string> {
  const found = await findSignIn(email);
  if (found?.emailVerified) {
    return found.uid;
  }
  if (found) {
    // Firebase lets people put any address on their own account, unverified.
    // The address's real owner must not be led into that account.
    await getAuth().updateUser(found.uid, {
      email: `${found.uid}@unverified.invalid`,
    });
  }
  return (await getAuth().createUser({email, emailVerified: true})).uid;
}

/** The uid of an address's account, which is made if there is none. */
export async function openAccount(email: string): Promise<string> {
  const uid = await uidOf(email);
  const user = await db.doc(`users/${uid}`).get();
  if (user.get('deleted')) {
    // A deletion stopped half-way. Finishing it frees the address.
    await eraseAccount(uid);
    return openAccount(email);
  }
  if (!user.exists) {
    await user.ref.create(
      toDocument({
        userId: uid,
        authSubject: uid,
        createdAt: Date.now(),
        deleted: false,
        cardNumber: null,
      }),
    );
  }
  return uid;
}

import * as v from 'valibot';
import {emailSchema} from '../../domain/fields';
import {db} from '../src/core';
import {findSignIn, openAccount} from '../src/signIn/accounts';
import {run} from './run';

function emailIn(typed: string): string {
  const email = v.safeParse(emailSchema, typed);
  if (!email.success) {
    throw new Error(`${typed} is not an e-mail address.`);
  }
  return email.output;
}

run('npm run staff -- grant|remove <e-mail address>', {
  async grant(typed) {
    const email = emailIn(typed);
    const userId = await openAccount(email);
    await db.doc(`roles/${userId}`).set({userId, email, staff: true});
    return `${email} is now staff.`;
  },

  async remove(typed) {
    const email = emailIn(typed);
    // The role records its address too, in case the person has since changed their account's.
    const granted = await db
      .collection('roles')
      .where('email', '==', email)
      .get();
    const signIn = await findSignIn(email);
    const current = signIn ? [await db.doc(`roles/${signIn.uid}`).get()] : [];
    const roles = [...granted.docs, ...current].filter(role => role.exists);
    if (roles.length === 0) {
      throw new Error(`${email} is not staff.`);
    }
    await Promise.all(roles.map(role => role.ref.delete()));
    return `${email} is no longer staff.`;
  },
});

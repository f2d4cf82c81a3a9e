import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {CallableRequest} from 'firebase-functions/https';
import {db} from './firestore';
import {refuse} from './refuse';

export interface Visitor {
  /** Null for a guest. */
  uid: string | null;
  /** Null until the person has registered. */
  cardNumber: string | null;
}

export interface User extends Visitor {
  uid: string;
}

export interface Member extends User {
  cardNumber: string;
}

export interface Staff {
  uid: string;
  /** The sign-in address, which names the editor of a record. */
  email: string;
}

export function signedInUid(request: CallableRequest): string {
  return request.auth?.uid ?? refuse('signInRequired');
}

// An ID token outlives its account by up to an hour, so each call checks the record.
function livingUser(record: DocumentSnapshot): User {
  if (record.get('deleted')) {
    refuse('accountDeleted');
  }
  return {uid: record.id, cardNumber: record.get('cardNumber') ?? null};
}

export async function asUser(request: CallableRequest): Promise<User> {
  return livingUser(await db.doc(`users/${signedInUid(request)}`).get());
}

export async function asVisitor(request: CallableRequest): Promise<Visitor> {
  return request.auth ? asUser(request) : {uid: null, cardNumber: null};
}

export function memberIn(record: DocumentSnapshot): Member {
  const {uid, cardNumber} = livingUser(record);
  return {uid, cardNumber: cardNumber ?? refuse('notRegistered')};
}

export async function asMember(request: CallableRequest): Promise<Member> {
  return memberIn(await db.doc(`users/${signedInUid(request)}`).get());
}

/** The role is read on each call, so that removing it takes effect at once. */
export async function asStaff(request: CallableRequest): Promise<Staff> {
  const uid = signedInUid(request);
  const [user, role] = await db.getAll(
    db.doc(`users/${uid}`),
    db.doc(`roles/${uid}`),
  );
  livingUser(user);
  if (role.get('staff') !== true) {
    refuse<'notStaff'>('notStaff');
  }
  const token = request.auth?.token;
  return {uid, email: (token?.email_verified && token.email) || uid};
}

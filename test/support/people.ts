import {randomUUID} from 'node:crypto';
import {EMULATOR_ADMIN} from '../../dev/backend/addresses';
import {postJson} from '../../dev/backend/client';
import type {Profile} from '../../domain/profile';
import {backend, client} from './backend';

export const PROFILE: Profile = {
  familyName: 'Yamada',
  givenName: 'Hanako',
  postcode: '1500001',
  prefecture: '東京都',
  city: 'Shibuya',
  street: '1-2-3 Jingumae',
  phone: '09012345678',
  birthDate: '1990-04-15',
  gender: 'female',
};

export function newEmail() {
  return `shopper-${randomUUID()}@example.com`;
}

/** Signs in with the code from the dev inbox. The person has no card yet. */
export function signIn(email = newEmail()) {
  return client.signIn(email);
}

export function makeMember(profile: Partial<Profile> = {}, email = newEmail()) {
  return client.register(email, {...PROFILE, ...profile});
}

export async function makeStaff(email = newEmail()) {
  const login = await signIn(email);
  await postJson(
    `${backend.documents}/roles?documentId=${login.uid}`,
    {fields: {userId: {stringValue: login.uid}, staff: {booleanValue: true}}},
    EMULATOR_ADMIN,
  );
  return login;
}

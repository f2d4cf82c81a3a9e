import {
  arrayRemove,
  arrayUnion,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {MAX_MY_STORES} from '../../domain/stores';
import {db} from '../support/admin';
import {setUpRoles, verdictOn} from '../support/rules';

const {as, anotherPhoneOf} = setUpRoles();
const FULL = Array.from({length: MAX_MY_STORES}, (_, index) => `s${index}`);
const saved = db.doc('myStores/owner');

beforeEach(() => saved.delete());

function save(fields: object, phone = as('owner'), userId = 'owner') {
  return verdictOn(
    setDoc(
      doc(phone, 'myStores', userId),
      {userId, updatedAt: serverTimestamp(), ...fields},
      {merge: true},
    ),
  );
}

test('the owner can star a first store', async () => {
  expect(await save({storeIds: arrayUnion('s0')})).toBe('can');
});

test('the owner can star a fifth store', async () => {
  await save({storeIds: FULL.slice(1)});

  expect(await save({storeIds: arrayUnion('s0')})).toBe('can');
});

test('the owner cannot star a sixth store', async () => {
  await save({storeIds: FULL});

  expect(await save({storeIds: arrayUnion('sixth')})).toBe('cannot');
});

test('the owner can remove the last star', async () => {
  await save({storeIds: ['s0']});

  expect(await save({storeIds: arrayRemove('s0')})).toBe('can');
});

test('stars that race from five phones stop at five', async () => {
  await save({storeIds: FULL.slice(2)});

  await Promise.allSettled(
    ['a', 'b', 'c', 'd', 'e'].map(id =>
      save({storeIds: arrayUnion(id)}, anotherPhoneOf('owner')),
    ),
  );

  expect((await saved.get()).get('storeIds')).toHaveLength(MAX_MY_STORES);
});

test.each(['guest', 'other', 'staff'])(
  'the %s user cannot star a store for the owner',
  async role => {
    expect(await save({storeIds: ['s0']}, as(role))).toBe('cannot');
  },
);

test('a deleted user cannot star a store', async () => {
  expect(await save({storeIds: ['s0']}, as('deleted'), 'deleted')).toBe(
    'cannot',
  );
});

test.each([
  ['owner', 'can'],
  ['guest', 'cannot'],
  ['other', 'cannot'],
  ['staff', 'cannot'],
])('the %s user %s delete the list', async (role, verdict) => {
  await save({storeIds: ['s0']});

  expect(await verdictOn(deleteDoc(doc(as(role), saved.path)))).toBe(verdict);
});

test.each([
  ['a store twice', {storeIds: ['s0', 's0']}],
  ['an id that is a number', {storeIds: [7]}],
  ['an id with a slash, in last place', {storeIds: [...FULL.slice(1), 'a/b']}],
  ['an id of 65 characters', {storeIds: ['s'.repeat(65)]}],
  ['text in place of the ids', {storeIds: 's0'}],
  ['no ids field', {}],
  ["another member's id", {storeIds: [], userId: 'other'}],
  ['a time of its own', {storeIds: [], updatedAt: new Date(0)}],
  ['an extra field', {storeIds: [], note: 'hello'}],
])('a list cannot be saved with %s', async (_what, fields) => {
  expect(await save(fields)).toBe('cannot');
});

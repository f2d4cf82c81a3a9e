import {
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {PREFECTURES} from '../../domain/prefectures';
import {EARLIEST_BIRTH_DATE, GENDERS} from '../../domain/profile';
import {addDays, japanDate} from '../../domain/time';
import {db} from '../support/admin';
import {PROFILE} from '../support/people';
import {setUpRoles, verdictOn, type Role} from '../support/rules';

const {as} = setUpRoles();

beforeEach(async () => {
  for (const userId of ['owner', 'deleted']) {
    await db
      .doc(`profiles/${userId}`)
      .set({...PROFILE, userId, updatedAt: new Date(0)});
  }
});

function edit(fields: object, role: Role = 'owner', uid = 'owner') {
  return verdictOn(
    updateDoc(doc(as(role), 'profiles', uid), {
      updatedAt: serverTimestamp(),
      ...fields,
    }),
  );
}

test('the owner can save the whole form', async () => {
  expect(await edit({...PROFILE, city: '渋谷区'})).toBe('can');
});

test.each(['guest', 'other', 'staff'])(
  "the %s user cannot edit the owner's profile",
  async role => {
    expect(await edit(PROFILE, role)).toBe('cannot');
  },
);

test('a deleted user cannot edit their profile', async () => {
  expect(await edit(PROFILE, 'deleted', 'deleted')).toBe('cannot');
});

test('only registration creates a profile', async () => {
  const write = setDoc(doc(as('other'), 'profiles/other'), {
    ...PROFILE,
    userId: 'other',
    updatedAt: serverTimestamp(),
  });

  expect(await verdictOn(write)).toBe('cannot');
});

test('the owner cannot delete the profile', async () => {
  expect(await verdictOn(deleteDoc(doc(as('owner'), 'profiles/owner')))).toBe(
    'cannot',
  );
});

describe.each([
  ['familyName', 50],
  ['givenName', 50],
  ['city', 100],
  ['street', 200],
])('%s', (field, limit) => {
  test(`can hold ${limit} characters`, async () => {
    expect(await edit({[field]: '山'.repeat(limit)})).toBe('can');
  });

  test('cannot hold one more', async () => {
    expect(await edit({[field]: '山'.repeat(limit + 1)})).toBe('cannot');
  });
});

describe.each(Object.keys(PROFILE))('%s', field => {
  test('cannot be blank', async () => {
    expect(await edit({[field]: ' '})).toBe('cannot');
  });

  test('cannot be a number', async () => {
    expect(await edit({[field]: 1500001})).toBe('cannot');
  });

  test('cannot be removed', async () => {
    expect(await edit({[field]: deleteField()})).toBe('cannot');
  });
});

test.each([
  ...PREFECTURES.map(name => ['prefecture', 'can', name]),
  ...GENDERS.map(gender => ['gender', 'can', gender]),
  ['prefecture', 'cannot', 'Tokyo'],
  ['gender', 'cannot', 'unknown'],
  ['postcode', 'cannot', '150000'],
  ['postcode', 'cannot', '15000011'],
  ['postcode', 'cannot', '150-001'],
  ['phone', 'cannot', '031234567'],
  ['phone', 'can', '0312345678'],
  ['phone', 'cannot', '090123456789'],
  ['birthDate', 'can', EARLIEST_BIRTH_DATE],
  ['birthDate', 'cannot', '1899-12-31'],
  ['birthDate', 'can', '2000-02-29'],
  ['birthDate', 'cannot', '1990-02-29'],
  ['birthDate', 'cannot', '1990-13-01'],
  ['birthDate', 'cannot', '1990-4-15'],
  ['userId', 'cannot', 'other'],
  ['updatedAt', 'cannot', new Date(1000)],
])('%s %s be %j', async (field, verdict, value) => {
  expect(await edit({[field]: value})).toBe(verdict);
});

test('the birth date can be yesterday in Japan', async () => {
  expect(await edit({birthDate: addDays(japanDate(Date.now()), -1)})).toBe(
    'can',
  );
});

test('the birth date cannot be today in Japan', async () => {
  expect(await edit({birthDate: japanDate(Date.now())})).toBe('cannot');
});

test('the owner cannot add a field', async () => {
  expect(await edit({staff: true})).toBe('cannot');
});

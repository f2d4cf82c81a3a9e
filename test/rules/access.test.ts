import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {db} from '../support/admin';
import {setUpRoles, verdictOn, type Role} from '../support/rules';

const {as} = setUpRoles();

const ROLES: Role[] = ['guest', 'owner', 'other', 'staff', 'deleted'];
const PUBLIC = ['stores', 'storeDirectory'];
const FOR_STAFF = ['news', 'coupons', 'flyers', 'pushes'];
const OWNER_WRITES = ['profiles', 'myStores', 'pushDevices'];
const HISTORIES = [
  'cards',
  'pointEntries',
  'userCoupons',
  'stepDays',
  'mileEntries',
  'scratchPlays',
  'checkIns',
];
const OWNER_READS = ['users', 'mileBalances', ...HISTORIES];
const SERVER_ONLY = [
  'roles',
  'signInCodes',
  'rateLimits',
  'tillKeys',
  'tillSales',
  'storeEdits',
  'anythingElse',
];

function verdicts(allowed: Role[]) {
  return ROLES.map(role => [role, allowed.includes(role) ? 'can' : 'cannot']);
}

/** The deleted user tries documents of their own. Everyone else tries the owner's. */
function holderFor(role: Role) {
  return role === 'deleted' ? 'deleted' : 'owner';
}

async function existing(name: string, role: Role) {
  const userId = holderFor(role);
  await db.doc(`${name}/${userId}`).set({userId}, {merge: true});
  return doc(as(role), name, userId);
}

describe.each([
  ...PUBLIC.map(name => [name, ROLES]),
  ...FOR_STAFF.map(name => [name, ['staff']]),
  ...[...OWNER_READS, ...OWNER_WRITES].map(name => [name, ['owner']]),
  ...SERVER_ONLY.map(name => [name, []]),
])('a document in %s', (name, readers) => {
  test.each(verdicts(readers))(
    'the %s user %s read it',
    async (role, verdict) => {
      expect(await verdictOn(getDoc(await existing(name, role)))).toBe(verdict);
    },
  );
});

describe.each([
  ...PUBLIC.map(name => [name, ROLES]),
  ...FOR_STAFF.map(name => [name, ['staff']]),
  ...[...OWNER_READS, ...OWNER_WRITES, ...SERVER_ONLY].map(name => [name, []]),
])('the whole of %s', (name, readers) => {
  test.each(verdicts(readers))(
    'the %s user %s list it',
    async (role, verdict) => {
      expect(await verdictOn(getDocs(collection(as(role), name)))).toBe(
        verdict,
      );
    },
  );
});

describe.each(HISTORIES)("one member's %s", name => {
  test.each(verdicts(['owner']))(
    'the %s user %s list them',
    async (role, verdict) => {
      const theirs = query(
        collection(as(role), name),
        where('userId', '==', holderFor(role)),
      );

      expect(await verdictOn(getDocs(theirs))).toBe(verdict);
    },
  );
});

describe.each([...PUBLIC, ...FOR_STAFF, ...OWNER_READS, ...SERVER_ONLY])(
  '%s, which only the server writes',
  name => {
    test.each(ROLES)('the %s user cannot add to it', async role => {
      const write = setDoc(doc(as(role), name, `${role}_new`), {userId: role});

      expect(await verdictOn(write)).toBe('cannot');
    });

    test.each(ROLES)('the %s user cannot change it', async role => {
      const write = updateDoc(await existing(name, role), {deleted: false});

      expect(await verdictOn(write)).toBe('cannot');
    });

    test.each(ROLES)('the %s user cannot delete from it', async role => {
      expect(await verdictOn(deleteDoc(await existing(name, role)))).toBe(
        'cannot',
      );
    });
  },
);

test('a member cannot make themselves staff', async () => {
  const write = setDoc(doc(as('other'), 'roles/other'), {
    userId: 'other',
    staff: true,
  });

  expect(await verdictOn(write)).toBe('cannot');
});

test.each(['profiles', 'myStores', 'mileBalances'])(
  'a member can see that they have nothing in %s yet',
  async name => {
    expect((await getDoc(doc(as('other'), name, 'other'))).exists()).toBe(
      false,
    );
  },
);

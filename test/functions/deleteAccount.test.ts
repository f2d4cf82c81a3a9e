import {getAuth} from 'firebase-admin/auth';
import {postJson} from '../../dev/backend/client';
import {db, documentsOf, everythingStored} from '../support/admin';
import {
  backend,
  call,
  charge,
  clearBackend,
  refusalOf,
  setFaults,
  till,
} from '../support/backend';
import {addCoupon, addStore, setMyStores} from '../support/content';
import {goodInput} from '../support/everyCall';
import {makeMember, PROFILE, signIn} from '../support/people';

let member;
let uid;
let cardNumber;

beforeEach(async () => {
  await clearBackend();
  member = await makeMember();
  uid = member.uid;
  cardNumber = member.card.cardNumber;
  await charge(cardNumber, 3000);
});
afterAll(clearBackend);

const deleteAccount = () => call('deleteAccount', null, member);
const signIns = async () => (await getAuth().listUsers()).users;

async function linkAgain(profile = PROFILE) {
  const again = await signIn(member.email);
  return (await call('registerMember', {profile, cardNumber}, again)).card;
}

async function leaveEveryKindOfRecord() {
  await Promise.all([
    addStore({id: 's1'}),
    addCoupon({id: 'c1'}),
    setMyStores(uid, ['s1']),
    db.doc(`pushDevices/${uid}_token`).set({userId: uid, token: 'token'}),
    db.doc(`roles/${uid}`).set({userId: uid, staff: true}),
    till({action: 'pay', cardNumber, amount: 500, storeId: 's1'}),
  ]);
  for (const name of [
    'refreshCard',
    'acquireCoupon',
    'awardStepMiles',
    'playScratch',
    'checkIn',
  ]) {
    await call(name, goodInput(name), member);
  }
  await postJson(`${backend.standIns}/till/claims`, {
    storeId: 's1',
    cardNumber,
    saleId: 'sale1',
    couponIds: ['c1'],
  });
}

test('nothing personal remains, but for the mark that the user is deleted', async () => {
  await leaveEveryKindOfRecord();

  await deleteAccount();

  const user = db.doc(`users/${uid}`);
  expect((await user.get()).data()).toEqual({
    userId: uid,
    authSubject: uid,
    createdAt: expect.anything(),
    deleted: true,
    cardNumber: null,
  });
  await user.delete();
  const personal = [
    uid,
    cardNumber,
    member.email,
    PROFILE.familyName,
    PROFILE.phone,
    PROFILE.birthDate,
  ];
  expect(await everythingStored()).not.toMatch(new RegExp(personal.join('|')));
});

test('a history longer than one batch is erased whole', async () => {
  const writer = db.bulkWriter({throttling: false});
  for (let entry = 0; entry < 501; entry += 1) {
    writer.create(db.collection('mileEntries').doc(), {userId: uid});
  }
  await writer.close();

  await deleteAccount();

  expect(await documentsOf('mileEntries', uid)).toEqual([]);
});

test('the sign-in is removed', async () => {
  await deleteAccount();

  expect(await signIns()).toEqual([]);
});

test("another member's records stay", async () => {
  const other = await makeMember();

  await deleteAccount();

  expect(await documentsOf('profiles', other.uid)).toHaveLength(1);
});

test('the card still pays at the till', async () => {
  await deleteAccount();

  expect(
    (await till({action: 'pay', cardNumber, amount: 500})).balanceYen,
  ).toBe(2500);
});

test('the same person can sign up again and link the card, with its balance', async () => {
  await deleteAccount();

  expect(await linkAgain()).toMatchObject({cardNumber, balanceYen: 3000});
});

test('someone who changed their phone number links again with the new one', async () => {
  const phone = '08011112222';
  await db.doc(`profiles/${uid}`).update({phone});
  await deleteAccount();

  expect(await linkAgain({...PROFILE, phone})).toMatchObject({cardNumber});
});

test('racing deletions both succeed', async () => {
  expect(await Promise.all([deleteAccount(), deleteAccount()])).toEqual([
    {deleted: true},
    {deleted: true},
  ]);
});

test("a repeat with the old token leaves the person's new account alone", async () => {
  await deleteAccount();
  await linkAgain();

  await deleteAccount();

  const {card} = await call('refreshCard', {}, await signIn(member.email));
  expect(card.cardNumber).toBe(cardNumber);
});

test('nothing is deleted while the point service is down', async () => {
  const before = await everythingStored();
  await setFaults({pointService: 'down'});

  expect(await refusalOf(deleteAccount())).toBe('pointServiceUnavailable');
  expect(await everythingStored()).toBe(before);
});

test("a retry succeeds after the point service's reply was lost", async () => {
  await setFaults({pointService: 'replyLost'});
  await refusalOf(deleteAccount());
  await setFaults({});

  expect(await deleteAccount()).toEqual({deleted: true});
});

describe('a deletion that stopped half-way', () => {
  beforeEach(() =>
    db.doc(`users/${uid}`).update({deleted: true, cardNumber: null}),
  );

  test('is finished by running it again', async () => {
    await deleteAccount();

    expect(await documentsOf('profiles', uid)).toEqual([]);
  });

  test('is finished by the next sign-in', async () => {
    await signIn(member.email);

    expect(await documentsOf('profiles', uid)).toEqual([]);
  });

  test('does not lock the address out', async () => {
    expect((await makeMember({}, member.email)).uid).not.toBe(uid);
  });
});

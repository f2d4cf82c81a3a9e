import {deleteDoc, doc, setDoc} from 'firebase/firestore';
import {db} from '../support/admin';
import {setUpRoles, verdictOn, type Role} from '../support/rules';

const {as} = setUpRoles();

const DEVICE = {
  userId: 'owner',
  token: 'dGVzdA:APA91b-_x',
  platform: 'android',
  prefsCoupon: true,
  prefsNews: true,
};
const ID = `owner_${DEVICE.token}`;

beforeEach(() => db.doc(`pushDevices/${ID}`).delete());

function save(
  device,
  role: Role = 'owner',
  id = `${device.userId}_${device.token}`,
) {
  return verdictOn(setDoc(doc(as(role), 'pushDevices', id), device));
}

test.each(['ios', 'android'])(
  'the owner can save an %s device',
  async platform => {
    expect(await save({...DEVICE, platform})).toBe('can');
  },
);

test('the owner can change a toggle', async () => {
  await save(DEVICE);

  expect(await save({...DEVICE, prefsNews: false})).toBe('can');
});

test.each(['guest', 'other', 'staff'])(
  'the %s user cannot save a device for the owner',
  async role => {
    expect(await save(DEVICE, role)).toBe('cannot');
  },
);

test("another member cannot take over the owner's device", async () => {
  await save(DEVICE);

  expect(await save({...DEVICE, userId: 'other'}, 'other', ID)).toBe('cannot');
});

test('a deleted user cannot save a device', async () => {
  expect(await save({...DEVICE, userId: 'deleted'}, 'deleted')).toBe('cannot');
});

test.each([
  ['owner', 'can'],
  ['guest', 'cannot'],
  ['other', 'cannot'],
  ['staff', 'cannot'],
])('the %s user %s remove the device', async (role, verdict) => {
  await save(DEVICE);

  expect(await verdictOn(deleteDoc(doc(as(role), 'pushDevices', ID)))).toBe(
    verdict,
  );
});

test("a device's id must name its token", async () => {
  expect(await save(DEVICE, 'owner', 'owner_another')).toBe('cannot');
});

test.each(Object.keys(DEVICE))(
  'a device cannot be saved without %s',
  async field => {
    const device = {...DEVICE};
    delete device[field];

    expect(await save(device, 'owner', ID)).toBe('cannot');
  },
);

test.each([
  ['can', 'a token of 512 characters', {token: 't'.repeat(512)}],
  ['cannot', 'a token of 513 characters', {token: 't'.repeat(513)}],
  ['cannot', 'an empty token', {token: ''}],
  ['cannot', 'a token that is a number', {token: 7}],
  ['cannot', 'an unknown platform', {platform: 'web'}],
  ['cannot', 'text for the coupon toggle', {prefsCoupon: 'yes'}],
  ['cannot', 'a number for the news toggle', {prefsNews: 1}],
  ['cannot', 'an extra field', {note: 'hello'}],
])('a device %s be saved with %s', async (verdict, _what, fields) => {
  expect(await save({...DEVICE, ...fields})).toBe(verdict);
});

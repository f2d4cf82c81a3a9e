import {db} from '../support/admin';
import {call, clearBackend, refusalOf} from '../support/backend';
import {EVERY_CALL, goodInput} from '../support/everyCall';
import {makeMember} from '../support/people';

const OPEN_TO_GUESTS = [
  'requestCode',
  'verifyCode',
  'lookUpPostcode',
  'releasePushToken',
  'listNews',
  'getNews',
  'listFlyers',
];

let deleted;

beforeAll(async () => {
  await clearBackend();
  deleted = await makeMember();
  await call('deleteAccount', {}, deleted);
  // Even a role that outlived the deletion must give nothing.
  await db.doc(`roles/${deleted.uid}`).set({staff: true});
});

test.each(EVERY_CALL.filter(name => !OPEN_TO_GUESTS.includes(name)))(
  '%s refuses a guest',
  async name => {
    expect(await refusalOf(call(name, goodInput(name)))).toBe('signInRequired');
  },
);

test.each(EVERY_CALL.filter(name => name !== 'deleteAccount'))(
  "%s refuses a deleted user's old token",
  async name => {
    expect(await refusalOf(call(name, goodInput(name), deleted))).toBe(
      'accountDeleted',
    );
  },
);

import {staffCallInputs} from '../../domain/staff/calls';
import {db} from '../support/admin';
import {call, clearBackend, refusalOf} from '../support/backend';
import {makeMember, makeStaff} from '../support/people';
import {
  couponInput,
  flyerInput,
  newsInput,
  storeInput,
} from '../support/staffInputs';

const STAFF_CALLS = Object.keys(staffCallInputs);
let member;
let staff;

beforeAll(async () => {
  await clearBackend();
  [member, staff] = await Promise.all([makeMember(), makeStaff()]);
});

test.each(STAFF_CALLS)(
  '%s refuses a member who claims the role',
  async name => {
    const claim = {staff: true, uid: staff.uid};
    expect(await refusalOf(call(name, claim, member))).toBe('notStaff');
  },
);

test('an editor whose role is removed is refused at once', async () => {
  const former = await makeStaff();
  await db.doc(`roles/${former.uid}`).delete();
  expect(await refusalOf(call('saveNews', newsInput(), former))).toBe(
    'notStaff',
  );
});

test.each([
  ['saveNews', 'an id with a slash', newsInput({id: 'a/b/c'})],
  [
    'saveNews',
    'a body that is only a script',
    newsInput({bodyHtml: '<script>steal()</script>'}),
  ],
  [
    'saveCoupon',
    'a barcode that CODE128 cannot hold',
    couponInput({barcode: '割引'}),
  ],
  [
    'saveFlyer',
    'a page without TLS',
    flyerInput({pages: ['http://images.example/1.png']}),
  ],
  ['importStores', 'a store outside Japan', {stores: [storeInput({lat: 0})]}],
  [
    'importStores',
    '501 stores',
    {stores: Array.from({length: 501}, () => storeInput())},
  ],
  ['listRecords', 'a collection of personal data', {collection: 'profiles'}],
])('%s refuses %s', async (name, _, input) => {
  expect(await refusalOf(call(name, input, staff))).toBe('invalidInput');
});

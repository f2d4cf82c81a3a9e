import {call, refusalOf} from '../support/backend';
import {addCoupon, edit, empty} from '../support/content';
import {couponShopper} from '../support/coupons';
import {makeMember, makeStaff} from '../support/people';
import {addDevices, sendPush, takeMessages} from '../support/pushes';

const {member, list, acquire, redeem} = couponShopper();

const addSecretCoupon = () => addCoupon({id: 'secret', limitedFor: 'pushOnly'});

let keyFromPush;
beforeAll(async () => {
  await empty('pushDevices');
  const [token] = await addDevices([{userId: member().uid}]);
  await addSecretCoupon();
  await sendPush(await makeStaff(), {kind: 'coupon', itemId: 'secret'});
  const [message] = await takeMessages(token);
  keyFromPush = message.data.unlockKey;
});
beforeEach(addSecretCoupon);

const unlock = (couponId = 'secret', unlockKey = keyFromPush) =>
  call('unlockCoupon', {couponId, unlockKey}, member());

test('the key from its push puts a pushOnly coupon in the list', async () => {
  await unlock();

  expect(await list()).toMatchObject([
    {id: 'secret', state: 'available', barcode: null},
  ]);
});

test('an unlocked coupon can be acquired', async () => {
  await unlock();

  expect((await acquire('secret')).coupon.state).toBe('acquired');
});

test('it stays hidden from a member who has not opened the push', async () => {
  await unlock();

  expect((await call('listCoupons', {}, await makeMember())).items).toEqual([]);
});

test("knowing the coupon's id is not enough", async () => {
  expect(await refusalOf(unlock('secret', 'secret'))).toBe('couponUnavailable');
});

test("one coupon's key does not unlock another", async () => {
  await addCoupon({id: 'other', limitedFor: 'pushOnly'});

  expect(await refusalOf(unlock('other'))).toBe('couponUnavailable');
});

test('a push that is opened too late says that its coupon has expired', async () => {
  await edit('coupons/secret', {endsAt: Date.now() - 1});

  expect(await refusalOf(unlock())).toBe('couponExpired');
});

test('opening the push again does not revive a used coupon', async () => {
  await unlock();
  await acquire('secret');
  await redeem('secret');

  expect((await unlock()).coupon.state).toBe('used');
});

test('an unlock that races with Get does not undo it', async () => {
  await unlock();

  await Promise.all([unlock(), acquire('secret'), unlock()]);

  expect(await list()).toMatchObject([{state: 'acquired'}]);
});

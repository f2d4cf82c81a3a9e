import {HOUR} from '../../domain/time';
import {refusalOf} from '../support/backend';
import {addCoupon, edit} from '../support/content';
import {couponShopper} from '../support/coupons';

const {acquire, redeem} = couponShopper();

describe('acquiring', () => {
  test('gives the coupon with its barcode', async () => {
    await addCoupon({id: 'a', barcode: 'NZ-7'});

    expect(await acquire('a')).toMatchObject({
      coupon: {state: 'acquired', barcode: 'NZ-7'},
      miles: null,
    });
  });

  test('again gives the same answer', async () => {
    await addCoupon({id: 'a'});
    const first = await acquire('a');

    expect(await acquire('a')).toEqual(first);
  });

  test.each([
    ['scheduled', 'couponUnavailable', {startsAt: Date.now() + HOUR}],
    ['ended', 'couponExpired', {endsAt: Date.now() - HOUR}],
    ['withdrawn', 'couponUnavailable', {withdrawn: true}],
    ['locked', 'couponUnavailable', {limitedFor: 'pushOnly'}],
    [
      'for another store',
      'couponUnavailable',
      {limitedFor: 'myStore', storeIds: ['umeda']},
    ],
    ['unknown', 'couponUnavailable', {id: 'b'}],
  ])(
    'a coupon that is %s is refused as %s',
    async (_name, refusal, changes) => {
      await addCoupon({id: 'a', ...changes});

      expect(await refusalOf(acquire('a'))).toBe(refusal);
    },
  );
});

test('a coupon cannot be used before it is acquired', async () => {
  await addCoupon({id: 'a'});

  expect(await refusalOf(redeem('a'))).toBe('couponNotAcquired');
});

describe('an acquired coupon', () => {
  beforeEach(async () => {
    await addCoupon({id: 'a', barcode: 'NZ-7'});
    await acquire('a');
  });

  test('is marked used, and keeps its barcode for the cashier', async () => {
    expect((await redeem('a')).coupon).toMatchObject({
      state: 'used',
      barcode: 'NZ-7',
    });
  });

  test('gives the same answer to a second use, as after a lost reply', async () => {
    const first = await redeem('a');

    expect(await redeem('a')).toEqual(first);
  });

  test('is used at one instant by five racing calls', async () => {
    const replies = await Promise.all(
      Array.from({length: 5}, () => redeem('a')),
    );

    expect(new Set(replies.map(reply => reply.coupon.usedAt)).size).toBe(1);
  });

  test('cannot be acquired anew after use', async () => {
    await redeem('a');

    expect(await refusalOf(acquire('a'))).toBe('couponUsed');
  });

  test('cannot be used after its end', async () => {
    await edit('coupons/a', {endsAt: Date.now() - 1});

    expect(await refusalOf(redeem('a'))).toBe('couponExpired');
  });

  test('cannot be used once it is withdrawn', async () => {
    await edit('coupons/a', {withdrawn: true});

    expect(await refusalOf(redeem('a'))).toBe('couponUnavailable');
  });
});

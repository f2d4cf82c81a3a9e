import {DAY} from '../../domain/time';
import {refusalOf} from '../support/backend';
import {addCoupon, edit, giveMiles, mileDeltas} from '../support/content';
import {couponShopper} from '../support/coupons';

const {member, list, acquire, redeem} = couponShopper();

beforeEach(() => giveMiles(member().uid, 10));

test.each([
  [9, 1],
  [10, 0],
])(
  'of 10 miles, a reward takes its %i and leaves %i',
  async (milesCost, balance) => {
    await addCoupon({id: 'a', milesCost});

    expect(await acquire('a')).toMatchObject({
      coupon: {state: 'acquired'},
      miles: {balance, entries: [{source: 'reward', delta: -milesCost}]},
    });
  },
);

test('a reward that costs too much is refused with the miles that are missing', async () => {
  await addCoupon({id: 'a', milesCost: 11});

  await expect(acquire('a')).rejects.toMatchObject({
    details: {reason: 'notEnoughMiles', missing: 1},
  });
});

test('racing for three 10-mile rewards ends with one reward and no miles', async () => {
  const ids = ['a', 'b', 'c'];
  await Promise.all(ids.map(id => addCoupon({id, milesCost: 10})));

  await Promise.all(ids.map(id => refusalOf(acquire(id))));

  expect((await list()).map(coupon => coupon.state).sort()).toEqual([
    'acquired',
    'available',
    'available',
  ]);
  expect(await mileDeltas(member().uid)).toEqual([-10, 10]);
});

test('racing calls for one reward pay for it once', async () => {
  await addCoupon({id: 'a', milesCost: 2});

  await Promise.all(Array.from({length: 5}, () => acquire('a')));

  expect(await mileDeltas(member().uid)).toEqual([-2, 10]);
});

describe('a reward that has been paid for', () => {
  beforeEach(async () => {
    await addCoupon({id: 'a', milesCost: 10});
    await acquire('a');
  });

  test('is given again at no cost, as after a lost reply', async () => {
    expect(await acquire('a')).toMatchObject({
      coupon: {state: 'acquired'},
      miles: {balance: 0, entries: []},
    });
  });

  describe.each([
    ['withdraw it', {withdrawn: true}],
    ['end it early', {endsAt: Date.now() - 1}],
    ['put off its start', {startsAt: Date.now() + DAY}],
  ])('when staff %s', (_name, changes) => {
    beforeEach(() => edit('coupons/a', changes));

    test('stays in the list', async () => {
      expect(await list()).toMatchObject([{state: 'acquired'}]);
    });

    test('can still be used', async () => {
      expect((await redeem('a')).coupon.state).toBe('used');
    });
  });
});

import {DAY, HOUR, MINUTE} from '../../domain/time';
import {call} from '../support/backend';
import {addCoupon, edit, setMyStores} from '../support/content';
import {couponShopper} from '../support/coupons';
import {makeMember} from '../support/people';

const {member, list, acquire, redeem} = couponShopper();

/** Moves the end of coupon `a` into the past, as if that much time had gone by. */
async function endedAgo(elapsed) {
  const endsAt = Date.now() - elapsed;
  await edit('coupons/a', {startsAt: endsAt - DAY, endsAt});
  await edit(`userCoupons/${member().uid}_a`, {endsAt});
}

test('a live coupon is listed as available, without its barcode', async () => {
  await addCoupon({id: 'a'});

  expect(await list()).toMatchObject([
    {id: 'a', state: 'available', barcode: null},
  ]);
});

test.each([
  ['scheduled', {startsAt: Date.now() + HOUR}],
  ['ended', {endsAt: Date.now() - HOUR}],
  ['withdrawn', {withdrawn: true}],
  ['locked', {limitedFor: 'pushOnly'}],
  [
    'for a store that is not starred',
    {limitedFor: 'myStore', storeIds: ['umeda']},
  ],
])('a coupon that is %s is not listed', async (_name, changes) => {
  await setMyStores(member().uid, ['shibuya']);
  await addCoupon(changes);

  expect(await list()).toEqual([]);
});

test('a coupon for two of my stores is listed once', async () => {
  await setMyStores(member().uid, ['shibuya', 'ebisu']);
  await addCoupon({limitedFor: 'myStore', storeIds: ['ebisu', 'shibuya']});

  expect(await list()).toHaveLength(1);
});

test('the newest coupon comes first', async () => {
  await addCoupon({id: 'a', startsAt: Date.now() - DAY});
  await addCoupon({id: 'b', startsAt: Date.now() - HOUR});

  expect(await list()).toMatchObject([{id: 'b'}, {id: 'a'}]);
});

test('sixty-one coupons come in one list', async () => {
  await Promise.all(Array.from({length: 61}, () => addCoupon()));

  expect(await list()).toHaveLength(61);
});

test('an acquired myStore coupon stays after its store is unstarred', async () => {
  await setMyStores(member().uid, ['shibuya']);
  await addCoupon({id: 'a', limitedFor: 'myStore', storeIds: ['shibuya']});
  await acquire('a');

  await setMyStores(member().uid, []);

  expect(await list()).toMatchObject([{state: 'acquired'}]);
});

describe('an acquired coupon', () => {
  beforeEach(async () => {
    await addCoupon({id: 'a', barcode: 'NZ-7'});
    await acquire('a');
  });

  test('is listed with its barcode', async () => {
    expect(await list()).toMatchObject([{state: 'acquired', barcode: 'NZ-7'}]);
  });

  test('is still only available to another member', async () => {
    const {items} = await call('listCoupons', {}, await makeMember());

    expect(items).toMatchObject([{state: 'available', barcode: null}]);
  });

  test('is listed as expired for a week after its end', async () => {
    await endedAgo(7 * DAY - HOUR);

    expect(await list()).toMatchObject([{state: 'expired', barcode: null}]);
  });

  test('leaves the list a week after its end', async () => {
    await endedAgo(7 * DAY + HOUR);

    expect(await list()).toEqual([]);
  });

  test('leaves the list when it is withdrawn', async () => {
    await edit('coupons/a', {withdrawn: true});

    expect(await list()).toEqual([]);
  });

  test.each([
    [9, 'NZ-7'],
    [10, null],
  ])(
    'that was used %i minutes ago has the barcode %s',
    async (minutes, barcode) => {
      await redeem('a');
      await edit(`userCoupons/${member().uid}_a`, {
        usedAt: Date.now() - minutes * MINUTE,
      });

      expect(await list()).toMatchObject([{state: 'used', barcode}]);
    },
  );

  test('that was used long ago stays used when staff extend it', async () => {
    await redeem('a');
    await endedAgo(30 * DAY);

    await edit('coupons/a', {endsAt: Date.now() + DAY});

    expect(await list()).toMatchObject([{state: 'used'}]);
  });
});

import {
  couponState,
  isOfferedTo,
  isValidAtStore,
  milesMissing,
  periodRefusal,
  showsBarcode,
} from '../../domain/coupons';
import {MINUTE} from '../../domain/time';

const available = {
  startsAt: 1000,
  endsAt: 2000,
  acquiredAt: null,
  usedAt: null,
};
const acquired = {...available, acquiredAt: 1100};
const used = {...acquired, usedAt: 1900};

test.each([
  [999, 'couponUnavailable'],
  [1000, null],
  [2000, null],
  [2001, 'couponExpired'],
])('at %i, a coupon from 1000 to 2000 has the refusal %s', (now, refusal) => {
  expect(periodRefusal(available, now)).toBe(refusal);
});

describe('the state', () => {
  test.each([
    ['available', available],
    ['acquired', acquired],
  ])('is still %s at the last instant', (state, coupon) => {
    expect(couponState(coupon, 2000)).toBe(state);
  });

  test.each([
    ['available', available],
    ['acquired', acquired],
  ])('turns from %s to expired just after the end', (_state, coupon) => {
    expect(couponState(coupon, 2001)).toBe('expired');
  });

  test('stays used after the end', () => {
    expect(couponState(used, 2001)).toBe('used');
  });
});

describe('the barcode', () => {
  test('is hidden before the coupon is acquired', () => {
    expect(showsBarcode(available, 1500)).toBe(false);
  });

  test('shows once the coupon is acquired', () => {
    expect(showsBarcode(acquired, 1500)).toBe(true);
  });

  test('is hidden when the coupon expires unused', () => {
    expect(showsBarcode(acquired, 2001)).toBe(false);
  });

  test('shows for ten minutes after use, also past the end', () => {
    expect(showsBarcode(used, used.usedAt + 10 * MINUTE - 1)).toBe(true);
  });

  test('is hidden ten minutes after use', () => {
    expect(showsBarcode(used, used.usedAt + 10 * MINUTE)).toBe(false);
  });
});

test.each([
  ['all', {}, true],
  ['pushOnly', {myStoreIds: ['a']}, false],
  ['pushOnly', {openedItsPush: true}, true],
  ['myStore', {openedItsPush: true}, false],
  ['myStore', {myStoreIds: ['c']}, false],
  ['myStore', {myStoreIds: ['c', 'b']}, true],
])(
  'a coupon for %s at stores a and b is offered to a member with %j: %s',
  (limitedFor, changes, isOffered) => {
    const member = {myStoreIds: [], openedItsPush: false, ...changes};

    expect(isOfferedTo({limitedFor, storeIds: ['a', 'b']}, member)).toBe(
      isOffered,
    );
  },
);

test('a myStore coupon that names no store is valid nowhere', () => {
  expect(isValidAtStore({limitedFor: 'myStore'}, 'a')).toBe(false);
});

test('a coupon for everyone is valid at a store that it does not name', () => {
  expect(isValidAtStore({limitedFor: 'all', storeIds: ['a']}, 'b')).toBe(true);
});

test.each([
  [9, 1],
  [10, 0],
  [11, 0],
])('with %i miles, a 10-mile reward is %i short', (balance, missing) => {
  expect(milesMissing({milesCost: 10}, balance)).toBe(missing);
});

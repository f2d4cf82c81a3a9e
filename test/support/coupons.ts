import {call} from './backend';
import {empty} from './content';
import {makeMember} from './people';

/** One member for a whole test file, who starts each test with no coupons, stores or miles. */
export function couponShopper() {
  let member;
  beforeAll(async () => {
    member = await makeMember();
  });
  beforeEach(() =>
    empty('coupons', 'userCoupons', 'myStores', 'mileEntries', 'mileBalances'),
  );

  return {
    member: () => member,
    list: async () => (await call('listCoupons', {}, member)).items,
    acquire: (couponId: string) => call('acquireCoupon', {couponId}, member),
    redeem: (couponId: string) => call('redeemCoupon', {couponId}, member),
  };
}

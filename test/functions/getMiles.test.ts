import {db} from '../support/admin';
import {call, refusalOf} from '../support/backend';
import {
  addStore,
  day,
  empty,
  giveMiles,
  mileDeltas,
  SHIBUYA,
} from '../support/content';
import {makeMember, signIn} from '../support/people';

const AT_THE_STORE = {storeId: 'shibuya', ...SHIBUYA, accuracy: 10};
const WALK = {days: [{date: day(-7), steps: 6500}]};

beforeAll(() => addStore({id: 'shibuya'}));

describe('the summary', () => {
  let member;
  beforeEach(async () => {
    member = await makeMember();
  });
  const summary = () => call('getMiles', {}, member);

  test('of a new member is empty, whatever others have done', async () => {
    const other = await makeMember();
    await call('awardStepMiles', WALK, other);
    await call('checkIn', AT_THE_STORE, other);

    expect(await summary()).toEqual({
      now: expect.any(Number),
      today: day(0),
      balance: 0,
      stepDays: [],
      scratchPrize: null,
      checkedInStoreIds: [],
    });
  });

  test('shows what each source has paid', async () => {
    await call('awardStepMiles', WALK, member);
    await call('checkIn', AT_THE_STORE, member);
    const {prize} = await call('playScratch', {}, member);

    expect(await summary()).toMatchObject({
      balance: 3 + 2 + prize,
      stepDays: [{date: day(-7), steps: 6500, milesAwarded: 3}],
      scratchPrize: prize,
      checkedInStoreIds: ['shibuya'],
    });
  });

  test('leaves out steps from before the last seven days', async () => {
    const date = day(-8);
    await db
      .doc(`stepDays/${member.uid}_${date}`)
      .set({userId: member.uid, date, steps: 4000, milesAwarded: 2});

    expect((await summary()).stepDays).toEqual([]);
  });

  test('has the sum of the entries as its balance after all three sources race', async () => {
    await Promise.all([
      call('awardStepMiles', WALK, member),
      call('checkIn', AT_THE_STORE, member),
      call('playScratch', {}, member),
    ]);
    const deltas = await mileDeltas(member.uid);

    expect((await summary()).balance).toBe(
      deltas.reduce((sum, delta) => sum + delta),
    );
  });

  test('keeps earlier miles when the running total has gone missing', async () => {
    await giveMiles(member.uid, 10);
    await giveMiles(member.uid, 3);
    await empty('mileBalances');

    await call('checkIn', AT_THE_STORE, member);

    expect((await summary()).balance).toBe(15);
  });
});

describe('without a card', () => {
  let unregistered;
  beforeAll(async () => {
    unregistered = await signIn();
  });

  describe.each([
    ['listCoupons', {}],
    ['unlockCoupon', {couponId: 'a', unlockKey: 'key'}],
    ['acquireCoupon', {couponId: 'a'}],
    ['redeemCoupon', {couponId: 'a'}],
    ['getMiles', {}],
    ['awardStepMiles', WALK],
    ['playScratch', {}],
    ['checkIn', AT_THE_STORE],
  ])('%s', (name, input) => {
    test('refuses a guest', async () => {
      expect(await refusalOf(call(name, input))).toBe('signInRequired');
    });

    test('refuses someone who has not registered', async () => {
      expect(await refusalOf(call(name, input, unregistered))).toBe(
        'notRegistered',
      );
    });
  });
});

import {postJson} from '../../dev/backend/client';
import {issueTillKey, revokeTillKey} from '../../functions/src/till/keys';
import {everythingStored} from '../support/admin';
import {
  backend,
  call,
  clearBackend,
  refusalOf,
  setFaults,
  till,
} from '../support/backend';
import {addCoupon, edit} from '../support/content';
import {makeMember} from '../support/people';

const SHAMPOO = {
  id: 'c1',
  title: 'Camellia shampoo',
  discountText: '15% off',
  barcode: 'NZ-0001',
};
const ONE_COUPON = {status: 200, coupons: [SHAMPOO]};
const NO_COUPONS = {status: 200, coupons: []};

let member;
let cardNumber;
let key;

beforeEach(async () => {
  await clearBackend();
  [member, key] = await Promise.all([
    makeMember(),
    issueTillKey('s1'),
    addCoupon(SHAMPOO),
  ]);
  cardNumber = member.card.cardNumber;
  await call('acquireCoupon', {couponId: 'c1'}, member);
});
afterAll(clearBackend);

async function ask(path: string, body: object) {
  const response = await postJson(
    `${backend.functions}/till${path}`,
    {cardNumber, ...body},
    key,
  );
  return {status: response.status, ...(await response.json())};
}

const scan = (body = {}) => ask('/coupons', body);
const claim = (body = {}) =>
  ask('/claims', {saleId: 'sale1', couponIds: ['c1'], ...body});
const redeemInApp = () => call('redeemCoupon', {couponId: 'c1'}, member);
const seenInApp = async () => (await call('listCoupons', {}, member)).items[0];

describe('a scan', () => {
  test('lists the acquired coupons, and nothing personal', async () => {
    await addCoupon({id: 'notAcquired'});

    expect(await scan()).toEqual(ONE_COUPON);
  });

  test("lists a myStore coupon at that coupon's store", async () => {
    await edit('coupons/c1', {limitedFor: 'myStore', storeIds: ['s1']});

    expect(await scan()).toEqual(ONE_COUPON);
  });

  test('of a new card works before the phone has heard of it', async () => {
    ({cardNumber} = await till({action: 'replace', cardNumber}));

    expect(await scan()).toEqual(ONE_COUPON);
  });

  test('of an unknown number is refused', async () => {
    expect(await scan({cardNumber: '0'.repeat(16)})).toEqual({
      status: 409,
      reason: 'cardNotFound',
    });
  });

  test('of a plastic card that no member has linked is refused', async () => {
    ({cardNumber} = await till({action: 'newCard'}));

    expect(await scan()).toEqual({status: 409, reason: 'cardNotLinked'});
  });

  test('says when the point service is down', async () => {
    await setFaults({pointService: 'down'});

    expect(await scan()).toEqual({
      status: 503,
      reason: 'pointServiceUnavailable',
    });
  });
});

describe.each([
  ['a scan', scan],
  ['a claim', claim],
])('%s', (_name, request) => {
  test.each([
    ['has ended', {endsAt: Date.now() - 1}],
    ['is withdrawn', {withdrawn: true}],
    ['is for another store', {limitedFor: 'myStore', storeIds: ['s2']}],
  ])('leaves out a coupon that %s', async (_state, changes) => {
    await edit('coupons/c1', changes);

    expect(await request()).toEqual(NO_COUPONS);
  });

  test('leaves out a coupon that was used in the app', async () => {
    await redeemInApp();

    expect(await request()).toEqual(NO_COUPONS);
  });

  test.each([
    ['suspend', 'cardSuspended'],
    ['replace', 'cardReplaced'],
  ])(
    'is refused after "%s", with no refresh by the phone',
    async (action, reason) => {
      await till({action, cardNumber});

      expect(await request()).toEqual({status: 409, reason});
    },
  );
});

describe('a claim', () => {
  test('shows in the app as used', async () => {
    await claim();

    expect((await seenInApp()).state).toBe('used');
  });

  test('returns each acquired coupon once, and no other', async () => {
    await addCoupon({id: 'notAcquired'});

    expect(
      await claim({couponIds: ['c1', 'c1', 'notAcquired', 'unknown']}),
    ).toEqual(ONE_COUPON);
  });

  test('gives the same answer to the same sale, even with the point service down', async () => {
    await claim();
    await setFaults({pointService: 'down'});

    expect(await claim()).toEqual(ONE_COUPON);
  });

  test('gives the same answer to one sale sent twice at once', async () => {
    expect(await Promise.all([claim(), claim()])).toEqual([
      ONE_COUPON,
      ONE_COUPON,
    ]);
  });

  test("takes another store's sale of the same id as a new sale", async () => {
    await claim();
    key = await issueTillKey('s2');

    expect(await claim()).toEqual(NO_COUPONS);
  });

  test('refuses a sale id that was used for another card', async () => {
    await claim();

    expect(await claim({cardNumber: '0'.repeat(16)})).toEqual({
      status: 409,
      reason: 'saleIdReused',
    });
  });

  test('gives the coupon to one of three racing sales', async () => {
    const replies = await Promise.all(
      ['a', 'b', 'c'].map(saleId => claim({saleId})),
    );

    expect(replies.flatMap(reply => reply.coupons)).toEqual([SHAMPOO]);
  });

  test('that races the app lets only one of them use the coupon', async () => {
    const [tills, appsRefusal] = await Promise.all([
      claim(),
      refusalOf(redeemInApp()),
    ]);

    expect(appsRefusal).toBe(tills.coupons.length > 0 ? 'couponUsed' : null);
  });

  test('stops the app from using the coupon again', async () => {
    await claim();

    expect(await refusalOf(redeemInApp())).toBe('couponUsed');
  });

  test('takes the barcode from the app at once', async () => {
    await claim();

    expect(await seenInApp()).toMatchObject({state: 'used', barcode: null});
  });

  test('is refused for an account that is being deleted', async () => {
    await edit(`users/${member.uid}`, {deleted: true});

    expect(await claim()).toEqual({status: 409, reason: 'cardNotLinked'});
  });
});

describe('a request', () => {
  test.each([
    ['missing', undefined],
    ['wrong', 'f'.repeat(64)],
  ])('with a %s key is refused', async (_kind, badKey) => {
    key = badKey;

    expect(await claim()).toEqual({status: 401, reason: 'badKey'});
  });

  test.each([
    ['revoked', revokeTillKey],
    ['replaced', issueTillKey],
  ])('with a %s key is refused', async (_kind, change) => {
    await change('s1');

    expect(await claim()).toEqual({status: 401, reason: 'badKey'});
  });

  test('leaves no key in the database', async () => {
    await claim();

    expect(await everythingStored()).not.toContain(key);
  });

  test('over 8 kB is refused', async () => {
    expect(await scan({note: 'x'.repeat(8192)})).toEqual({
      status: 413,
      reason: 'tooLarge',
    });
  });

  test.each([
    ['cardNumber', 1234],
    ['saleId', 'a/b'],
    ['couponIds', []],
  ])('with a bad %s is refused by name', async (field, value) => {
    expect(await claim({[field]: value})).toEqual({
      status: 400,
      reason: 'invalidInput',
      field,
    });
  });
});

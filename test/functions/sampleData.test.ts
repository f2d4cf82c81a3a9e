import {seedSampleData, TEST_LOGINS} from '../../dev/sampleData';
import {documentsOf} from '../support/admin';
import {backend, call, clearBackend} from '../support/backend';
import {mileDeltas} from '../support/content';
import {PROFILE, signIn} from '../support/people';
import {sendPush} from '../support/pushes';

let member;
beforeAll(async () => {
  await clearBackend();
  await seedSampleData(backend);
  member = await signIn(TEST_LOGINS.member);
});
afterAll(clearBackend);

const listed = async name => (await call(name, {}, member)).items;

test('the member has a coupon in every state', async () => {
  const states = (await listed('listCoupons')).map(coupon => coupon.state);

  expect(new Set(states)).toEqual(
    new Set(['available', 'acquired', 'used', 'expired']),
  );
});

test("the member's mile balance is the sum of the entries", async () => {
  const deltas = await mileDeltas(member.uid);

  expect((await call('getMiles', {}, member)).balance).toBe(
    deltas.reduce((sum, delta) => sum + delta),
  );
});

test("the member's point history runs past two pages", async () => {
  expect(
    (await documentsOf('pointEntries', member.uid)).length,
  ).toBeGreaterThan(20);
});

test.each(['listNews', 'listCoupons', 'listFlyers'])(
  'every picture in %s is served',
  async name => {
    const urls = (await listed(name)).flatMap(
      item => item.pages ?? item.imageUrl ?? [],
    );

    const replies = await Promise.all(
      urls.map(url => fetch(url, {method: 'HEAD'})),
    );

    expect(new Set(replies.map(reply => reply.status))).toEqual(new Set([200]));
  },
);

test('the editor can push the pushOnly coupon', async () => {
  const push = await sendPush(await signIn(TEST_LOGINS.staff), {
    kind: 'coupon',
    itemId: 'secret-sale',
  });

  expect(push.status).toBe('done');
});

test('the plastic card can be linked, with its balance', async () => {
  const input = {profile: PROFILE, cardNumber: TEST_LOGINS.plasticCardNumber};

  const {card} = await call('registerMember', input, await signIn());

  expect(card.balanceYen).toBe(1000);
});

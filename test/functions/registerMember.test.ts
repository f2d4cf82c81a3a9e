import {documentsOf} from '../support/admin';
import {call, clearBackend, refusalOf, setFaults} from '../support/backend';
import {PROFILE, signIn} from '../support/people';

let shopper;

beforeEach(async () => {
  await clearBackend();
  shopper = await signIn();
});
afterAll(clearBackend);

function register(typed = {}) {
  return call('registerMember', {profile: {...PROFILE, ...typed}}, shopper);
}

test('registering issues an active card of 16 digits with ¥0', async () => {
  expect((await register()).card).toEqual({
    cardNumber: expect.stringMatching(/^\d{16}$/),
    status: 'active',
    balanceYen: 0,
    pointBalance: 0,
    pointsExpiring: 0,
    pointsExpireOn: null,
    syncedAt: expect.any(Number),
  });
});

test('the profile is stored clean, however it was typed', async () => {
  await register({
    phone: '０９０ー１２３４ー５６７８',
    postcode: '150−0001',
    birthDate: '1990/4/15',
    staff: true,
  });

  expect(await documentsOf('profiles', shopper.uid)).toEqual([
    {...PROFILE, userId: shopper.uid, updatedAt: expect.anything()},
  ]);
});

test('a guest cannot register', async () => {
  expect(await refusalOf(call('registerMember', {profile: PROFILE}))).toBe(
    'signInRequired',
  );
});

test.each(Object.keys(PROFILE))(
  'an empty %s is refused by name',
  async field => {
    await expect(register({[field]: ''})).rejects.toMatchObject({
      details: {reason: 'invalidInput', field: `profile.${field}`},
    });
  },
);

test('a phone of nine digits makes no card', async () => {
  await refusalOf(register({phone: '090123456'}));

  expect(await documentsOf('cards', shopper.uid)).toEqual([]);
});

test('a repeat gives the same card', async () => {
  const first = await register();

  expect(await register()).toEqual(first);
});

test('racing registrations all give one card', async () => {
  const replies = await Promise.all([register(), register(), register()]);

  const cards = [
    ...replies.map(reply => reply.card),
    ...(await documentsOf('cards', shopper.uid)),
  ];
  expect(new Set(cards.map(card => card.cardNumber)).size).toBe(1);
});

test.each(['down', 'hanging', 'nonsense', 'replyLost'])(
  'a point service with the fault "%s" gives pointServiceUnavailable',
  async pointService => {
    await setFaults({pointService});

    expect(await refusalOf(register())).toBe('pointServiceUnavailable');
  },
);

test('no profile is stored while the point service is down', async () => {
  await setFaults({pointService: 'down'});
  await refusalOf(register());

  expect(await documentsOf('profiles', shopper.uid)).toEqual([]);
});

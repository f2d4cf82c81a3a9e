import {ENTRIES_PER_PAGE} from '../../functions/src/card/refreshCard';
import {db, documentsOf, toDocument} from '../support/admin';
import {
  call,
  charge,
  clearBackend,
  refusalOf,
  setFaults,
  till,
} from '../support/backend';
import {makeMember, signIn} from '../support/people';

let member;
let cardNumber;

beforeEach(async () => {
  await clearBackend();
  member = await makeMember();
  cardNumber = member.card.cardNumber;
});
afterAll(clearBackend);

const refresh = async () => (await call('refreshCard', null, member)).card;
const earn = (amount, storeId = null) =>
  till({action: 'earnPoints', cardNumber, amount, storeId});
const entries = () => documentsOf('pointEntries', member.uid);
const deltas = async () => (await entries()).map(entry => entry.delta);

test('a charge at the till shows after a refresh', async () => {
  await charge(cardNumber, 3000);

  expect((await refresh()).balanceYen).toBe(3000);
});

test('a refresh brings the points and their expiry', async () => {
  await till({
    action: 'earnPoints',
    cardNumber,
    amount: 40,
    at: Date.parse('2030-01-06T15:30Z'),
  });

  expect(await refresh()).toMatchObject({
    pointBalance: 40,
    pointsExpiring: 40,
    pointsExpireOn: '2031-01-07',
  });
});

test('someone with no card is refused', async () => {
  expect(await refusalOf(call('refreshCard', {}, await signIn()))).toBe(
    'notRegistered',
  );
});

test("a point entry carries its store's name, when the store is known", async () => {
  await db.doc('stores/s1').set({name: 'Nazuna Drug Ebisu'});
  await earn(5, 's1');
  await earn(6, 'unknown');
  await refresh();

  expect(await entries()).toMatchObject([
    {storeName: 'Nazuna Drug Ebisu'},
    {storeName: null},
  ]);
});

test('repeated refreshes store each entry once', async () => {
  await earn(5);
  await refresh();
  await till({action: 'usePoints', cardNumber, amount: 2});
  await refresh();
  await refresh();

  expect(await deltas()).toEqual([5, -2]);
});

test('racing refreshes store each entry once', async () => {
  await earn(5);
  await earn(6);

  await Promise.all([refresh(), refresh(), refresh()]);

  expect(await deltas()).toEqual([5, 6]);
});

test('a history longer than a page arrives whole', async () => {
  for (let sale = 0; sale <= ENTRIES_PER_PAGE; sale += 1) {
    await earn(1);
  }

  // One refresh stops paging when it runs out of time, and the next goes on.
  await refresh();
  await refresh();

  expect(await entries()).toHaveLength(ENTRIES_PER_PAGE + 1);
});

test('an older reply does not overwrite a newer one', async () => {
  const saved = db.doc(`cards/${cardNumber}`);
  await saved.update({revision: 99, balanceYen: 5000});

  await refresh();

  expect((await saved.get()).get('balanceYen')).toBe(5000);
});

test("a reply about another member's card is not shown", async () => {
  const theirs = (await makeMember()).card.cardNumber;
  await db.doc(`users/${member.uid}`).update({cardNumber: theirs});
  await db.doc(`cards/${theirs}`).update({userId: member.uid});

  expect(await refusalOf(refresh())).toBe('pointServiceUnavailable');
});

test('a suspended card comes back as suspended', async () => {
  await till({action: 'suspend', cardNumber});

  expect((await refresh()).status).toBe('suspended');
});

describe('after the till replaces the card', () => {
  let newNumber;

  beforeEach(async () => {
    await charge(cardNumber, 3000);
    await earn(5);
    await refresh();
    newNumber = (await till({action: 'replace', cardNumber})).cardNumber;
  });

  test('racing refreshes all give the new card, with the balance', async () => {
    const newCard = {cardNumber: newNumber, status: 'active', balanceYen: 3000};

    expect(await Promise.all([refresh(), refresh()])).toMatchObject([
      newCard,
      newCard,
    ]);
  });

  test('the old card is marked replaced', async () => {
    await refresh();

    expect((await db.doc(`cards/${cardNumber}`).get()).get('status')).toBe(
      'replaced',
    );
  });

  test('the history goes on without repeats', async () => {
    await refresh();
    await till({action: 'earnPoints', cardNumber: newNumber, amount: 6});
    await refresh();

    expect(await deltas()).toEqual([5, 6]);
  });
});

describe.each(['down', 'nonsense'])(
  'with the point service\'s fault "%s"',
  pointService => {
    beforeEach(() => setFaults({pointService}));

    test('a refresh is refused', async () => {
      expect(await refusalOf(refresh())).toBe('pointServiceUnavailable');
    });

    test('the saved card stays as it was', async () => {
      await refusalOf(refresh());

      expect(await documentsOf('cards', member.uid)).toMatchObject([
        toDocument(member.card),
      ]);
    });
  },
);

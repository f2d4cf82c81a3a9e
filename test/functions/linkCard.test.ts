import {
  call,
  charge,
  clearBackend,
  refusalOf,
  setFaults,
  till,
} from '../support/backend';
import {makeMember, PROFILE, signIn} from '../support/people';
import {setTurnsTaken} from '../support/rateLimits';

const UNKNOWN_NUMBER = '0000000000000000';
const SOMEONE_ELSE = {phone: '08011112222', birthDate: '1975-12-01'};

let shopper;
let plastic;

beforeEach(async () => {
  await clearBackend();
  shopper = await signIn();
  plastic = (await till({action: 'newCard'})).cardNumber;
});

function link(cardNumber: string, as = shopper, typed = {}) {
  return call(
    'registerMember',
    {profile: {...PROFILE, ...typed}, cardNumber},
    as,
  );
}

async function failToLink(times: number) {
  for (let tried = 0; tried < times; tried += 1) {
    await refusalOf(link(UNKNOWN_NUMBER));
  }
}

async function cardWithHolderOnFile() {
  const holder = await makeMember();
  await call('deleteAccount', {}, holder);
  return holder.card.cardNumber;
}

test('a plastic card is linked with its balance', async () => {
  await charge(plastic, 1200);

  expect((await link(plastic)).card).toMatchObject({
    cardNumber: plastic,
    balanceYen: 1200,
  });
});

test('the number may be typed in groups', async () => {
  const {card} = await link(plastic.match(/.{4}/g).join('　'));

  expect(card.cardNumber).toBe(plastic);
});

test('an unknown number is refused', async () => {
  expect(await refusalOf(link(UNKNOWN_NUMBER))).toBe('cardNotFound');
});

test.each(['suspend', 'replace'])(
  'a found card cannot be linked after "%s" at the till',
  async action => {
    await till({action, cardNumber: plastic});

    expect(await refusalOf(link(plastic))).toBe('cardNotFound');
  },
);

test("another member's card is refused", async () => {
  const {card} = await makeMember();

  expect(await refusalOf(link(card.cardNumber))).toBe('cardLinkedElsewhere');
});

test("another member's new card is refused before their phone has heard of it", async () => {
  const {card} = await makeMember();
  const {cardNumber} = await till({
    action: 'replace',
    cardNumber: card.cardNumber,
  });

  expect(await refusalOf(link(cardNumber))).toBe('cardLinkedElsewhere');
});

test('when two accounts race for a card, one wins and the other hears that it is linked', async () => {
  const rival = await signIn();

  const refusals = await Promise.all([
    refusalOf(link(plastic)),
    refusalOf(link(plastic, rival, SOMEONE_ELSE)),
  ]);

  expect(refusals.sort()).toEqual(['cardLinkedElsewhere', null]);
});

test("a retry links the card after the point service's reply was lost", async () => {
  await setFaults({pointService: 'replyLost'});
  await refusalOf(link(plastic));
  await setFaults({});

  expect((await link(plastic)).card.cardNumber).toBe(plastic);
});

test.each(Object.entries(SOMEONE_ELSE))(
  'a card with a holder on file is refused for another %s',
  async (field, value) => {
    const reply = link(await cardWithHolderOnFile(), shopper, {[field]: value});

    expect(await refusalOf(reply)).toBe('cardHolderMismatch');
  },
);

test('an account can still link after four failures', async () => {
  await failToLink(4);

  expect(await refusalOf(link(plastic))).toBeNull();
});

test('an account must wait after five failures', async () => {
  await failToLink(5);

  expect(await refusalOf(link(plastic))).toBe('tooManyRequests');
});

test('tries while the point service is down are not failures', async () => {
  await setFaults({pointService: 'down'});
  await failToLink(5);
  await setFaults({});

  expect(await refusalOf(link(plastic))).toBeNull();
});

test('a caller with fifty failures gains nothing from a new account', async () => {
  await failToLink(1);
  await setTurnsTaken('linksPerCaller', 50);

  expect(await refusalOf(link(plastic, await signIn()))).toBe(
    'tooManyRequests',
  );
});

test("one card's holder can be guessed at twenty times a day", async () => {
  const cardNumber = await cardWithHolderOnFile();
  await refusalOf(link(cardNumber, shopper, SOMEONE_ELSE));
  await setTurnsTaken('linksPerCard', 20);

  expect(await refusalOf(link(cardNumber, await signIn()))).toBe(
    'tooManyRequests',
  );
});

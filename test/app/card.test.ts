import {screen} from '@testing-library/react-native';
import {
  barcodeOf,
  launchAs,
  launchAsGuest,
  leaveApp,
  network,
  openFromMenu,
  openTab,
  pullToRefresh,
  returnToApp,
  scrollToText,
  signInAs,
  tap,
} from '../support/app';
import {charge, setFaults, till} from '../support/backend';
import {addStore} from '../support/content';
import {makeMember} from '../support/people';

let member;
let cardNumber;
beforeEach(async () => {
  member = await makeMember();
  cardNumber = member.card.cardNumber;
});

async function openCard() {
  const handset = await launchAs(member);
  await openTab('Card');
  await screen.findByRole('button', {name: 'Update', busy: false});
  return handset;
}

test('a pull shows what the till charged', async () => {
  await openCard();
  await charge(cardNumber, 3000);
  pullToRefresh();
  expect(await screen.findByText('¥3,000')).toBeOnTheScreen();
});

test('Charge explains the till, and how much still fits', async () => {
  await charge(cardNumber, 3000);
  await openCard();
  await tap('Charge');
  expect(
    await screen.findByText('You can add up to ¥47,000'),
  ).toBeOnTheScreen();
});

test('a suspended card shows a message in place of its barcode', async () => {
  await till({action: 'suspend', cardNumber});
  await openCard();
  expect(await screen.findByText(/This card is suspended/)).toBeOnTheScreen();
  expect(screen.queryByRole('img', {name: /Barcode/})).not.toBeOnTheScreen();
});

test('a replaced card switches to the new one', async () => {
  await openCard();
  const card = await till({action: 'replace', cardNumber});
  await tap('Update');
  expect(await barcodeOf(card.cardNumber)).toBeOnTheScreen();
  expect(card.cardNumber).not.toBe(cardNumber);
});

test('the screen is bright only while the card is in view', async () => {
  const {phone} = await openCard();
  const seen = [phone.isBright];
  for (const step of [leaveApp, returnToApp, () => openTab('Home')]) {
    await step();
    seen.push(phone.isBright);
  }
  expect(seen).toEqual([true, false, true, false]);
});

test('a new phone gets its barcode while the point service is down', async () => {
  await setFaults({pointService: 'down'});
  await openCard();
  expect(await barcodeOf(cardNumber)).toBeOnTheScreen();
});

test('a balance that could not be refreshed says so', async () => {
  await openCard();
  await setFaults({pointService: 'down'});
  await tap('Update');
  expect(await screen.findByText('Could not update')).toBeOnTheScreen();
});

test('a balance that was never synced is not shown as ¥0', async () => {
  await launchAsGuest();
  network.loseReplyTo('documents:batchGet');
  await signInAs(member);
  await openTab('Card');
  await screen.findByText(/Could not connect/);
  expect(screen.queryByText('¥0')).not.toBeOnTheScreen();
});

describe('points', () => {
  const earn = (amount: number, storeId = 'shibuya') =>
    till({action: 'earnPoints', cardNumber, amount, storeId});

  test('the history names the store and the change', async () => {
    const store = await addStore();
    await earn(40, store.id);
    await launchAs(member);
    await openFromMenu('Points');
    expect(await screen.findByText(store.name)).toBeOnTheScreen();
    expect(screen.getByText('+40')).toBeOnTheScreen();
  });

  test('those that will expire are shown with their date', async () => {
    await earn(40);
    await launchAs(member);
    await openFromMenu('Points');
    expect(
      await screen.findByText(/^40 points expire on \d+ \w+ \d{4}$/),
    ).toBeOnTheScreen();
  });

  test('older entries come with the next page', async () => {
    for (let amount = 1; amount <= 11; amount++) {
      await earn(amount);
    }
    await openCard();
    await openFromMenu('Points');
    await tap('Show more');
    expect(await scrollToText('+1')).toBeOnTheScreen();
  });
});

import {screen, waitFor} from '@testing-library/react-native';
import {HOUR} from '../../domain/time';
import {
  barcodeOf,
  button,
  closeApp,
  goOffline,
  launch,
  launchAs,
  network,
  openTab,
  shiftPhoneClock,
  tap,
  untilSaved,
  views,
} from '../support/app';
import {addNews} from '../support/content';
import {makeMember} from '../support/people';

let handset;
let cardNumber;
beforeEach(async () => {
  const member = await makeMember();
  cardNumber = member.card.cardNumber;
  handset = await launchAs(member);
  await closeApp();
});

async function restartToBarcode() {
  await launch(handset);
  await openTab('Card');
  return barcodeOf(cardNumber);
}

const listKeys = () =>
  [...handset.storage.items.keys()].filter(
    key => !/card|preferences/.test(key),
  );

test('with no network and an expired token, the saved card shows', async () => {
  goOffline(handset);
  shiftPhoneClock(2 * HOUR);
  expect(await restartToBarcode()).toBeOnTheScreen();
  expect(await button('Charge')).toBeOnTheScreen();
});

test('the barcode does not wait for a server that never answers', async () => {
  network.hang();
  expect(await restartToBarcode()).toBeOnTheScreen();
  expect(await button('Update')).toBeBusy();
});

test('the card survives lists that cannot be read', async () => {
  const unreadable = listKeys();
  const {items} = handset.storage;
  handset.storage.getItem = key =>
    unreadable.includes(key)
      ? Promise.reject(new Error('Row too big'))
      : Promise.resolve(items.get(key));
  goOffline(handset);
  expect(await restartToBarcode()).toBeOnTheScreen();
});

test.each([
  ['are cut short', '{"data":"[{\\"id'],
  ['have the wrong shape', '{"data":"[7]","syncedAt":"1"}'],
])('the card survives lists that %s', async (_, damaged) => {
  // Outside a release, redux-persist prints each key that it drops.
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  listKeys().forEach(key => handset.storage.items.set(key, damaged));
  goOffline(handset);
  expect(await restartToBarcode()).toBeOnTheScreen();
  quiet.mockRestore();
});

test('the card survives a sign-in that Firebase lost', async () => {
  await handset.secureStorage.clear();
  await restartToBarcode();
  await screen.findByText(/You were signed out/);
  expect(await barcodeOf(cardNumber)).toBeOnTheScreen();
});

test('a keychain that failed once gives the member back on the next start', async () => {
  const {secureStorage} = handset;
  const locked = () => Promise.reject(new Error('Locked'));
  handset.secureStorage = {
    getItem: async () => null,
    setItem: locked,
    removeItem: locked,
  };
  await restartToBarcode();
  await untilSaved(handset, '"uid":"null"');
  handset.secureStorage = secureStorage;

  await restartToBarcode();

  expect(await button('Charge')).toBeOnTheScreen();
});

test('a card whose sign-in was lost can be removed from the phone', async () => {
  await handset.secureStorage.clear();
  await restartToBarcode();
  await tap('Remove the card from this phone');
  await openTab('Card');
  expect(await button('Sign in or sign up')).toBeOnTheScreen();
});

test('a damaged card leads to sign-in', async () => {
  handset.storage.items.set('persist:card', '{"uid":"7"}');
  await launch(handset);
  await waitFor(() => expect(handset.secureStorage.text()).toBe(''));
  await openTab('Card');
  expect(await button('Sign in or sign up')).toBeOnTheScreen();
});

describe('when a screen crashes', () => {
  const crash = new Error('The view broke');

  beforeEach(async () => {
    const news = await addNews();
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(views, 'HtmlView').mockImplementation(() => {
        throw crash;
      }),
    ];
    await launch(handset);
    await tap(news.title);
    await screen.findByText(/the app ran into a problem/);
    spies.forEach(spy => spy.mockRestore());
  });

  test('the error is reported', () => {
    expect(handset.crashReporter.reports).toContain(crash);
  });

  test('the barcode is still there', async () => {
    expect(await barcodeOf(cardNumber)).toBeOnTheScreen();
  });
});

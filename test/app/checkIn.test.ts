import {screen} from '@testing-library/react-native';
import {MINUTE} from '../../domain/time';
import {
  button,
  goOffline,
  launchAs,
  leaveApp,
  openTab,
  returnToApp,
  tap,
} from '../support/app';
import {call} from '../support/backend';
import {addStore, metresNorthOf, SHIBUYA} from '../support/content';
import {makeMember} from '../support/people';

let member;
beforeEach(async () => {
  [member] = await Promise.all([
    makeMember(),
    addStore({id: 'first', name: 'First'}),
  ]);
});

const checkInAt = (storeId: string) =>
  call('checkIn', {storeId, ...SHIBUYA, accuracy: 10}, member);

async function openMilesAt(metres: number, phoneState = {}) {
  const handset = await launchAs(member, {
    locationPermission: 'granted',
    ...metresNorthOf(SHIBUYA, metres),
    ...phoneState,
  });
  await openTab('Miles');
  return handset;
}

async function expectBlockedBy(reason: string | RegExp) {
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(await button('Check in')).toBeDisabled();
}

test('out of range, it says how far the store is', async () => {
  await openMilesAt(1500);
  await expectBlockedBy(/^First is 1.5 km away/);
});

test('a weak signal blocks it until a better fix comes', async () => {
  const {phone} = await openMilesAt(60, {accuracy: 142});
  await expectBlockedBy(/signal is weak/);

  leaveApp();
  phone.set({accuracy: 20});
  returnToApp();

  await tap('Check in at First');
  expect(await screen.findByText('+2 miles')).toBeOnTheScreen();
});

test('an approximate location is called weak, not far', async () => {
  await openMilesAt(1500, {accuracy: 3000});
  await expectBlockedBy(/Turn on precise location/);
});

test('a fix from ten minutes ago is not used', async () => {
  await openMilesAt(0, {fixAge: 10 * MINUTE});
  await expectBlockedBy(/Your position is not known/);
});

test('offline, it needs a connection', async () => {
  const handset = await openMilesAt(0);
  await button('Check in at First');
  goOffline(handset);
  await expectBlockedBy('Needs connection');
});

test('of two stores in range, it prefers the one not yet checked in', async () => {
  await addStore({name: 'Second', ...metresNorthOf(SHIBUYA, 80)});
  await checkInAt('first');
  await openMilesAt(0);
  expect(await button('Check in at Second')).toBeEnabled();
});

test('after three, it says that the day is done', async () => {
  for (const id of ['a', 'b', 'c']) {
    await addStore({id});
    await checkInAt(id);
  }
  await openMilesAt(0);
  await expectBlockedBy(/three check-ins/);
});

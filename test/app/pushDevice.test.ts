import {act, waitFor} from '@testing-library/react-native';
import {
  barcodeOf,
  choose,
  goOffline,
  goOnline,
  launch,
  launchAs,
  launchAsGuest,
  openFromMenu,
  openTab,
  signInAs,
  signOut,
  expectDevices,
} from '../support/app';
import {makeMember} from '../support/people';

let member;
let handset;
beforeEach(async () => {
  member = await makeMember();
  handset = await launchAs(member);
  await expectDevices(member, [{prefsCoupon: true, prefsNews: true}]);
});

test('a toggle in Settings reaches the server', async () => {
  await openFromMenu('Settings');
  await choose('switch', 'News notifications');
  await expectDevices(member, [{prefsCoupon: true, prefsNews: false}]);
});

test('a toggle changed offline reaches the server later', async () => {
  goOffline(handset);
  await openFromMenu('Settings');
  await choose('switch', 'Coupon notifications');
  goOnline(handset);
  await expectDevices(member, [{prefsCoupon: false}]);
});

test('a changed token replaces the old one', async () => {
  act(() => handset.push.emitNewToken('new-token'));
  await expectDevices(member, [{token: 'new-token'}]);
});

test('signing out removes the device', async () => {
  await signOut();
  await expectDevices(member, []);
});

test('signing out offline gives up the system’s token at once', async () => {
  goOffline(handset);
  await signOut();
  await waitFor(() => expect(handset.push.token).toBeNull());
});

test('signing out offline removes the device once the network is back', async () => {
  goOffline(handset);
  await signOut();
  await waitFor(() => expect(handset.secureStorage.text()).toBe(''));
  goOnline(handset);
  await expectDevices(member, []);
});

test('after a reinstall, the next member takes the token from the last one', async () => {
  const {push} = await launchAsGuest();
  push.token = handset.push.token;
  await signInAs(await makeMember());
  await expectDevices(member, []);
});

test('with notifications refused, the card still works', async () => {
  handset.push.status = 'denied';
  await launch(handset);
  await expectDevices(member, []);
  await openTab('Card');
  expect(await barcodeOf(member.card.cardNumber)).toBeOnTheScreen();
});

import {screen, waitFor} from '@testing-library/react-native';
import {SAMPLE_CONFIG} from '../../dev/device/sampleConfig';
import {documentsOf} from '../support/admin';
import {
  barcodeOf,
  button,
  fillProfile,
  goOffline,
  launch,
  launchAs,
  launchAsGuest,
  openRegistration,
  openTab,
  tap,
  type,
  untilGone,
} from '../support/app';
import {call} from '../support/backend';
import {
  addCoupon,
  addFlyer,
  addNews,
  addStore,
  metresNorthOf,
  mileDeltas,
  setMyStores,
  SHIBUYA,
} from '../support/content';
import {makeMember} from '../support/people';

test('1. A guest is asked to sign in for coupons, and can still see news and flyers', async () => {
  const [news, flyer] = await Promise.all([addNews(), addFlyer()]);
  await launchAsGuest();

  await openTab('Coupons');
  expect(await button('Sign in or sign up')).toBeOnTheScreen();

  await openTab('Home');
  await tap('Flyers');
  expect(await screen.findByText(flyer.title)).toBeOnTheScreen();
  await tap('Back');
  await tap(news.title);
  expect(
    await screen.findByRole('document', {name: news.title}),
  ).toBeOnTheScreen();
});

test('2. A nine-digit phone number gives a field error and no card', async () => {
  const {uid} = await openRegistration();
  await fillProfile({Phone: '090123456'});

  await tap('Get my card');

  expect(
    await screen.findByText('A phone number has 10 or 11 digits'),
  ).toBeOnTheScreen();
  expect(await documentsOf('cards', uid)).toEqual([]);
});

test('3. A valid registration shows a 16-digit card with its barcode and ¥0', async () => {
  const {uid} = await openRegistration();
  await fillProfile();

  await tap('Get my card');

  expect(
    await screen.findByText(/^\d{4} \d{4} \d{4} \d{4}$/),
  ).toBeOnTheScreen();
  const [card] = await documentsOf('cards', uid);
  expect(await barcodeOf(card.cardNumber)).toBeOnTheScreen();
  expect(screen.getByText('¥0')).toBeOnTheScreen();
});

test('4. Offline, the reopened card has the same barcode and the offline banner', async () => {
  const member = await makeMember();
  const handset = await launchAs(member);
  await openTab('Card');
  await barcodeOf(member.card.cardNumber);
  goOffline(handset);

  await launch(handset);
  await openTab('Card');

  expect(await barcodeOf(member.card.cardNumber)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('5. After Get, Use and confirm, the coupon is used and Use is gone', async () => {
  const [member, coupon] = await Promise.all([makeMember(), addCoupon()]);
  await launchAs(member);
  await openTab('Coupons');
  await tap(coupon.title);

  await tap('Get');
  await tap('Use');
  await tap('Confirm use');

  expect(await screen.findByText(/^Used on /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Use'})).not.toBeOnTheScreen();
  expect(await documentsOf('userCoupons', member.uid)).toMatchObject([
    {state: 'used'},
  ]);
});

test('6. A sixth store is refused, and the list stays at five', async () => {
  const five = ['a', 'b', 'c', 'd', 'e'];
  const member = await makeMember();
  for (const id of [...five, 'f']) {
    await addStore({id, name: `Store ${id}`});
  }
  await setMyStores(member.uid, five);
  await launchAs(member);
  await openTab('Stores');
  await button('Remove Store a from my stores');

  await tap('Add Store f to my stores');

  expect(await screen.findByText('Remove a store first')).toBeOnTheScreen();
  expect(await documentsOf('myStores', member.uid)).toMatchObject([
    {storeIds: five},
  ]);
});

test('7. Yesterday’s 12,500 steps pay five miles, once', async () => {
  const member = await makeMember();
  const handset = await launchAs(member, {
    stepAccess: 'granted',
    steps: [0, 12_500],
  });
  await openTab('Miles');
  await screen.findByText(/^Steps on /);

  await launch(handset);
  await openTab('Miles');

  expect(
    await screen.findByRole('img', {name: /12,500 steps, 5 miles/}),
  ).toBeOnTheScreen();
  expect(await documentsOf('mileEntries', member.uid)).toMatchObject([
    {source: 'steps', delta: 5},
  ]);
});

test('8. A scratch card already played shows its prize and credits nothing new', async () => {
  const member = await makeMember();
  const {prize} = await call('playScratch', {}, member);
  const before = await mileDeltas(member.uid);
  await launchAs(member);
  await openTab('Miles');

  await tap('Today’s scratch card');

  const result = prize ? new RegExp(`^\\+${prize} mile`) : 'No miles this time';
  expect(await screen.findByText(result)).toBeOnTheScreen();
  expect(await mileDeltas(member.uid)).toEqual(before);
});

test('9. At 60 m, the first check-in pays two miles and the second is refused', async () => {
  const [member, store] = await Promise.all([makeMember(), addStore()]);
  await launchAs(member, {
    locationPermission: 'granted',
    ...metresNorthOf(SHIBUYA, 60),
  });
  await openTab('Miles');

  await tap(`Check in at ${store.name}`);
  expect(await screen.findByText('+2 miles')).toBeOnTheScreen();

  await tap(`Check in at ${store.name}`);
  expect(await screen.findByText('Already checked in today')).toBeOnTheScreen();
  expect(await mileDeltas(member.uid)).toEqual([2]);
});

test('10. With location denied, stores are searched by keyword and check-in is disabled', async () => {
  await addStore({name: 'Ueno Park'});
  await addStore({name: 'Ginza Corner'});
  await launchAs(await makeMember(), {locationPermission: 'denied'});

  await openTab('Stores');
  await screen.findByText('Ginza Corner');
  await type('Search stores', 'ueno');
  await untilGone('Ginza Corner');
  expect(screen.getByText('Ueno Park')).toBeOnTheScreen();

  await openTab('Miles');
  expect(
    await screen.findByText('Check-in needs your location.'),
  ).toBeOnTheScreen();
  expect(await button('Check in')).toBeDisabled();
});

test('11. Without the medication app, its tile opens the store page', async () => {
  const {phone} = await launchAsGuest({hasMedicationApp: false});

  await tap('Medication');

  await waitFor(() =>
    expect(phone.opened).toEqual([SAMPLE_CONFIG.medicationStoreUrl]),
  );
});

import {act, screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {
  barcodeOf,
  button,
  closeApp,
  goOffline,
  goOnline,
  launch,
  launchAs,
  launchAsGuest,
  openFromMenu,
  openTab,
  signInAs,
  tap,
  expectDevices,
  untilSaved,
} from '../support/app';
import {call} from '../support/backend';
import {addCoupon, addNews} from '../support/content';
import {makeMember, makeStaff} from '../support/people';

let member;
let handset;
let coupon;
beforeEach(async () => {
  [member, coupon] = await Promise.all([
    makeMember(),
    addCoupon({limitedFor: 'pushOnly'}),
  ]);
  handset = await launchAs(member);
  await expectDevices(member, [{}]);
});

/** Sends the coupon's push through the real function, and resolves with what reached the phone. */
async function sendPush() {
  const push = {
    pushId: randomUUID(),
    kind: 'coupon',
    itemId: coupon.id,
    title: 'Just for you',
    body: 'Today only',
  };
  const arrival = jest.spyOn(handset.push, 'emitReceive');
  await call('sendPush', push, await makeStaff());
  await button(push.title);
  return arrival.mock.calls[0][0];
}

test('opening the banner of a real push shows a coupon that was hidden', async () => {
  await openTab('Coupons');
  await screen.findByText(/No coupons right now/);
  await sendPush();
  await tap('Just for you');
  expect(await screen.findByText(coupon.terms)).toBeOnTheScreen();
});

test('a push tapped while the app was not running opens its coupon', async () => {
  const message = await sendPush();
  await closeApp();
  handset.push.emitOpen(message);
  await launch(handset);
  expect(await screen.findByText(coupon.terms)).toBeOnTheScreen();
});

test('a push tapped while signed out opens its coupon after sign-in', async () => {
  const message = await sendPush();
  const {push} = await launchAsGuest();
  act(() => push.emitOpen(message));
  await tap('Sign in or sign up');
  await signInAs(member);
  expect(await screen.findByText(coupon.terms)).toBeOnTheScreen();
});

test('a push tapped in the middle of signing in still opens its coupon', async () => {
  const message = await sendPush();
  const {push} = await launchAsGuest();
  await openFromMenu('Sign in or sign up');
  act(() => push.emitOpen(message));
  await tap('Sign in or sign up');
  await signInAs(member);
  expect(await screen.findByText(coupon.terms)).toBeOnTheScreen();
});

test('a banner that was not opened is still there after a restart', async () => {
  const message = await sendPush();
  await untilSaved(handset, message.title);
  await launch(handset);
  await tap(message.title);
  expect(await screen.findByText(coupon.terms)).toBeOnTheScreen();
});

test('a push tapped offline opens its coupon once the network is back', async () => {
  const message = await sendPush();
  goOffline(handset);
  act(() => handset.push.emitOpen(message));
  await screen.findByText(/Could not connect/);
  goOnline(handset);
  expect(await screen.findByText(coupon.terms)).toBeOnTheScreen();
});

test('a push tapped offline still unlocks its coupon after a restart', async () => {
  const message = await sendPush();
  goOffline(handset);
  act(() => handset.push.emitOpen(message));
  await untilSaved(handset, message.target.unlockKey);
  await closeApp();
  goOnline(handset);
  await launch(handset);
  await openTab('Coupons');
  expect(await screen.findByText(coupon.title)).toBeOnTheScreen();
});

test('a news push opens an item newer than the list', async () => {
  const news = await addNews();
  act(() =>
    handset.push.emitOpen({
      title: '',
      body: '',
      target: {kind: 'news', itemId: news.id},
    }),
  );
  expect(
    await screen.findByRole('document', {name: news.title}),
  ).toBeOnTheScreen();
});

test('a banner waits until the barcode is out of view', async () => {
  await openTab('Card');
  await barcodeOf(member.card.cardNumber);
  act(() =>
    handset.push.emitReceive({
      title: 'Sale',
      body: '',
      target: {kind: 'news', itemId: 'sale'},
    }),
  );
  expect(screen.queryByText('Sale')).not.toBeOnTheScreen();
  await openTab('Home');
  expect(await screen.findByText('Sale')).toBeOnTheScreen();
});

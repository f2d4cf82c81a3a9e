import {act, screen, waitFor} from '@testing-library/react-native';
import {SAMPLE_CONFIG} from '../../dev/device/sampleConfig';
import {
  barcodeOf,
  button,
  closeApp,
  launch,
  launchAs,
  launchAsGuest,
  openFromMenu,
  tap,
} from '../support/app';
import {addCoupon, addNews} from '../support/content';
import {makeMember} from '../support/people';

const follow = ({phone}, url: string) =>
  act(() => phone.incomingLinks.send(url));

test('nazuna://card starts the app at the barcode', async () => {
  const member = await makeMember();
  const handset = await launchAs(member);
  await closeApp();
  follow(handset, 'nazuna://card');
  await launch(handset);
  expect(await barcodeOf(member.card.cardNumber)).toBeOnTheScreen();
});

test('nazuna://card works from deep in the app', async () => {
  const member = await makeMember();
  const handset = await launchAs(member);
  await openFromMenu('Settings');
  follow(handset, 'nazuna://card');
  expect(await barcodeOf(member.card.cardNumber)).toBeOnTheScreen();
});

test('a coupon’s link opens it', async () => {
  const coupon = await addCoupon();
  follow(await launchAs(await makeMember()), `nazuna://coupons/${coupon.id}`);
  expect(await screen.findByText(coupon.terms)).toBeOnTheScreen();
});

test('a link does not unlock a pushOnly coupon', async () => {
  const coupon = await addCoupon({limitedFor: 'pushOnly'});
  follow(await launchAs(await makeMember()), `nazuna://coupons/${coupon.id}`);
  expect(
    await screen.findByText('This coupon is not available.'),
  ).toBeOnTheScreen();
});

test('a news item’s link opens it', async () => {
  const news = await addNews();
  follow(await launchAsGuest(), `nazuna://news/${news.id}`);
  expect(
    await screen.findByRole('document', {name: news.title}),
  ).toBeOnTheScreen();
});

test('an unknown link changes nothing', async () => {
  follow(await launchAsGuest(), 'nazuna://news/a/../b');
  expect(await button('Medication')).toBeOnTheScreen();
});

test('an installed medication app opens, and not its store page', async () => {
  const {phone} = await launchAsGuest({hasMedicationApp: true});
  await tap('Medication');
  await waitFor(() =>
    expect(phone.opened).toEqual([SAMPLE_CONFIG.medicationAppUrl]),
  );
});

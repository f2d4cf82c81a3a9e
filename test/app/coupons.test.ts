import {screen, waitFor} from '@testing-library/react-native';
import {postJson} from '../../dev/backend/client';
import {DAY, HOUR, MINUTE} from '../../domain/time';
import {documentsOf} from '../support/admin';
import {
  barcodeOf,
  button,
  choose,
  goOffline,
  goOnline,
  launchAs,
  network,
  openTab,
  pullToRefresh,
  shiftPhoneClock,
  tap,
} from '../support/app';
import {backend, call} from '../support/backend';
import {addCoupon, addStore, edit} from '../support/content';
import {makeMember} from '../support/people';

let member;
let coupon;
beforeEach(async () => {
  [member, coupon] = await Promise.all([makeMember(), addCoupon()]);
});

const acquire = () => call('acquireCoupon', {couponId: coupon.id}, member);

async function openList() {
  const handset = await launchAs(member);
  await openTab('Coupons');
  await screen.findAllByText(coupon.title);
  return handset;
}

async function openCoupon() {
  const handset = await openList();
  await tap(coupon.title);
  return handset;
}

test('the Acquired tab lists only acquired coupons', async () => {
  await Promise.all([acquire(), addCoupon({title: 'Green tea'})]);
  await openList();
  await choose('radio', 'Acquired, 1');
  expect(screen.getByText(coupon.title)).toBeOnTheScreen();
  expect(screen.queryByText('Green tea')).not.toBeOnTheScreen();
});

test('Use shows the barcode before anything is confirmed', async () => {
  await acquire();
  await openCoupon();
  await tap('Use');
  expect(await barcodeOf(coupon.barcode)).toBeOnTheScreen();
});

test('backing out of Use leaves the coupon acquired', async () => {
  await acquire();
  await openCoupon();
  await tap('Use');
  await tap('Cancel');
  expect(await documentsOf('userCoupons', member.uid)).toMatchObject([
    {state: 'acquired'},
  ]);
});

test('a used coupon’s barcode stays for ten minutes, and then goes', async () => {
  await acquire();
  await openCoupon();
  await tap('Use');
  await tap('Confirm use');
  await screen.findByText(/^Used on /);
  const barcode = await barcodeOf(coupon.barcode);

  shiftPhoneClock(10 * MINUTE);

  await waitFor(() => expect(barcode).not.toBeOnTheScreen());
});

test('after a confirmation whose reply was lost, the coupon is used and its barcode still shows', async () => {
  await acquire();
  const handset = await openCoupon();
  await tap('Use');
  network.loseReplyTo('redeemCoupon');
  await tap('Confirm use');
  await screen.findAllByText('Needs connection');

  goOffline(handset);
  goOnline(handset);

  await screen.findByText(/^Used on /);
  expect(await barcodeOf(coupon.barcode)).toBeOnTheScreen();
});

test('a list that was read before Get does not undo it', async () => {
  await openList();
  const held = network.holdReplyTo('listCoupons');
  pullToRefresh();
  const deliverOldList = await held;
  await tap(coupon.title);
  await tap('Get');
  await button('Use');
  await edit(`coupons/${coupon.id}`, {terms: 'Read again'});

  deliverOldList();

  await screen.findByText('Read again');
  expect(await button('Use')).toBeOnTheScreen();
});

test('a phone whose clock is a month ahead still shows a live coupon as live', async () => {
  shiftPhoneClock(30 * DAY);
  await openCoupon();
  expect(await button('Get')).toBeEnabled();
});

describe('offline', () => {
  test('Get is disabled', async () => {
    goOffline(await openCoupon());
    expect(await button('Get')).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('Use is disabled', async () => {
    await acquire();
    goOffline(await openCoupon());
    expect(await button('Use')).toBeDisabled();
  });

  test('a saved coupon expires on time', async () => {
    goOffline(await openList());
    shiftPhoneClock(8 * DAY);
    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  test('a refresh that times out keeps twelve coupons and their time', async () => {
    await Promise.all(Array.from({length: 11}, () => addCoupon()));
    const handset = await openList();
    goOffline(handset);
    const lastUpdated = screen.getByText(/^Last updated/).props.children;
    shiftPhoneClock(HOUR);

    network.hang();
    handset.phone.set({connected: true});
    await waitFor(() =>
      expect(screen.queryAllByText('Offline').length).toBe(0),
    );
    await screen.findByText('Offline');

    expect(screen.getByRole('radio', {name: 'All, 12'})).toBeOnTheScreen();
    expect(screen.getByText(lastUpdated)).toBeOnTheScreen();
  });

  test('the card says how many coupons are ready', async () => {
    await acquire();
    goOffline(await openList());
    await openTab('Card');
    expect(await button('1 coupon ready')).toBeOnTheScreen();
  });

  test('a coupon that the till applied shows as used once the network is back', async () => {
    const [store] = await Promise.all([addStore(), acquire()]);
    const handset = await openList();
    goOffline(handset);
    await postJson(`${backend.standIns}/till/claims`, {
      saleId: 'sale-1',
      cardNumber: member.card.cardNumber,
      storeId: store.id,
      couponIds: [coupon.id],
    });

    goOnline(handset);

    expect(
      await screen.findByRole('radio', {name: 'Used, 1'}),
    ).toBeOnTheScreen();
  });
});

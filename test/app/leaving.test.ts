import {screen, waitFor} from '@testing-library/react-native';
import {documentsOf} from '../support/admin';
import {
  button,
  goOffline,
  launchAs,
  network,
  openFromMenu,
  openTab,
  pullToRefresh,
  signInAs,
  signOut,
  tap,
  untilSaved,
} from '../support/app';
import {call, charge} from '../support/backend';
import {addNews} from '../support/content';
import {makeMember} from '../support/people';

const GUEST_HOME = 'Join free for points and coupons';

let member;
beforeEach(async () => {
  member = await makeMember({familyName: 'Kobayashi'});
  await charge(member.card.cardNumber, 3000);
});

test('signing out offline leaves nothing of the member on the phone', async () => {
  const news = await addNews({title: 'For women', targetGender: 'female'});
  const handset = await launchAs(member);
  await Promise.all([
    untilSaved(handset, news.title),
    untilSaved(handset, 'Kobayashi'),
  ]);
  goOffline(handset);

  await signOut();

  const personal = new RegExp(
    [member.uid, member.card.cardNumber, 'Kobayashi', news.title].join('|'),
  );
  await waitFor(() =>
    expect(handset.storage.text() + handset.secureStorage.text()).not.toMatch(
      personal,
    ),
  );
});

test('after signing out, Home has the guest’s news', async () => {
  await addNews({title: 'For everyone'});
  await addNews({title: 'For women', targetGender: 'female'});
  await launchAs(member);
  await screen.findByText('For women');
  await signOut();
  await screen.findByText('For everyone');
  expect(screen.queryByText('For women')).not.toBeOnTheScreen();
});

test('a reply meant for the last member never reaches the next one', async () => {
  const next = await makeMember();
  await launchAs(member);
  await screen.findByText('¥3,000');
  const oldReply = network.holdReplyTo('refreshCard');
  pullToRefresh();
  const deliverOldReply = await oldReply;
  await signOut();
  // The next member's own reply is held too, so that it cannot hide the mistake.
  const newReply = network.holdReplyTo('refreshCard');
  await signInAs(next);
  await newReply;

  deliverOldReply();
  await openTab('Coupons');
  await screen.findByText(/No coupons right now/);

  await openTab('Card');
  expect(await screen.findByText('¥0')).toBeOnTheScreen();
});

describe('deleting the account', () => {
  beforeEach(async () => {
    await launchAs(member);
    await screen.findByText('¥3,000');
  });

  test('first shows the card’s number and balance', async () => {
    await openFromMenu('Settings');
    await tap('Delete account');
    expect(await screen.findByText(/Balance ¥3,000/)).toBeOnTheScreen();
    expect(
      screen.getByText(member.card.cardNumber.match(/\d{4}/g).join(' ')),
    ).toBeOnTheScreen();
  });

  test('removes the profile and leaves a guest', async () => {
    await openFromMenu('Settings');
    await tap('Delete account');
    await tap('Delete');
    await button(GUEST_HOME);
    expect(await documentsOf('profiles', member.uid)).toEqual([]);
  });

  test('on another phone signs this one out', async () => {
    await call('deleteAccount', {}, member);
    pullToRefresh();
    expect(await button(GUEST_HOME)).toBeOnTheScreen();
  });
});

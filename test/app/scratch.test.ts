import {act, screen, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {DAY} from '../../domain/time';
import {documentsOf} from '../support/admin';
import {
  button,
  goOffline,
  launch,
  launchAs,
  network,
  openTab,
  shiftPhoneClock,
  tap,
} from '../support/app';
import {call} from '../support/backend';
import {makeMember} from '../support/people';

const RESULT = /^\+\d+ miles?$|^No miles this time$/;

let member;
beforeEach(async () => {
  member = await makeMember();
});

async function goToScratch() {
  await openTab('Miles');
  await tap('Today’s scratch card');
  await screen.findByText('Odds');
}

async function openScratch() {
  const handset = await launchAs(member);
  await goToScratch();
  return handset;
}

function scratchRows(rows: number) {
  const moves = Array.from({length: rows * 7}, (_, step) => ({
    x: (step % 7) * 45,
    y: Math.floor(step / 7) * 45,
  }));
  act(() => fireGestureHandler(getByGestureTestId('scratch'), moves));
}

test('scratching most of the foil reveals the prize', async () => {
  await openScratch();
  scratchRows(4);
  expect(await screen.findByText(RESULT)).toBeOnTheScreen();
});

test('a first stroke draws the prize and leaves it covered', async () => {
  await openScratch();
  scratchRows(1);
  await waitFor(async () =>
    expect(await documentsOf('scratchPlays', member.uid)).toHaveLength(1),
  );
  await screen.findByRole('button', {name: /Reveal/, busy: false});
  expect(screen.queryByText(RESULT)).not.toBeOnTheScreen();
});

test('the button reveals the prize without a gesture', async () => {
  await openScratch();
  await tap('Reveal without scratching');
  expect(await screen.findByText(RESULT)).toBeOnTheScreen();
});

test('a prize drawn just before the app closed shows on the next start', async () => {
  const handset = await openScratch();
  const drawn = network.holdReplyTo('playScratch');
  scratchRows(1);
  await drawn;

  await launch(handset);
  await goToScratch();

  expect(await screen.findByText(RESULT)).toBeOnTheScreen();
});

test('offline, the card cannot be played', async () => {
  goOffline(await openScratch());
  expect(await button('Reveal without scratching')).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a screen left open across midnight gets the new day’s card', async () => {
  await call('playScratch', {}, member);
  await openScratch();
  await screen.findByText(RESULT);
  // The server's own clock cannot be moved, so it is kept from correcting ours.
  network.hang();

  shiftPhoneClock(DAY);

  expect(await button('Reveal without scratching')).toBeOnTheScreen();
});

test('setting the phone’s clock to tomorrow gives no new card', async () => {
  await call('playScratch', {}, member);
  shiftPhoneClock(DAY);
  await openScratch();
  expect(await screen.findByText(RESULT)).toBeOnTheScreen();
});

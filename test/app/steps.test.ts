import {screen, waitFor} from '@testing-library/react-native';
import {
  button,
  choose,
  launchAs,
  leaveApp,
  openFromMenu,
  openTab,
  returnToApp,
  tap,
} from '../support/app';
import {mileDeltas} from '../support/content';
import {makeMember} from '../support/people';

const NOT_CONNECTED = 'Connect health data to earn miles';

async function openMiles(phoneState) {
  const handset = await launchAs(await makeMember(), phoneState);
  await openTab('Miles');
  return handset;
}

test('opening the app pays past days, and Home shows the total', async () => {
  await launchAs(await makeMember(), {
    stepAccess: 'granted',
    steps: [9000, 4000, 6000],
  });
  expect(await button('5')).toHaveTextContent(/Mile total/);
});

test('today’s steps show the distance to the next mile', async () => {
  await openMiles({stepAccess: 'granted', steps: [6480]});
  expect(
    await screen.findByText('1,520 steps to the next mile'),
  ).toBeOnTheScreen();
});

test('a day reported as 3,900 and later as 12,500 pays one mile and then four', async () => {
  const member = await makeMember();
  const {phone} = await launchAs(member, {
    stepAccess: 'granted',
    steps: [0, 3900],
  });
  await button('1');

  leaveApp();
  phone.set({steps: [0, 12_500]});
  returnToApp();

  await waitFor(async () =>
    expect(await mileDeltas(member.uid)).toEqual([1, 4]),
  );
});

test('access with a week of no steps reads as not connected', async () => {
  await openMiles({stepAccess: 'granted', steps: []});
  expect(await screen.findByText(NOT_CONNECTED)).toBeOnTheScreen();
});

test('denied access comes with a link to the settings', async () => {
  const {phone} = await openMiles({stepAccess: 'denied'});
  await screen.findByText(NOT_CONNECTED);
  await tap('Open settings');
  expect(phone.opened).toEqual(['health settings']);
});

test('access that was skipped can be granted from Miles', async () => {
  await openMiles({stepAccess: 'denied', steps: [500]});
  await tap('Connect');
  expect(await screen.findByRole('img', {name: '500 steps'})).toBeOnTheScreen();
});

test('a phone without Health Connect is offered it', async () => {
  await openMiles({stepAccess: 'missing'});
  expect(await button('Get Health Connect')).toBeOnTheScreen();
});

test('with the health link off, no steps are shown', async () => {
  await openMiles({stepAccess: 'granted', steps: [500]});
  await openFromMenu('Settings');
  await choose('switch', 'Health link');
  await tap('Back');
  expect(await screen.findByText(NOT_CONNECTED)).toBeOnTheScreen();
});

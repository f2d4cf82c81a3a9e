import {screen} from '@testing-library/react-native';
import {useLocales} from 'expo-localization';
import {
  button,
  launch,
  launchAsGuest,
  newHandset,
  skipOnboarding,
  tap,
  untilSaved,
} from '../support/app';

async function launchFresh(phoneState = {}) {
  const handset = newHandset(phoneState);
  handset.push.status = 'unasked';
  await launch(handset);
  return handset;
}

const permissionsOf = ({push, phone}) => [
  push.status,
  phone.state.locationPermission,
  phone.state.stepAccess,
];

async function continueThrough() {
  await tap('Get started');
  for (const reason of [
    /Hear about offers/,
    /Find stores near you/,
    /Turn steps into miles/,
  ]) {
    await screen.findByText(reason);
    await tap('Continue');
  }
}

test('it explains and asks for notifications, location and health in turn', async () => {
  const handset = await launchFresh();
  await continueThrough();
  await button('Medication');
  expect(permissionsOf(handset)).toEqual(['granted', 'granted', 'granted']);
});

test('skipping asks for nothing', async () => {
  const handset = await launchFresh();
  await skipOnboarding();
  expect(permissionsOf(handset)).not.toContain('granted');
});

test('refusing everything still leads to Home', async () => {
  await launchFresh({promptAnswer: 'denied'});
  await continueThrough();
  expect(await button('Medication')).toBeOnTheScreen();
});

test('it is shown only once', async () => {
  const handset = await launchAsGuest();
  await untilSaved(handset, '"onboarded":"true"');
  await launch(handset);
  expect(await button('Medication')).toBeOnTheScreen();
});

test('a Japanese phone gets Japanese', async () => {
  jest.mocked(useLocales).mockReturnValue([{languageCode: 'ja'}]);
  await launchFresh();
  expect(await button('はじめる')).toBeOnTheScreen();
});

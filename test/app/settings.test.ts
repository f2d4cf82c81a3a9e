import {screen} from '@testing-library/react-native';
import {DARK} from '../../src/utils/palette';
import {documentsOf} from '../support/admin';
import {
  choose,
  goOffline,
  launchAs,
  launchAsGuest,
  network,
  openFromMenu,
  tap,
  type,
} from '../support/app';
import {makeMember} from '../support/people';

test('the language can differ from the phone’s', async () => {
  await launchAsGuest();
  await openFromMenu('Settings');
  await tap('Language');
  await choose('radio', '日本語');
  expect(await screen.findByRole('heading', {name: '設定'})).toBeOnTheScreen();
});

test('the theme can differ from the phone’s', async () => {
  await launchAsGuest();
  await openFromMenu('Settings');
  await tap('Theme');
  await choose('radio', 'Dark');
  expect(screen.getByText('Version')).toHaveStyle({color: DARK.strong});
});

describe('the profile', () => {
  let member;
  let handset;
  beforeEach(async () => {
    member = await makeMember();
    handset = await launchAs(member);
    await openFromMenu('Settings');
    await tap('Hanako Yamada');
  });

  test('can be edited', async () => {
    await type('Family name', 'Sato');
    await tap('Save');
    await screen.findByText('Hanako Sato');
    expect(await documentsOf('profiles', member.uid)).toMatchObject([
      {familyName: 'Sato'},
    ]);
  });

  test('is checked as at registration', async () => {
    await type('Postcode', '150');
    await tap('Save');
    expect(
      await screen.findByText('A postcode has 7 digits'),
    ).toBeOnTheScreen();
  });

  test('is not logged when saving fails', async () => {
    const warn = jest.spyOn(console, 'warn');
    await type('Street and building', '9-9 Private Lane');
    network.drop();
    await tap('Save');
    await screen.findByText(/Could not connect/);
    expect(JSON.stringify(warn.mock.calls)).not.toContain('Private Lane');
  });

  test('keeps an edit that could not be saved', async () => {
    await type('Family name', 'Sato');
    goOffline(handset);
    await tap('Save');
    await screen.findByText(/Could not connect/);
    expect(screen.getByLabelText('Family name')).toHaveDisplayValue('Sato');
  });
});

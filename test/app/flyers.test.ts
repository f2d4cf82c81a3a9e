import {screen} from '@testing-library/react-native';
import {DAY} from '../../domain/time';
import {
  button,
  goOffline,
  launchAs,
  launchAsGuest,
  shiftPhoneClock,
  tap,
} from '../support/app';
import {addFlyer, day, setMyStores} from '../support/content';
import {makeMember} from '../support/people';

test('a member with my stores sees only their flyers', async () => {
  const member = await makeMember();
  await setMyStores(member.uid, ['ueno']);
  await addFlyer({title: 'Ueno sale', storeIds: ['ueno']});
  await addFlyer({title: 'Ginza sale', storeIds: ['ginza']});
  await launchAs(member);
  await tap('Flyers');
  expect(await screen.findByText('Ueno sale')).toBeOnTheScreen();
  expect(screen.queryByText('Ginza sale')).not.toBeOnTheScreen();
});

test('a saved flyer goes after its last day, also offline', async () => {
  const flyer = await addFlyer({validTo: day(0)});
  const handset = await launchAsGuest();
  await tap('Flyers');
  await screen.findByText(flyer.title);
  goOffline(handset);
  shiftPhoneClock(DAY);
  expect(
    await screen.findByText(/No flyer is running today/),
  ).toBeOnTheScreen();
});

test('the viewer’s button turns pages up to the last one', async () => {
  const flyer = await addFlyer();
  await launchAsGuest();
  await tap('Flyers');
  await tap(flyer.title);
  await tap('Next page');
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  expect(await button('Next page')).toBeDisabled();
});

import {screen, waitFor} from '@testing-library/react-native';
import {documentsOf} from '../support/admin';
import {
  button,
  choose,
  goOffline,
  launch,
  launchAs,
  launchAsGuest,
  openFromMenu,
  openTab,
  pullToRefresh,
  tap,
  type,
  untilSaved,
} from '../support/app';
import {
  addStore,
  metresNorthOf,
  setMyStores,
  SHIBUYA,
} from '../support/content';
import {makeMember} from '../support/people';

const FAR = {id: 'far', name: 'Far Branch', ...metresNorthOf(SHIBUYA, 2500)};

beforeEach(async () => {
  await addStore(FAR);
  await addStore({
    id: 'near',
    name: 'Near Branch',
    brand: 'brandB',
    prefecture: '埼玉県',
    hasPharmacy: false,
  });
});

const listed = () =>
  screen.getAllByText(/^\w+ Branch$/).map(name => name.props.children);
const expectListed = (names: string[]) =>
  waitFor(() => expect(listed()).toEqual(names));

async function openStores(phoneState = {}) {
  const handset = await launchAsGuest(phoneState);
  await openTab('Stores');
  await screen.findByText('Far Branch');
  return handset;
}

test.each([
  [0, ['Near Branch', 'Far Branch']],
  [2000, ['Far Branch', 'Near Branch']],
])('from %d m to the north, the order is %j', async (metres, names) => {
  await openStores({
    locationPermission: 'granted',
    ...metresNorthOf(SHIBUYA, metres),
  });
  await screen.findByText(/nearest first/);
  expect(listed()).toEqual(names);
});

test('location that was skipped can be allowed from the list', async () => {
  await openStores(SHIBUYA);
  await tap('Allow location');
  expect(await screen.findByText('2.5 km')).toBeOnTheScreen();
});

test.each([
  ['Suzuna Pharmacy', 'Near Branch'],
  ['Pharmacy', 'Far Branch'],
])('the %s chip leaves %s', async (chip, name) => {
  await openStores();
  await choose('checkbox', chip);
  await expectListed([name]);
});

test('a prefecture narrows the list', async () => {
  await openStores();
  await tap('Prefecture');
  await choose('radio', 'Saitama');
  await expectListed(['Near Branch']);
});

test('search works offline after a restart', async () => {
  const handset = await openStores();
  await untilSaved(handset, '"ids"');
  goOffline(handset);
  await launch(handset);
  await openTab('Stores');
  await type('Search stores', 'ＮＥＡＲ');
  await expectListed(['Near Branch']);
});

test('a damaged saved directory is fetched again whole', async () => {
  const handset = await openStores();
  await untilSaved(handset, '"ids"');
  handset.storage.items.set('stores:東京都', '[{"id":');
  await launch(handset);
  await openTab('Stores');
  expect(await screen.findByText('Far Branch')).toBeOnTheScreen();
});

test('a store that closes leaves the list', async () => {
  await openStores();
  await addStore({...FAR, active: false});
  pullToRefresh();
  await expectListed(['Near Branch']);
});

test('Route hands the store’s position to the maps app', async () => {
  const {phone} = await openStores();
  await tap('Near Branch');
  await tap('Route');
  expect(phone.opened).toEqual([
    'https://maps.apple.com/?daddr=35.6595,139.7005',
  ]);
});

test('a guest who stars a store is asked to sign in', async () => {
  await openStores();
  await tap('Add Far Branch to my stores');
  expect(await button('Sign in or sign up')).toBeOnTheScreen();
});

describe('my stores', () => {
  async function launchWith(storeIds: string[]) {
    const member = await makeMember();
    await setMyStores(member.uid, storeIds);
    await launchAs(member);
    return member;
  }

  test('a starred store is listed', async () => {
    await launchWith([]);
    await openTab('Stores');
    await tap('Add Far Branch to my stores');
    await openFromMenu('My Stores');
    await expectListed(['Far Branch']);
  });

  test('the button in a row removes it', async () => {
    const {uid} = await launchWith(['far', 'near']);
    await openFromMenu('My Stores');
    await tap('Remove Far Branch from my stores');
    await expectListed(['Near Branch']);
    expect(await documentsOf('myStores', uid)).toMatchObject([
      {storeIds: ['near']},
    ]);
  });

  test('one that has closed can still be removed', async () => {
    await launchWith(['gone']);
    await openFromMenu('My Stores');
    await tap('Remove Closed store from my stores');
    expect(await button('Find a store')).toBeOnTheScreen();
  });

  test('a list that another phone has filled refuses one more', async () => {
    const {uid} = await launchWith(['near']);
    await openTab('Stores');
    await button('Remove Near Branch from my stores');
    await setMyStores(uid, ['near', 'b', 'c', 'd', 'e']);
    await tap('Add Far Branch to my stores');
    expect(await screen.findByText('Remove a store first')).toBeOnTheScreen();
  });
});

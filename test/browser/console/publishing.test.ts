import {db} from '../../support/admin';
import {call, setFaults} from '../../support/backend';
import {
  addCoupon,
  addFlyer,
  addNews,
  addStore,
  setMyStores,
} from '../../support/content';
import {makeMember} from '../../support/people';
import {addDevices, takeMessages} from '../../support/pushes';
import {
  choose,
  field,
  fill,
  imageUrl,
  press,
  runConsoleAsEditor,
  save,
  shownText,
} from './driver';

const open = runConsoleAsEditor();
const COUPON = {
  Title: 'Hand cream',
  Discount: '¥100 off',
  Barcode: 'NZ-100',
  'Image address': imageUrl('cream.png'),
};

let inTokyo;
let inOsaka;

beforeAll(async () => {
  [inTokyo, inOsaka] = await Promise.all([
    makeMember(),
    makeMember({prefecture: '大阪府'}),
  ]);
  await setMyStores(inTokyo.uid, ['shibuya']);
  await setMyStores(inOsaka.uid, ['umeda']);
});

async function addStores() {
  await addStore({id: 'shibuya', name: 'Shibuya'});
  await addStore({id: 'umeda', name: 'Umeda', prefecture: '大阪府'});
  await addStore({
    id: 'namba',
    name: 'Namba',
    prefecture: '大阪府',
    brand: 'brandB',
  });
}

const itemsFor = async (reader, listCall) =>
  (await call(listCall, {}, reader)).items;

async function writePush(kind: string, item: string) {
  const page = await open('pushes/create');
  await field(page, kind).check();
  await choose(page, 'Live item', item);
  await fill(page, {Title: 'Just for you', Message: 'Today only'});
  await press(page, 'Review');
  return page;
}

test('news aimed at a prefecture reaches its members alone', async () => {
  const page = await open('news/create');
  await fill(page, {Title: 'Osaka sale', Body: 'Half price'});
  await field(page, 'Body').press('ControlOrMeta+a');
  await press(page, 'Bold');
  await choose(page, 'Prefectures', 'Osaka');
  await save(page);

  expect(await itemsFor(inOsaka, 'listNews')).toMatchObject([
    {title: 'Osaka sale', bodyHtml: '<p><strong>Half price</strong></p>'},
  ]);
  expect(await itemsFor(inTokyo, 'listNews')).toEqual([]);
  expect(await itemsFor(null, 'listNews')).toEqual([]);
});

test('a reward for one store reaches the members who starred it', async () => {
  await addStores();
  const page = await open('coupons/create');
  await fill(page, {...COUPON, 'Cost in miles (optional)': '１０'});
  await field(page, 'My store').check();
  await field(page, 'Umeda').check();
  await save(page);

  expect(await itemsFor(inOsaka, 'listCoupons')).toMatchObject([
    {title: 'Hand cream', milesCost: 10},
  ]);
  expect(await itemsFor(inTokyo, 'listCoupons')).toEqual([]);
});

test('times are entered in Japan time, wherever the computer is', async () => {
  const page = await open('coupons/create');
  await fill(page, {
    ...COUPON,
    Starts: '2090-01-05T09:00',
    Ends: '2090-01-11T23:59',
  });
  await save(page);

  const [coupon] = (await db.collection('coupons').get()).docs;
  expect([
    coupon.get('startsAt').toDate(),
    coupon.get('endsAt').toDate(),
  ]).toEqual([
    new Date('2090-01-05T09:00:00+09:00'),
    new Date('2090-01-11T23:59:59.999+09:00'),
  ]);
});

test('a flyer for one brand in one prefecture reaches its shoppers', async () => {
  await addStores();
  const [front, back] = [imageUrl('front.png'), imageUrl('back.png')];
  const page = await open('flyers/create');
  await fill(page, {Title: 'Thursday', 'Page images': `${back}\n${front}\n`});
  await press(page, 'Move page 2 earlier');
  await press(page, 'Nazuna Drug');
  await choose(page, 'Prefectures', 'Osaka');
  await press(page, 'Add these 1');
  await save(page);

  expect(await itemsFor(inOsaka, 'listFlyers')).toMatchObject([
    {title: 'Thursday', pages: [front, back], storeCount: 1},
  ]);
  expect(await itemsFor(inTokyo, 'listFlyers')).toEqual([]);
});

test('the stores that a flyer missed are found and given one', async () => {
  await addStores();
  await addFlyer({storeIds: ['shibuya'], pages: [imageUrl('front.png')]});
  const page = await open('coverage');
  await page.getByRole('link', {name: 'New flyer for these stores'}).click();
  expect(await shownText(page, 'stores chosen')).toBe('2 of 3 stores chosen');

  await fill(page, {Title: 'Osaka', 'Page images': imageUrl('front.png')});
  await save(page);
  await page.getByRole('menuitem', {name: 'Flyer coverage'}).click();
  expect(await shownText(page, 'is missed')).toMatch(/^No store is missed/);
});

test('a double click on Send delivers a push once', async () => {
  const coupon = await addCoupon({limitedFor: 'pushOnly'});
  const [token] = await addDevices([{userId: inTokyo.uid}]);
  const page = await writePush('Coupon', coupon.title);
  await page.getByRole('button', {name: 'Send now'}).dblclick();
  await shownText(page, '100% done');

  expect(await takeMessages(token)).toMatchObject([
    {title: 'Just for you', data: {itemId: coupon.id}},
  ]);
  expect((await db.collection('pushes').get()).size).toBe(1);
});

test('a push that the gateway stopped can be resumed', async () => {
  const news = await addNews();
  await addDevices([{userId: inTokyo.uid}]);
  await setFaults({pushGateway: 'down'});
  const page = await writePush('News item', news.title);
  await press(page, 'Send now');
  await shownText(page, 'The push gateway did not answer');

  await setFaults({});
  await press(page, 'Resume');
  await shownText(page, '100% done');
  expect(await page.getByRole('group', {name: 'Sent'}).innerText()).toMatch(
    /^SENT\s+1\s/,
  );
});

import {readFile} from 'node:fs/promises';
import {unpackStores} from '../../../domain/storeDirectory';
import {db} from '../../support/admin';
import {
  choose,
  fill,
  loseNextReply,
  press,
  runConsoleAsEditor,
  save,
  shownText,
} from './driver';

const open = runConsoleAsEditor();

const FILE = `1月の新店
店舗名,住所,緯度,経度
北浜店,大阪府大阪市中央区北浜１－１,３４．６９１３,135.5066

桜台店,東京都練馬区桜台1-2-3,139.6624,35.7388
`;

async function storesOnPhones() {
  const {docs} = await db.collection('storeDirectory').get();
  return docs.flatMap(page => unpackStores(page.get('stores')));
}

async function preview(text: string) {
  const page = await open('import');
  await page.locator('input[type=file]').setInputFiles({
    name: 'stores.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await choose(page, 'Brand', 'Suzuna Pharmacy');
  return page;
}

async function importOneStore(text: string) {
  const page = await preview(text);
  await press(page, 'Import 1 store');
  await shownText(page, 'The import is finished');
}

test('a store that is typed in reaches the phones', async () => {
  const page = await open('stores/create');
  await fill(page, {
    'Store name': 'Kitahama',
    'Store code': '１０３',
    Address: '1-1 Kitahama',
    Latitude: '34.6913',
    Longitude: '135.5066',
  });
  await choose(page, 'Brand', 'Suzuna Pharmacy');
  await choose(page, 'Prefecture', 'Osaka');
  await save(page);

  expect(await storesOnPhones()).toMatchObject([
    {id: '103', brand: 'brandB', prefecture: '大阪府', lat: 34.6913},
  ]);
});

test('a fault is shown with its row and cause before anything is written', async () => {
  const page = await preview(FILE);

  expect(await page.getByRole('row', {name: '桜台店'}).innerText()).toMatch(
    /^5\s+Faulty[^]*outside Japan/,
  );
  expect(await storesOnPhones()).toEqual([]);
});

test('an import saves the sound rows, with the brand that the file lacks', async () => {
  await importOneStore(FILE);
  expect(await storesOnPhones()).toMatchObject([
    {name: '北浜店', brand: 'brandB', prefecture: '大阪府', lat: 34.6913},
  ]);
});

test('the same file has nothing to import the second time', async () => {
  await importOneStore(FILE);
  const page = await preview(FILE);
  expect(
    await page.getByRole('button', {name: 'Nothing to import'}).isDisabled(),
  ).toBe(true);
});

test('an import whose reply is lost says so, and shows what is left', async () => {
  const page = await preview(FILE);
  await loseNextReply(page, 'importStores');
  await press(page, 'Import 1 store');
  await shownText(page, 'The import stopped');

  expect(await shownText(page, /^New \d/)).toBe('New 0');
});

test('every column of the template is imported', async () => {
  const page = await open('import');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download template'),
  ]);
  const template = await readFile(await download.path(), 'utf8');
  await importOneStore(
    `${template}7,Nazuna Drug,Gion,Kyoto,1 Gion,075-555-0107,9-21,35.0037,135.775,yes,yes`,
  );

  expect(await storesOnPhones()).toEqual([
    {
      id: '7',
      brand: 'brandA',
      name: 'Gion',
      prefecture: '京都府',
      address: '1 Gion',
      phone: '075-555-0107',
      hoursText: '9-21',
      lat: 35.0037,
      lng: 135.775,
      hasPharmacy: true,
    },
  ]);
});

import {unpackStores} from '../../domain/storeDirectory';
import {
  rebuildStoreDirectory,
  updateStoreDirectory,
} from '../../functions/src/staff/storeDirectory';
import {db} from '../support/admin';
import {call, clearBackend} from '../support/backend';
import {empty} from '../support/content';
import {makeStaff} from '../support/people';
import {storeInput} from '../support/staffInputs';

let staff;
const save = changes => call('saveStore', storeInput(changes), staff);
const importStores = stores => call('importStores', {stores}, staff);

async function documents(collection: string) {
  return (await db.collection(collection).get()).docs.map(doc => doc.data());
}

/** The store ids on each page of the directory. */
async function listedIds() {
  const {docs} = await db.collection('storeDirectory').get();
  return Object.fromEntries(
    docs.map(page => [
      page.id,
      unpackStores(page.get('stores')).map(({id}) => id),
    ]),
  );
}

beforeAll(async () => {
  await clearBackend();
  staff = await makeStaff();
});
beforeEach(() => empty('stores', 'storeDirectory'));

test('racing saves all reach the directory', async () => {
  await Promise.all(['1', '2', '3'].map(id => save({id})));
  expect(await listedIds()).toEqual({東京都: ['1', '2', '3']});
});

test('a store that moves leaves its old prefecture', async () => {
  await save({id: '1'});
  await save({id: '1', revision: 1, prefecture: '埼玉県'});
  expect(await listedIds()).toEqual({東京都: [], 埼玉県: ['1']});
});

test('a withdrawn store leaves the directory', async () => {
  await save({id: '1'});
  await call(
    'setWithdrawn',
    {collection: 'stores', id: '1', withdrawn: true},
    staff,
  );
  expect(await listedIds()).toEqual({東京都: []});
});

test('a phone number can be removed', async () => {
  await save({id: '1'});
  await save({id: '1', revision: 1, phone: null});
  expect((await documents('stores'))[0]).not.toHaveProperty('phone');
});

test('a rebuild after saves finds no page to rewrite', async () => {
  await save({id: '2'});
  await save({id: '1', phone: null});
  const before = await documents('storeDirectory');
  await rebuildStoreDirectory(db);
  expect(await documents('storeDirectory')).toEqual(before);
});

test('6,000 stores in one prefecture spill into further pages', async () => {
  const changes = Array.from({length: 6000}, () => ({
    before: null,
    after: storeInput(),
  }));
  await db.runTransaction(transaction =>
    updateStoreDirectory(db, transaction, changes),
  );
  await save({id: '1'});

  const pages = await listedIds();
  expect(Object.keys(pages)).toEqual(['東京都', '東京都-2', '東京都-3']);
  expect(Object.values(pages).flat()).toHaveLength(6001);
});

test('importing a batch again changes nothing', async () => {
  const batch = [storeInput(), storeInput({phone: null})];
  await importStores(batch);
  const before = await documents('stores');
  expect(await importStores(batch)).toEqual({conflictIds: []});
  expect(await documents('stores')).toEqual(before);
});

test('two imports of one batch at once save each store once', async () => {
  const batch = [storeInput(), storeInput()];
  await Promise.all([importStores(batch), importStores(batch)]);
  expect(await documents('stores')).toMatchObject([
    {revision: 1},
    {revision: 1},
  ]);
});

test('an import leaves alone a store that was saved after its preview', async () => {
  await save({id: '1'});
  await save({id: '1', revision: 1, name: 'Newer'});
  const batch = [
    storeInput({id: '1', revision: 1, name: 'Older'}),
    storeInput({id: '2', name: 'Added'}),
  ];
  expect(await importStores(batch)).toEqual({conflictIds: ['1']});
  expect(await documents('stores')).toMatchObject([
    {name: 'Newer'},
    {name: 'Added'},
  ]);
});

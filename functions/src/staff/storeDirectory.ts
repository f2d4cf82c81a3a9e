import {
  FieldValue,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {PREFECTURES, type Prefecture} from '../../../domain/prefectures';
import {packStores, unpackStores} from '../../../domain/storeDirectory';
import type {Store} from '../../../domain/stores';

// Half of what a Firestore document holds, and a quarter of a phone's storage key.
const MAX_PAGE_BYTES = 500_000;

/** Makes the whole directory agree with the `stores` collection. */
export async function rebuildStoreDirectory(db: Firestore): Promise<void> {
  await db.runTransaction(async transaction => {
    const [pages, stores] = await Promise.all([
      transaction.get(db.collection('storeDirectory')),
      transaction.get(db.collection('stores')),
    ]);
    writePages(
      db,
      transaction,
      pages.docs,
      stores.docs.map(doc => ({...doc.data(), id: doc.id}) as Store),
    );
  });
}

export interface StoreChange {
  before: Store | null;
  after: Store;
}

/**
 * Rebuilds only the prefectures that these changes touch, from their own pages.
 * It joins the transaction that writes the stores, so the two cannot drift
 * apart. It reads, so call it before that transaction's other writes.
 */
export async function updateStoreDirectory(
  db: Firestore,
  transaction: Transaction,
  changes: StoreChange[],
): Promise<void> {
  const prefectures = new Set(
    changes.flatMap(({before, after}) => [
      (before ?? after).prefecture,
      after.prefecture,
    ]),
  );
  const found = await Promise.all(
    [...prefectures].map(prefecture =>
      transaction.get(
        db.collection('storeDirectory').where('prefecture', '==', prefecture),
      ),
    ),
  );
  const pages = found.flatMap(result => result.docs);

  const stores = new Map<string, Store>();
  for (const listed of pages.flatMap(page =>
    unpackStores(page.get('stores')),
  )) {
    stores.set(listed.id, {...listed, active: true});
  }
  for (const {after} of changes) {
    stores.set(after.id, after);
  }
  writePages(db, transaction, pages, [...stores.values()]);
}

/** Phones pull by "updated since", so a page is emptied rather than deleted, and is left alone when unchanged. */
function writePages(
  db: Firestore,
  transaction: Transaction,
  storedPages: QueryDocumentSnapshot[],
  stores: Store[],
): void {
  const wanted = new Map<string, {prefecture: Prefecture; stores: string}>();
  for (const page of storedPages) {
    wanted.set(page.id, {
      prefecture: page.get('prefecture'),
      stores: packStores([]),
    });
  }
  for (const prefecture of PREFECTURES) {
    const open = stores
      .filter(store => store.active && store.prefecture === prefecture)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    splitIntoPages(open).forEach((page, index) => {
      const id = index === 0 ? prefecture : `${prefecture}-${index + 1}`;
      wanted.set(id, {prefecture, stores: packStores(page)});
    });
  }

  for (const [id, page] of wanted) {
    const stored = storedPages.find(doc => doc.id === id);
    if (stored?.get('stores') !== page.stores) {
      transaction.set(db.collection('storeDirectory').doc(id), {
        ...page,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  }
}

function splitIntoPages(stores: Store[]): Store[][] {
  const pages: Store[][] = [];
  let bytesLeft = 0;
  for (const store of stores) {
    const bytes = Buffer.byteLength(packStores([store]));
    if (bytes > bytesLeft) {
      pages.push([]);
      bytesLeft = MAX_PAGE_BYTES;
    }
    pages[pages.length - 1].push(store);
    bytesLeft -= bytes;
  }
  return pages;
}

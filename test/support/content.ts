import {randomUUID} from 'node:crypto';
import type {Coupon} from '../../domain/coupons';
import type {Flyer} from '../../domain/flyers';
import type {News} from '../../domain/news';
import type {Store} from '../../domain/stores';
import {addDays, DAY, HOUR, japanDate} from '../../domain/time';
import {
  balanceFrom,
  postEntries,
  totalRef,
} from '../../functions/src/miles/ledger';
import {rebuildStoreDirectory} from '../../functions/src/staff/storeDirectory';
import {db, documentsOf, toDocument} from './admin';

// Each builder saves a live record for everyone, unless `changes` says otherwise.

export const SHIBUYA = {lat: 35.6595, lng: 139.7005};
const METRES_PER_DEGREE = 111_319.5;

export function metresNorthOf({lat, lng}, metres: number) {
  return {lat: lat + metres / METRES_PER_DEGREE, lng};
}

/** The Japan date so many days from today. */
export function day(offset = 0) {
  return addDays(japanDate(Date.now()), offset);
}

async function add<Fields extends {id?: string}>(
  collection: string,
  {id = randomUUID(), ...fields}: Fields,
) {
  await db.doc(`${collection}/${id}`).set(toDocument(fields));
  return {id, ...fields};
}

export async function addStore(changes: Partial<Store> = {}) {
  const store = await add('stores', {
    brand: 'brandA',
    name: 'Shibuya Crossing',
    prefecture: '東京都',
    address: '2-1 Dogenzaka, Shibuya',
    ...SHIBUYA,
    hoursText: '9:00–22:00',
    hasPharmacy: true,
    active: true,
    ...changes,
  });
  await rebuildStoreDirectory(db);
  return store;
}

export function addCoupon(changes: Partial<Coupon> = {}) {
  return add('coupons', {
    title: 'Camellia shampoo',
    imageUrl: 'https://images.example/shampoo.png',
    discountText: '15% off',
    terms: 'One item only.',
    barcode: 'NZ-0001',
    startsAt: Date.now() - DAY,
    endsAt: Date.now() + 7 * DAY,
    limitedFor: 'all',
    ...changes,
  });
}

export function addNews(changes: Partial<News> = {}) {
  return add('news', {
    title: 'Triple points on Saturday',
    bodyHtml: '<p>Show your card at the till.</p>',
    publishedAt: Date.now() - HOUR,
    ...changes,
  });
}

export function addFlyer(changes: Partial<Flyer> = {}) {
  return add('flyers', {
    title: 'Weekly specials',
    storeIds: ['shibuya'],
    pages: ['https://images.example/1.png', 'https://images.example/2.png'],
    validFrom: day(-1),
    validTo: day(5),
    ...changes,
  });
}

/** Changes some fields of a saved record, as staff would. */
export async function edit(path: string, changes: object) {
  await db.doc(path).update(toDocument(changes));
}

export async function setMyStores(uid: string, storeIds: string[]) {
  await add('myStores', {
    id: uid,
    userId: uid,
    storeIds,
    updatedAt: Date.now(),
  });
}

export async function giveMiles(uid: string, delta: number, at = Date.now()) {
  await db.runTransaction(async transaction => {
    const balance = await balanceFrom(await transaction.get(totalRef(uid)));
    postEntries(transaction, uid, balance, [
      {
        id: `${uid}_scratch_${randomUUID()}`,
        source: 'scratch',
        delta,
        at,
        refDate: japanDate(at),
      },
    ]);
  });
}

/** Empties some collections. Unlike `clearBackend`, it keeps the members. */
export async function empty(...collections: string[]) {
  await Promise.all(
    collections.map(name =>
      db.recursiveDelete(
        db.collection(name),
        db.bulkWriter({throttling: false}),
      ),
    ),
  );
}

/** What a member's mile entries paid or took, smallest first. */
export async function mileDeltas(uid: string) {
  const entries = await documentsOf('mileEntries', uid);
  return entries.map(entry => entry.delta).sort((a, b) => a - b);
}

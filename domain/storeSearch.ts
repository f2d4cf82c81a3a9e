import type {Position} from './distance';
import {ENGLISH_PREFECTURE_NAMES, type Prefecture} from './prefectures';
import {BRAND_NAMES, type Brand, type ListedStore} from './stores';
import {foldForSearch} from './text';

const RADIANS = Math.PI / 180;

interface GlobePoint {
  x: number;
  y: number;
  z: number;
}

/** A store with the work that every keystroke and every fix would otherwise repeat. */
export interface IndexedStore {
  store: ListedStore;
  foldedName: string;
  foldedText: string;
  point: GlobePoint;
}

export interface StoreFilter {
  keywords: string;
  prefecture?: Prefecture;
  brand?: Brand;
  pharmacyOnly?: boolean;
}

function globePoint({lat, lng}: Position): GlobePoint {
  const radius = Math.cos(lat * RADIANS);
  return {
    x: radius * Math.cos(lng * RADIANS),
    y: radius * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

export function indexStores(stores: ListedStore[]): IndexedStore[] {
  return stores.map(store => {
    const {prefecture, address} = store;
    const brand = BRAND_NAMES[store.brand];
    const foldedName = foldForSearch(store.name);
    const rest = `${address} ${prefecture} ${ENGLISH_PREFECTURE_NAMES[prefecture]} ${brand.en} ${brand.ja}`;
    return {
      store,
      foldedName,
      foldedText: `${foldedName} ${foldForSearch(rest)}`,
      point: globePoint(store),
    };
  });
}

/** On a globe, the larger the dot product of two points, the nearer they are. */
export function nearestFirst(
  stores: IndexedStore[],
  from: Position,
): IndexedStore[] {
  const {x, y, z} = globePoint(from);
  return stores
    .map(entry => ({
      entry,
      nearness: entry.point.x * x + entry.point.y * y + entry.point.z * z,
    }))
    .sort((a, b) => b.nearness - a.nearness)
    .map(({entry}) => entry);
}

/** Every word must match. Matches by name come first; otherwise the order is kept. */
export function searchStores(
  stores: IndexedStore[],
  filter: StoreFilter,
): ListedStore[] {
  const words = foldForSearch(filter.keywords).split(/\s+/);
  const byName: ListedStore[] = [];
  const byPlace: ListedStore[] = [];
  for (const {store, foldedName, foldedText} of stores) {
    if (
      passes(store, filter) &&
      words.every(word => foldedText.includes(word))
    ) {
      const isNamed = words.every(word => foldedName.includes(word));
      (isNamed ? byName : byPlace).push(store);
    }
  }
  return byName.concat(byPlace);
}

function passes(
  store: ListedStore,
  {prefecture, brand, pharmacyOnly}: StoreFilter,
): boolean {
  return (
    (!prefecture || store.prefecture === prefecture) &&
    (!brand || store.brand === brand) &&
    (!pharmacyOnly || store.hasPharmacy)
  );
}

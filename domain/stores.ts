import * as v from 'valibot';
import {PREFECTURES} from './prefectures';

export const BRANDS = ['brandA', 'brandB'] as const;
export type Brand = (typeof BRANDS)[number];

export const BRAND_NAMES: Record<Brand, {en: string; ja: string}> = {
  brandA: {en: 'Nazuna Drug', ja: 'なずなドラッグ'},
  brandB: {en: 'Suzuna Pharmacy', ja: 'すずな薬局'},
};

/** firestore.rules holds the same limit. */
export const MAX_MY_STORES = 5;

/** An open store, as the directory lists it. */
export const listedStoreSchema = v.object({
  id: v.string(),
  brand: v.picklist(BRANDS),
  name: v.string(),
  prefecture: v.picklist(PREFECTURES),
  address: v.string(),
  phone: v.optional(v.string()),
  lat: v.number(),
  lng: v.number(),
  hoursText: v.string(),
  hasPharmacy: v.boolean(),
});
export type ListedStore = v.InferOutput<typeof listedStoreSchema>;

export interface Store extends ListedStore {
  active: boolean;
}

export function hasRoomForStore(myStoreIds: string[]): boolean {
  return myStoreIds.length < MAX_MY_STORES;
}

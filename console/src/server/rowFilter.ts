import type {Prefecture} from '../../../domain/prefectures';
import type {Brand} from '../../../domain/stores';
import {foldForSearch} from '../../../domain/text';

export interface RowFilter {
  words?: string;
  status?: string;
  brand?: Brand;
  prefectures?: Prefecture[];
}

const SEARCHED = [
  'id',
  'title',
  'body',
  'summary',
  'discountText',
  'barcode',
  'name',
  'address',
] as const;

export type Filterable = Partial<Record<(typeof SEARCHED)[number], string>> & {
  status: string;
  brand?: Brand;
  prefecture?: Prefecture;
};

export function filterRows<Item extends Filterable>(
  rows: Item[],
  {words = '', status, brand, prefectures = []}: RowFilter,
): Item[] {
  const wanted = words.split(/\s+/).filter(Boolean).map(foldForSearch);
  return rows.filter(
    row =>
      (!status || row.status === status) &&
      (!brand || row.brand === brand) &&
      (prefectures.length === 0 ||
        prefectures.some(name => name === row.prefecture)) &&
      wanted.every(word => searchedText(row).includes(word)),
  );
}

function searchedText(row: Filterable): string {
  // Only a store's id means something to staff. A random one would match any number.
  const fields = SEARCHED.filter(field => field !== 'id' || row.brand);
  return foldForSearch(fields.map(field => row[field]).join(' '));
}

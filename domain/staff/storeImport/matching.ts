import {v5 as uuidFromName} from 'uuid';
import {plainWidth} from '../../text';
import type {Stored} from '../records';
import {plainDashes} from '../stores';
import {prefectureIn} from './cells';
import type {StoreRow} from './headings';

const STORE_ID_NAMESPACE = '0b6f7c0e-5d2a-4c57-9a41-6e617a756e61';
const MADE_ID_LENGTH = 12;

export interface Fault {
  problem: string;
  field?: string;
  /** The cell's text, or the other row or store that the problem is about. */
  value?: string;
}

export type Match = {id: string; stored?: Stored<'stores'>} | Fault;

function placeKey({
  name = '',
  address = '',
}: {
  name?: string;
  address?: string;
}): string {
  const local = address.replace(prefectureIn(address) ?? '', '');
  return plainDashes(plainWidth(`${name}|${local}`))
    .toLowerCase()
    .replace(/\s/g, '');
}

/** Says which store each row means: by its id, or else by its name and address. */
export function matchRows(
  rows: StoreRow[],
  stores: Stored<'stores'>[],
): Match[] {
  const idsInFile = new Set(rows.map(row => row.cells.id));
  const byId = new Map(stores.map(store => [store.id, store]));
  const byPlace = new Map<string, Stored<'stores'>[]>();
  for (const store of stores) {
    const key = placeKey(store);
    byPlace.set(key, [...(byPlace.get(key) ?? []), store]);
  }

  function match({cells}: StoreRow): Match {
    const key = placeKey(cells);
    const twins = byPlace.get(key) ?? [];
    if (cells.id) {
      const stored = byId.get(cells.id);
      const twin = twins.find(store => !idsInFile.has(store.id));
      return twin && !stored
        ? {problem: 'existsUnderOtherId', value: twin.id}
        : {id: cells.id, stored};
    }
    if (twins.length > 1) {
      return {
        problem: 'severalMatches',
        value: twins.map(({id}) => id).join(', '),
      };
    }
    // An id made from the place lets two editors import one file and get one store.
    const id =
      twins[0]?.id ??
      uuidFromName(key, STORE_ID_NAMESPACE).slice(-MADE_ID_LENGTH);
    return {id, stored: twins[0]};
  }

  const firstRows = new Map<string, number>();
  return rows.map(row => {
    const found = match(row);
    if ('problem' in found) {
      return found;
    }
    const firstRow = firstRows.get(found.id);
    if (firstRow) {
      return {problem: 'repeatedRow', value: String(firstRow)};
    }
    firstRows.set(found.id, row.number);
    return found;
  });
}

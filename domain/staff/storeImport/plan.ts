import * as v from 'valibot';
import type {Store} from '../../stores';
import {problemsByField} from '../fields';
import type {Stored} from '../records';
import {changedFields} from '../revisions';
import {storeSchema, type StoreSave} from '../stores';
import {cellValues} from './cells';
import type {StoreRow} from './headings';
import {matchRows, type Fault, type Match} from './matching';

/** For new stores whose rows do not say. */
export type ImportDefaults = Partial<
  Pick<Store, 'brand' | 'prefecture' | 'hasPharmacy'>
>;

export const OUTCOMES = ['faulty', 'new', 'changed', 'unchanged'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export type PlannedRow = {number: number; name: string} & (
  | {outcome: 'faulty'; faults: Fault[]}
  | {outcome: 'new' | 'unchanged'; store: StoreSave}
  | {
      outcome: 'changed';
      store: StoreSave;
      before: Store;
      fields: (keyof Store)[];
    }
);

function planRow(
  row: StoreRow,
  match: Match,
  defaults: ImportDefaults,
): PlannedRow {
  const {number} = row;
  const faulty = (faults: Fault[]): PlannedRow => ({
    number,
    name: row.cells.name ?? row.cells.id ?? '',
    outcome: 'faulty',
    faults,
  });
  if (row.overflows) {
    return faulty([{problem: 'extraCells'}]);
  }
  if ('problem' in match) {
    return faulty([match]);
  }

  const {id, stored} = match;
  const values = cellValues(row.cells);
  const parsed = v.safeParse(storeSchema, {
    ...(stored ?? defaults),
    ...values,
    id,
    revision: stored ? (stored.revision ?? 0) : null,
    formId: null,
  });
  if (!parsed.success) {
    return faulty(
      Object.entries(problemsByField(parsed.issues)).map(
        ([field, problem]) => ({
          field,
          problem,
          value:
            problem === 'outsideJapan'
              ? [values.lat, values.lng].join(', ')
              : values[field as keyof Store]?.toString(),
        }),
      ),
    );
  }

  const store = parsed.output;
  const planned = {number, name: store.name, store};
  if (!stored) {
    return {...planned, outcome: 'new'};
  }
  const fields = changedFields(stored, store) as (keyof Store)[];
  return fields.length === 0
    ? {...planned, outcome: 'unchanged'}
    : {...planned, outcome: 'changed', before: stored, fields};
}

/** Works out what an import would do. A blank cell or a missing column keeps the stored value. */
export function planImport(
  rows: StoreRow[],
  stores: Stored<'stores'>[],
  defaults: ImportDefaults,
): PlannedRow[] {
  const matches = matchRows(rows, stores);
  return rows.map((row, index) => planRow(row, matches[index], defaults));
}

export function storesToWrite(plan: PlannedRow[]): StoreSave[] {
  return plan.flatMap(row =>
    row.outcome === 'new' || row.outcome === 'changed' ? [row.store] : [],
  );
}

import * as v from 'valibot';
import {idSchema} from '../fields';
import type {Instant} from '../time';

/** What a save carries beside the record's own fields. */
export const saveEntries = {
  /** The console makes a new record's id, so a retried create makes one record. */
  id: idSchema,
  /** The revision that the editor started from. Null for a new record. */
  revision: v.nullish(v.pipe(v.number(), v.safeInteger()), null),
  /** Made once each time that a form is opened. */
  formId: v.nullish(idSchema, null),
};

export interface Save {
  id: string;
  revision: number | null;
  formId: string | null;
}

/** What the last save left on a record. One that staff never saved has none of it. */
export interface Stamp {
  revision?: number;
  formId?: string | null;
  updatedAt?: Instant;
  updatedBy?: string;
}

export function changedFields(stored: object, wanted: object): string[] {
  const before = new Map(Object.entries(stored));
  const asText = (value: unknown): string => JSON.stringify(value ?? null);
  return Object.entries(wanted)
    .filter(([name]) => !(name in saveEntries))
    .filter(([name, value]) => asText(value) !== asText(before.get(name)))
    .map(([name]) => name);
}

export type SaveVerdict = 'write' | 'unchanged' | 'idTaken' | 'editConflict';

export function saveVerdict(stored: Stamp | null, save: Save): SaveVerdict {
  if (!stored) {
    return 'write';
  }
  if (changedFields(stored, save).length === 0) {
    return 'unchanged';
  }
  // A form whose reply was lost never learned the revision that it made itself.
  const followsOwnSave = save.formId !== null && save.formId === stored.formId;
  if (followsOwnSave || save.revision === (stored.revision ?? 0)) {
    return 'write';
  }
  return save.revision === null ? 'idTaken' : 'editConflict';
}

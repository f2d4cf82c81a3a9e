import {Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import type {Fault} from '../../../../domain/staff/storeImport/matching';
import type {PlannedRow} from '../../../../domain/staff/storeImport/plan';
import type {Store} from '../../../../domain/stores';
import {useWording} from '../../locales/useWording';

const OUTLINE = [
  'brand',
  'prefecture',
  'address',
  'phone',
  'lat',
  'lng',
] as const;

/** A faulty row's causes, a changed row's changes, or an outline of the store. */
export function RowDetails({row}: {row: PlannedRow}): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  const labelOf = (field: string): string =>
    t(`resources.stores.fields.${field}`);

  function shown(store: Store, field: keyof Store): string {
    const value = store[field];
    if (field === 'brand') {
      return wording.brand(store.brand);
    }
    if (field === 'prefecture') {
      return wording.prefecture(store.prefecture);
    }
    return typeof value === 'boolean'
      ? t(`ra.boolean.${value}`)
      : String(value || '—');
  }

  function cause({field, problem, value}: Fault): string {
    if (!field) {
      return t(`storeImport.faults.${problem}`, {value});
    }
    const canBeFilledIn =
      problem === 'required' && (field === 'brand' || field === 'prefecture');
    return t(
      value ? 'storeImport.faults.cell' : 'storeImport.faults.blankCell',
      {
        label: labelOf(problem === 'outsideJapan' ? 'position' : field),
        value,
        cause: t(
          canBeFilledIn ? 'storeImport.faults.fillIn' : `problems.${problem}`,
        ),
      },
    );
  }

  function lines(): string[] {
    switch (row.outcome) {
      case 'faulty':
        return row.faults.map(cause);
      case 'changed':
        return row.fields.map(
          field =>
            `${labelOf(field)}: ${shown(row.before, field)} → ${shown(row.store, field)}`,
        );
      default:
        return [OUTLINE.map(field => shown(row.store, field)).join(' · ')];
    }
  }

  return (
    <Typography
      variant="body2"
      color={row.outcome === 'faulty' ? 'error' : 'textSecondary'}
      sx={{minWidth: 240, whiteSpace: 'pre-line', overflowWrap: 'anywhere'}}>
      {lines().join('\n')}
    </Typography>
  );
}

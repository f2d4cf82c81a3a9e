import {
  Button,
  Checkbox,
  FormHelperText,
  Stack,
  Typography,
} from '@mui/material';
import {useMemo, useState, type ReactElement} from 'react';
import {InputHelperText, useInput, useTranslate} from 'react-admin';
import type {Row} from '../../../domain/staff/records';
import {LocalTable} from '../components/PagedTable';
import {Pills} from '../components/Pills';
import {StoreColumns} from '../components/StoreColumns';
import {StoreFilters} from '../components/StoreFilters';
import {Waiting} from '../components/Waiting';
import {useFreshStores} from '../server/queries';
import {filterRows, type RowFilter} from '../server/rowFilter';

const VIEWS = ['chosen', 'notChosen'] as const;

/** Chooses `storeIds`: narrow by brand, prefecture or word and take them all, or tick one by one. */
export function StoresInput(): ReactElement {
  const t = useTranslate();
  const {field, fieldState} = useInput({source: 'storeIds'});
  const stores = useFreshStores();
  const [filter, setFilter] = useState<RowFilter>({});
  const [view, setView] = useState<(typeof VIEWS)[number]>();

  const chosen = useMemo(() => new Set<string>(field.value), [field.value]);
  const open = useMemo(
    () => filterRows(stores.data ?? [], {status: 'open'}),
    [stores.data],
  );
  const shown = useMemo(
    () =>
      filterRows(open, filter).filter(
        store => !view || chosen.has(store.id) === (view === 'chosen'),
      ),
    [open, filter, view, chosen],
  );

  if (!stores.isSuccess || !stores.isFetchedAfterMount) {
    return <Waiting on={stores} />;
  }

  function choose(rows: Row<'stores'>[], isWanted: boolean): void {
    const ids = new Set(rows.map(row => row.id));
    const others = [...chosen].filter(id => !ids.has(id));
    field.onChange(isWanted ? [...others, ...ids] : others);
  }

  return (
    <>
      <StoreFilters filter={filter} onChange={setFilter} />
      <Stack
        direction="row"
        sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1.5}}>
        <Button
          ref={field.ref}
          variant="outlined"
          onClick={() => choose(shown, true)}>
          {t('storePicker.addAll', {count: shown.length.toLocaleString()})}
        </Button>
        <Button onClick={() => choose(shown, false)}>
          {t('storePicker.removeAll')}
        </Button>
        <Typography variant="subtitle2" aria-live="polite" sx={{ml: 'auto'}}>
          {t('storePicker.total', {
            chosen: open
              .filter(store => chosen.has(store.id))
              .length.toLocaleString(),
            all: open.length.toLocaleString(),
          })}
        </Typography>
        <Pills values={VIEWS} selected={view} onSelect={setView} />
      </Stack>
      {fieldState.error?.message && (
        <FormHelperText error>
          <InputHelperText error={fieldState.error.message} />
        </FormHelperText>
      )}
      <LocalTable key={JSON.stringify([filter, view])} rows={shown} perPage={8}>
        <StoreColumns
          renderLead={store => (
            <Checkbox
              checked={chosen.has(store.id)}
              onChange={(_, isTicked) => choose([store], isTicked)}
              slotProps={{input: {'aria-label': store.name}}}
            />
          )}
        />
      </LocalTable>
    </>
  );
}

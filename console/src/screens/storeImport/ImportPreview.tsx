import {Alert, Button, Stack} from '@mui/material';
import {useMemo, useState, type ReactElement} from 'react';
import {DataTable, useTranslate} from 'react-admin';
import type {StoreTable} from '../../../../domain/staff/storeImport/headings';
import {
  OUTCOMES,
  planImport,
  storesToWrite,
  type ImportDefaults,
  type Outcome,
  type PlannedRow,
} from '../../../../domain/staff/storeImport/plan';
import {Badge} from '../../components/Badge';
import {LocalTable} from '../../components/PagedTable';
import {Pills} from '../../components/Pills';
import {Section} from '../../components/Section';
import {TwoLines} from '../../components/TwoLines';
import {Waiting} from '../../components/Waiting';
import {useFreshStores} from '../../server/queries';
import {ImportReport} from './ImportReport';
import {RowDetails} from './RowDetails';
import {useImportRun} from './useImportRun';

const Column = DataTable.Col<PlannedRow>;

interface Props {
  table: StoreTable;
  defaults: ImportDefaults;
}

export function ImportPreview({table, defaults}: Props): ReactElement {
  const t = useTranslate();
  const stores = useFreshStores();
  const run = useImportRun();
  const plan = useMemo(
    () => planImport(table.rows, stores.data ?? [], defaults),
    [table, stores.data, defaults],
  );

  return (
    <Section title="storeImport.preview">
      <ImportReport {...run} />
      {table.ignoredHeadings.length > 0 && (
        <Alert severity="info">
          {t('storeImport.ignored', {
            headings: table.ignoredHeadings.join(', '),
          })}
        </Alert>
      )}
      {stores.isSuccess && stores.isFetchedAfterMount ? (
        <PlanTable
          plan={plan}
          onImport={() => run.request.mutate(storesToWrite(plan))}
        />
      ) : (
        <Waiting on={stores} />
      )}
    </Section>
  );
}

function PlanTable({
  plan,
  onImport,
}: {
  plan: PlannedRow[];
  onImport(): void;
}): ReactElement {
  const t = useTranslate();
  const [shownOutcome, setShownOutcome] = useState<Outcome>();
  const counts = Object.fromEntries(
    OUTCOMES.map(outcome => [
      outcome,
      plan.filter(row => row.outcome === outcome).length,
    ]),
  );
  const toWrite = counts.new + counts.changed;

  // Faults come first, so that none hides on a later page.
  const rows = useMemo(
    () =>
      (shownOutcome ? [shownOutcome] : OUTCOMES)
        .flatMap(outcome => plan.filter(row => row.outcome === outcome))
        .map(row => ({...row, id: row.number})),
    [plan, shownOutcome],
  );

  return (
    <>
      {counts.faulty > 0 && (
        <Alert severity="warning">{t('storeImport.faultsLeftOut')}</Alert>
      )}
      <Stack
        direction="row"
        sx={{
          justifyContent: 'space-between',
          alignItems: 'center',
          flexWrap: 'wrap',
          gap: 1.5,
        }}>
        <Pills
          values={OUTCOMES}
          selected={shownOutcome}
          onSelect={setShownOutcome}
          counts={{...counts, all: plan.length}}
        />
        <Button variant="contained" disabled={toWrite === 0} onClick={onImport}>
          {toWrite === 0
            ? t('storeImport.nothingToImport')
            : t('storeImport.run', {
                smart_count: toWrite,
                count: toWrite.toLocaleString(),
              })}
        </Button>
      </Stack>
      <LocalTable key={shownOutcome} rows={rows} perPage={25}>
        <Column source="number" label="storeImport.row" />
        <Column
          source="outcome"
          label="app.status"
          render={row => <Badge status={row.outcome} />}
        />
        <Column source="name" render={row => <TwoLines title={row.name} />} />
        <Column
          label="storeImport.details"
          render={row => <RowDetails row={row} />}
        />
      </LocalTable>
    </>
  );
}

import AddIcon from '@mui/icons-material/Add';
import {Alert, Button, Stack} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {
  DataTable,
  ListBase,
  useListContext,
  useTranslate,
  type SortPayload,
} from 'react-admin';
import {Link} from 'react-router-dom';
import {MAX_LISTED} from '../../../domain/staff/calls';
import {COLLECTIONS} from '../../../domain/staff/records';
import type {ListMeta} from '../server/dataProvider';
import type {RowFilter} from '../server/rowFilter';
import {Badge} from './Badge';
import {Failure} from './Failure';
import {Page} from './Page';
import {PagedTable} from './PagedTable';
import {Pills} from './Pills';
import {RowActions} from './RowActions';
import {SearchField} from './SearchField';
import {StoreFilters} from './StoreFilters';
import {Waiting} from './Waiting';

const ROWS_PER_PAGE = 25;

interface Props {
  statuses: readonly string[];
  /** The columns that come before the status and the buttons. */
  children: ReactNode;
}

export function RecordList({
  sort,
  ...page
}: Props & {sort: SortPayload}): ReactElement {
  return (
    <ListBase
      sort={sort}
      perPage={ROWS_PER_PAGE}
      disableSyncWithLocation
      storeKey={false}
      // The page shows a failure itself, so react-admin need not add a notice.
      queryOptions={{onError() {}}}>
      <ListPage {...page} />
    </ListBase>
  );
}

function ListPage({statuses, children}: Props): ReactElement {
  const t = useTranslate();
  const list = useListContext();
  const {resource} = list;
  const filter: RowFilter = list.filterValues;
  const meta: ListMeta | undefined = list.meta;
  const collection = COLLECTIONS.find(name => name === resource);
  const isFiltered = Object.keys(filter).length > 0;

  return (
    <Page
      title={t(`resources.${resource}.name`)}
      note={resource !== 'stores' && t('app.japanTime')}
      actions={
        <Button
          variant="contained"
          component={Link}
          to={`/${resource}/create`}
          startIcon={<AddIcon />}>
          {t(`resources.${resource}.create`)}
        </Button>
      }>
      <Stack
        direction="row"
        sx={{justifyContent: 'space-between', flexWrap: 'wrap', gap: 1.5}}>
        <Pills
          values={statuses}
          selected={filter.status}
          counts={meta?.counts}
          onSelect={status => list.setFilters({...filter, status})}
        />
        {resource !== 'stores' && (
          <SearchField
            onSearch={words => list.setFilters({...filter, words})}
          />
        )}
      </Stack>
      {resource === 'stores' && (
        <StoreFilters filter={filter} onChange={list.setFilters} />
      )}
      {list.data ? (
        <>
          <Failure error={list.error} onRetry={list.refetch} />
          <PagedTable
            rowClick={collection ? 'edit' : 'show'}
            empty={isFiltered ? undefined : `resources.${resource}.empty`}>
            {children}
            <DataTable.Col
              source="status"
              label="app.status"
              render={row => <Badge status={row.status} />}
            />
            {collection && (
              <DataTable.Col label="">
                <RowActions collection={collection} />
              </DataTable.Col>
            )}
          </PagedTable>
        </>
      ) : (
        <Waiting on={list} />
      )}
      {meta?.leavesOutOlder && (
        <Alert severity="info">{t('app.latestOnly', {max: MAX_LISTED})}</Alert>
      )}
    </Page>
  );
}

import {Card} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {
  DataTable,
  ListContextProvider,
  Pagination,
  ResourceContextProvider,
  useList,
  useListContext,
  useTranslate,
  type RaRecord,
} from 'react-admin';
import {Empty} from './Empty';

interface Props {
  /** The message key for a table with no rows. */
  empty?: string;
  rowClick?: 'edit' | 'show';
  children: ReactNode;
}

/** Draws the list that it stands in. Its children are the columns. */
export function PagedTable({
  empty = 'app.nothingMatches',
  rowClick,
  children,
}: Props): ReactElement {
  const t = useTranslate();
  const {total} = useListContext();
  return (
    <Card sx={{overflowX: 'auto'}}>
      {total === 0 ? (
        <Empty text={t(empty)} />
      ) : (
        <>
          <DataTable
            bulkActionButtons={false}
            rowClick={rowClick ?? false}
            hover={Boolean(rowClick)}>
            {children}
          </DataTable>
          <Pagination rowsPerPageOptions={[]} />
        </>
      )}
    </Card>
  );
}

/** For store rows that are already in hand. Change its `key` to return to the first page. */
export function LocalTable({
  rows,
  perPage,
  ...table
}: Props & {rows: RaRecord[]; perPage: number}): ReactElement {
  const list = useList({data: rows, perPage, resource: 'stores'});
  return (
    <ResourceContextProvider value="stores">
      <ListContextProvider value={list}>
        <PagedTable {...table} />
      </ListContextProvider>
    </ResourceContextProvider>
  );
}

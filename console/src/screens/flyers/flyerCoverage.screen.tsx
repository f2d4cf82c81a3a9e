import AddIcon from '@mui/icons-material/Add';
import {Alert, Button, TextField} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {isRealDate, japanDate} from '../../../../domain/time';
import {Empty} from '../../components/Empty';
import {Figure} from '../../components/Figure';
import {Page} from '../../components/Page';
import {LocalTable} from '../../components/PagedTable';
import {SideBySide} from '../../components/Section';
import {StoreColumns} from '../../components/StoreColumns';
import {StoreFilters} from '../../components/StoreFilters';
import {Waiting} from '../../components/Waiting';
import {DATE_FIELD} from '../../forms/inputs';
import {useWording} from '../../locales/useWording';
import {useCall} from '../../server/calls';
import {useFreshStores} from '../../server/queries';
import {filterRows, type RowFilter} from '../../server/rowFilter';
import {weekFrom} from './weekFrom';

export function FlyerCoverage(): ReactElement {
  const t = useTranslate();
  const [date, setDate] = useState(japanDate(Date.now()));
  const [filter, setFilter] = useState<RowFilter>({status: 'open'});
  // A year that is still being typed reads as 0002, then 0020.
  const isWholeDate = isRealDate(date) && date.startsWith('20');
  return (
    <Page
      title={t('coverage.title')}
      note={t('coverage.note')}
      actions={
        <TextField
          {...DATE_FIELD}
          label={t('coverage.day')}
          value={date}
          onChange={event => setDate(event.target.value)}
          sx={{width: 240}}
        />
      }>
      <StoreFilters filter={filter} onChange={setFilter} />
      {isWholeDate ? (
        <MissedStores date={date} filter={filter} />
      ) : (
        <Empty text={t('problems.date')} />
      )}
    </Page>
  );
}

function MissedStores({
  date,
  filter,
}: {
  date: string;
  filter: RowFilter;
}): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  const call = useCall();
  const stores = useFreshStores();
  const covered = useQuery({
    queryKey: ['storesWithFlyer', date],
    queryFn: () => call('listStoresWithFlyer', {date}),
    gcTime: 0,
  });

  const {total, missed} = useMemo(() => {
    const coveredIds = new Set(covered.data?.storeIds);
    const found = filterRows(stores.data ?? [], filter);
    return {
      total: found.length,
      missed: found.filter(store => !coveredIds.has(store.id)),
    };
  }, [stores.data, covered.data, filter]);

  const awaited = [stores, covered].find(
    query => !query.isSuccess || !query.isFetchedAfterMount,
  );
  if (awaited) {
    return <Waiting on={awaited} />;
  }
  if (total === 0) {
    return <Empty text={t('app.nothingMatches')} />;
  }
  return (
    <>
      <SideBySide>
        <Figure label={t('coverage.covered')} value={total - missed.length} />
        <Figure
          label={t('coverage.missed')}
          value={missed.length}
          tone={missed.length > 0 ? 'error' : 'success'}
        />
      </SideBySide>
      {missed.length === 0 ? (
        <Alert severity="success">
          {t('coverage.noneMissed', {day: wording.day(date)})}
        </Alert>
      ) : (
        <>
          <Button
            variant="contained"
            component={Link}
            to="/flyers/create"
            state={{
              startWith: {
                ...weekFrom(date),
                storeIds: missed.map(store => store.id),
              },
            }}
            startIcon={<AddIcon />}
            sx={{alignSelf: 'start'}}>
            {t('coverage.createForMissed')}
          </Button>
          <LocalTable key={JSON.stringify(filter)} rows={missed} perPage={25}>
            <StoreColumns />
          </LocalTable>
        </>
      )}
    </>
  );
}

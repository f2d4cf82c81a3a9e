import type {ReactElement} from 'react';
import {DataTable, useTranslate} from 'react-admin';
import {CONTENT_STATUSES, type Row} from '../../../../domain/staff/records';
import {Period} from '../../components/Period';
import {Picture} from '../../components/Picture';
import {RecordList} from '../../components/RecordList';
import {TwoLines} from '../../components/TwoLines';
import {useWording} from '../../locales/useWording';

const Column = DataTable.Col<Row<'flyers'>>;

export function FlyerList(): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  return (
    <RecordList
      statuses={CONTENT_STATUSES}
      sort={{field: 'validFrom', order: 'DESC'}}>
      <Column
        source="title"
        render={flyer => (
          <TwoLines
            lead={<Picture url={flyer.pages[0]} width={44} height={60} />}
            title={flyer.title}
            line={t('resources.flyers.pageCount', {
              smart_count: flyer.pages.length,
            })}
          />
        )}
      />
      <Column
        source="validFrom"
        label="app.period"
        render={flyer => (
          <Period
            from={wording.day(flyer.validFrom)}
            to={wording.day(flyer.validTo)}
          />
        )}
      />
      <DataTable.NumberCol source="storeCount" label="resources.stores.name" />
    </RecordList>
  );
}

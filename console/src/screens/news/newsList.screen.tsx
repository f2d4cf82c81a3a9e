import type {ReactElement} from 'react';
import {DataTable, useTranslate} from 'react-admin';
import {isTargeted} from '../../../../domain/news';
import type {Row} from '../../../../domain/staff/records';
import {Picture} from '../../components/Picture';
import {RecordList} from '../../components/RecordList';
import {TwoLines} from '../../components/TwoLines';
import {useWording} from '../../locales/useWording';

// News has no end: it stays until it is withdrawn.
const STATUSES = ['scheduled', 'live', 'withdrawn'];
const ONE_LINE = {whiteSpace: 'nowrap'};
const Column = DataTable.Col<Row<'news'>>;

export function NewsList(): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  return (
    <RecordList
      statuses={STATUSES}
      sort={{field: 'publishedAt', order: 'DESC'}}>
      <Column
        source="title"
        render={news => (
          <TwoLines
            lead={<Picture url={news.imageUrl} width={72} height={44} />}
            title={news.title}
            line={news.summary}
          />
        )}
      />
      <Column
        label="resources.news.audience"
        sx={ONE_LINE}
        render={news =>
          t(
            isTargeted(news)
              ? 'resources.news.targeted'
              : 'resources.news.everyone',
          )
        }
      />
      <Column
        source="publishedAt"
        sx={ONE_LINE}
        render={news => wording.time(news.publishedAt)}
      />
    </RecordList>
  );
}

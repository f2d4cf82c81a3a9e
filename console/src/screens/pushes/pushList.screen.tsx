import OpenIcon from '@mui/icons-material/NotificationsOutlined';
import {IconButton} from '@mui/material';
import type {ReactElement} from 'react';
import {DataTable, useTranslate} from 'react-admin';
import type {Push} from '../../../../domain/staff/pushes';
import {RecordList} from '../../components/RecordList';
import {TwoLines} from '../../components/TwoLines';
import {useWording} from '../../locales/useWording';

const STATUSES: Push['status'][] = ['queued', 'sending', 'stopped', 'done'];
const Column = DataTable.Col<Push>;

export function PushList(): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  // Its click reaches the row, which lets a keyboard open the push.
  const openButton = (
    <IconButton color="primary" aria-label={t('ra.action.open')}>
      <OpenIcon />
    </IconButton>
  );
  return (
    <RecordList statuses={STATUSES} sort={{field: 'createdAt', order: 'DESC'}}>
      <Column
        source="title"
        render={push => (
          <TwoLines lead={openButton} title={push.title} line={push.body} />
        )}
      />
      <Column
        source="kind"
        render={push => t(`resources.pushes.kinds.${push.kind}`)}
      />
      <Column
        source="createdAt"
        render={push => wording.time(push.createdAt)}
      />
      <DataTable.NumberCol
        source="counts.sent"
        label="resources.pushes.counts.sent"
        disableSort
      />
    </RecordList>
  );
}

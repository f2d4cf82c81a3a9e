import CopyIcon from '@mui/icons-material/ContentCopy';
import EditIcon from '@mui/icons-material/EditOutlined';
import {IconButton, Stack, Tooltip} from '@mui/material';
import type {ReactElement} from 'react';
import {useRecordContext, useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import type {Collection, Row} from '../../../domain/staff/records';
import {WithdrawButton} from './WithdrawButton';

export function RowActions({
  collection,
}: {
  collection: Collection;
}): ReactElement | null {
  const t = useTranslate();
  const row = useRecordContext<Row>();
  if (!row) {
    return null;
  }
  return (
    // A click that reached the row would open the record.
    <Stack
      direction="row"
      onClick={event => event.stopPropagation()}
      sx={{justifyContent: 'flex-end', mx: -1}}>
      <Tooltip title={t('ra.action.edit')}>
        <IconButton component={Link} to={`/${collection}/${row.id}`}>
          <EditIcon />
        </IconButton>
      </Tooltip>
      <Tooltip title={t('actions.copy')}>
        <IconButton
          component={Link}
          to={`/${collection}/create?copyOf=${row.id}`}>
          <CopyIcon />
        </IconButton>
      </Tooltip>
      <WithdrawButton collection={collection} row={row} />
    </Stack>
  );
}

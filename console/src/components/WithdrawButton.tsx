import RestoreIcon from '@mui/icons-material/Restore';
import WithdrawIcon from '@mui/icons-material/VisibilityOffOutlined';
import {IconButton, Tooltip, Typography} from '@mui/material';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import type {Collection, Row} from '../../../domain/staff/records';
import {useCall} from '../server/calls';
import {rememberRow} from '../server/queries';
import {ConfirmDialog} from './ConfirmDialog';

interface Props {
  collection: Collection;
  row: Row & {title?: string; name?: string};
}

export function WithdrawButton({collection, row}: Props): ReactElement {
  const t = useTranslate();
  const call = useCall();
  const queryClient = useQueryClient();
  const [isAsking, setIsAsking] = useState(false);
  const isWithdrawn = row.status === 'withdrawn' || row.status === 'closed';
  const action = t(isWithdrawn ? 'actions.restore' : 'actions.withdraw');

  const request = useMutation({
    mutationFn: () =>
      call('setWithdrawn', {collection, id: row.id, withdrawn: !isWithdrawn}),
    onSuccess(saved) {
      setIsAsking(false);
      rememberRow(queryClient, collection, saved);
    },
  });

  return (
    <>
      <Tooltip title={action}>
        <IconButton onClick={() => setIsAsking(true)}>
          {isWithdrawn ? <RestoreIcon /> : <WithdrawIcon />}
        </IconButton>
      </Tooltip>
      {isAsking && (
        <ConfirmDialog
          title={row.title ?? row.name ?? ''}
          action={action}
          request={request}
          onClose={() => setIsAsking(false)}>
          <Typography>
            {t(
              isWithdrawn
                ? 'actions.restoreEffect'
                : `resources.${collection}.withdrawEffect`,
            )}
          </Typography>
        </ConfirmDialog>
      )}
    </>
  );
}

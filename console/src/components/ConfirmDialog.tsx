import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {Failure} from './Failure';

interface Props {
  title: string;
  action: string;
  /** The call that confirming makes. A failure stays in the dialog, to be tried again. */
  request: {mutate(): void; isPending: boolean; error: unknown};
  onClose(): void;
  children: ReactNode;
}

export function ConfirmDialog({
  title,
  action,
  request,
  onClose,
  children,
}: Props): ReactElement {
  const t = useTranslate();
  return (
    <Dialog
      open
      fullWidth
      maxWidth="xs"
      onClose={request.isPending ? undefined : onClose}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent sx={{display: 'grid', gap: 2}}>
        {children}
        <Failure error={request.error} />
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose} disabled={request.isPending}>
          {t('ra.action.cancel')}
        </Button>
        <Button
          variant="contained"
          loading={request.isPending}
          onClick={() => request.mutate()}>
          {action}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

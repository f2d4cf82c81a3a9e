import {
  Alert,
  Dialog,
  DialogContent,
  DialogTitle,
  LinearProgress,
  Typography,
} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {Failure} from '../../components/Failure';
import type {ImportRun} from './useImportRun';

/** An import's progress while it runs, and then how it ended. */
export function ImportReport({request, done}: ImportRun): ReactElement | null {
  const t = useTranslate();
  if (request.isIdle) {
    return null;
  }
  const total = request.variables.length;
  const progress = {done: done.toLocaleString(), total: total.toLocaleString()};

  if (request.isPending) {
    return (
      <Dialog open fullWidth maxWidth="xs">
        <DialogTitle>{t('storeImport.running')}</DialogTitle>
        <DialogContent>
          <LinearProgress
            variant="determinate"
            value={(100 * done) / total}
            aria-label={t('storeImport.running')}
          />
          <Typography sx={{mt: 1}}>
            {t('storeImport.progress', progress)}
          </Typography>
        </DialogContent>
      </Dialog>
    );
  }
  if (request.isError) {
    return (
      <>
        <Failure error={request.error} />
        <Alert severity="warning">
          {t('storeImport.interrupted', progress)}
        </Alert>
      </>
    );
  }
  const conflicts = request.data;
  return (
    <>
      <Alert severity="success">
        {t('storeImport.finished', {
          count: (total - conflicts.length).toLocaleString(),
        })}
      </Alert>
      {conflicts.length > 0 && (
        <Alert severity="warning">
          {t('storeImport.conflicts', {names: conflicts.join(', ')})}
        </Alert>
      )}
    </>
  );
}

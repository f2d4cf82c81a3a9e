import {Alert, Button} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {reasonOf} from '../server/calls';

interface Props {
  /** Nothing is drawn while this is null. */
  error: unknown;
  onRetry?: () => void;
}

export function Failure({error, onRetry}: Props): ReactElement | null {
  const t = useTranslate();
  if (!error) {
    return null;
  }
  return (
    <Alert
      severity="error"
      action={
        onRetry && (
          <Button color="inherit" onClick={() => onRetry()}>
            {t('app.retry')}
          </Button>
        )
      }>
      {t(`failures.${reasonOf(error)}`, {_: t('failures.serverFault')})}
    </Alert>
  );
}

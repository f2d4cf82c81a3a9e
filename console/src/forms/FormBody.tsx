import {Alert, Button, Stack} from '@mui/material';
import type {KeyboardEvent, ReactElement, ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {useFormState} from 'react-hook-form';
import {Link} from 'react-router-dom';
import {useLeaveGuard} from './useLeaveGuard';

interface Props {
  action: string;
  cancelTo: string;
  isBusy?: boolean;
  failure?: ReactNode;
  children: ReactNode;
}

// Saving publishes, so Enter in a search or a title must not do it.
function keepEnterFromSaving(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.target instanceof HTMLInputElement) {
    event.preventDefault();
  }
}

/** A form's sections, over a bar that stays in sight with its buttons and what went wrong. */
export function FormBody({
  action,
  cancelTo,
  isBusy,
  failure,
  children,
}: Props): ReactElement {
  const t = useTranslate();
  const {dirtyFields, errors} = useFormState();
  const hasProblems = Object.keys(errors).length > 0;
  // `isDirty` also turns true when an input only fills in its own default.
  useLeaveGuard(Object.keys(dirtyFields).length > 0);
  return (
    <Stack onKeyDown={keepEnterFromSaving} sx={{gap: 2.5}}>
      {children}
      <Stack
        direction="row"
        sx={{
          position: 'sticky',
          bottom: 0,
          zIndex: 3,
          alignItems: 'center',
          gap: 1.5,
          py: 1.5,
          mb: -3,
          bgcolor: 'background.default',
          borderTop: 1,
          borderColor: 'divider',
        }}>
        {failure ||
          (hasProblems && (
            <Alert severity="error">{t('form.hasProblems')}</Alert>
          ))}
        <Button component={Link} to={cancelTo} sx={{ml: 'auto'}}>
          {t('ra.action.cancel')}
        </Button>
        <Button
          type="submit"
          variant="contained"
          loading={isBusy}
          sx={{minWidth: 140}}>
          {action}
        </Button>
      </Stack>
    </Stack>
  );
}

import {Skeleton, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {Failure} from './Failure';

const PULSING_ROWS = [1, 2, 3, 4];

/** Stands in for data that has not come: pulsing rows, or the cause with Retry. */
export function Waiting({
  on,
}: {
  on: {error?: unknown; refetch(): unknown};
}): ReactElement {
  const t = useTranslate();
  if (on.error) {
    return <Failure error={on.error} onRetry={on.refetch} />;
  }
  return (
    <Stack role="status" aria-label={t('ra.page.loading')} sx={{gap: 1.5}}>
      {PULSING_ROWS.map(row => (
        <Skeleton key={row} variant="rounded" height={56} />
      ))}
    </Stack>
  );
}

import {Chip} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {tint} from '../layout/theme';

const TONES: Record<
  string,
  'success' | 'primary' | 'warning' | 'error' | undefined
> = {
  live: 'success',
  open: 'success',
  done: 'success',
  new: 'success',
  scheduled: 'primary',
  queued: 'primary',
  sending: 'primary',
  changed: 'primary',
  stopped: 'warning',
  withdrawn: 'error',
  closed: 'error',
  faulty: 'error',
};

export function Badge({status}: {status: string}): ReactElement {
  const t = useTranslate();
  const tone = TONES[status];
  return (
    <Chip
      size="small"
      label={t(`statuses.${status}`)}
      sx={({palette}) => {
        const color = tone ? palette[tone].main : palette.text.secondary;
        return {color, bgcolor: tint(color)};
      }}
    />
  );
}

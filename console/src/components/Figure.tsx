import {Card, Typography} from '@mui/material';
import type {ReactElement} from 'react';

interface Props {
  label: string;
  value: number;
  note?: string;
  tone?: 'success' | 'error';
}

export function Figure({label, value, note, tone}: Props): ReactElement {
  return (
    <Card
      role="group"
      aria-label={label}
      sx={{p: 2.5, borderRadius: '20px', alignSelf: 'stretch'}}>
      <Typography variant="overline" color="primary">
        {label}
      </Typography>
      <Typography variant="h3" color={tone}>
        {value.toLocaleString()}
      </Typography>
      {note && (
        <Typography variant="body2" color="textSecondary">
          {note}
        </Typography>
      )}
    </Card>
  );
}

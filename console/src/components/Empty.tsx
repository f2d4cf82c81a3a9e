import InboxIcon from '@mui/icons-material/InboxOutlined';
import {Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';

export function Empty({text}: {text: string}): ReactElement {
  return (
    <Stack sx={{alignItems: 'center', gap: 1, p: 5, color: 'text.secondary'}}>
      <InboxIcon fontSize="large" />
      <Typography>{text}</Typography>
    </Stack>
  );
}

import {Box, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

interface Props {
  title: string;
  note?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({title, note, actions, children}: Props): ReactElement {
  return (
    <Stack sx={{gap: 2.5, maxWidth: 1280}}>
      <Stack
        direction="row"
        sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1.5, minHeight: 44}}>
        <Box sx={{flex: '1 1 240px'}}>
          <Typography variant="h1">{title}</Typography>
          {note && (
            <Typography variant="body2" color="textSecondary" sx={{mt: 0.5}}>
              {note}
            </Typography>
          )}
        </Box>
        {actions}
      </Stack>
      {children}
    </Stack>
  );
}

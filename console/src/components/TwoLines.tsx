import {Box, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

interface Props {
  lead?: ReactNode;
  title: string;
  line?: string;
}

/** A table cell's title over one muted line. */
export function TwoLines({lead, title, line}: Props): ReactElement {
  return (
    <Stack direction="row" sx={{alignItems: 'center', gap: 1.5, minWidth: 220}}>
      {lead}
      <Box sx={{display: 'grid', overflowWrap: 'anywhere'}}>
        <Typography variant="subtitle2">{title}</Typography>
        <Typography variant="body2" color="textSecondary" noWrap>
          {line}
        </Typography>
      </Box>
    </Stack>
  );
}

import {Typography} from '@mui/material';
import type {ReactElement} from 'react';

export function Period({from, to}: {from: string; to: string}): ReactElement {
  return (
    <>
      <Typography variant="body2" noWrap>
        {from}
      </Typography>
      <Typography variant="body2" color="textSecondary" noWrap>
        – {to}
      </Typography>
    </>
  );
}

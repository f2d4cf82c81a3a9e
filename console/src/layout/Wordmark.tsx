import {Box, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {ON_BRAND} from './theme';

const LOGO = new URL('./logo.svg', import.meta.url).href;

export function Wordmark(): ReactElement {
  const t = useTranslate();
  return (
    <Stack direction="row" sx={{alignItems: 'center', gap: 1.5, flex: 1}}>
      <link rel="icon" href={LOGO} />
      <Box
        component="img"
        src={LOGO}
        alt=""
        sx={{width: 34, p: 0.5, borderRadius: 0.8, bgcolor: ON_BRAND}}
      />
      <Typography sx={{fontSize: 17, fontWeight: 900, letterSpacing: '0.14em'}}>
        {t('app.name')}
      </Typography>
      <Typography noWrap>{t('app.console')}</Typography>
    </Stack>
  );
}

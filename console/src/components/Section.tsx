import {Box, Card, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {useTranslate} from 'react-admin';

interface Props {
  /** The title and the note are message keys. */
  title: string;
  note?: string;
  children: ReactNode;
}

export function Section({title, note, children}: Props): ReactElement {
  const t = useTranslate();
  return (
    <Card component="section" aria-label={t(title)} sx={{p: 2.5}}>
      <Typography variant="h2">{t(title)}</Typography>
      {note && (
        <Typography variant="body2" color="textSecondary" sx={{mt: 0.5}}>
          {t(note)}
        </Typography>
      )}
      <Stack sx={{mt: 2.5, gap: 1.5}}>{children}</Stack>
    </Card>
  );
}

/** Equal columns, which stack when the window is narrow. */
export function SideBySide({children}: {children: ReactNode}): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: 'repeat(auto-fit, minmax(190px, 1fr))',
        gap: 1.5,
        alignItems: 'start',
      }}>
      {children}
    </Box>
  );
}

import {Card, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {BRAND_FILL} from '../../layout/theme';

export function PushPreview({
  title,
  body,
}: {
  title: string;
  body: string;
}): ReactElement {
  const t = useTranslate();
  return (
    <Card
      sx={{
        p: 2,
        borderLeft: `4px solid ${BRAND_FILL}`,
        overflowWrap: 'anywhere',
        whiteSpace: 'pre-line',
      }}>
      <Typography variant="overline" color="primary">
        {t('app.name')}
      </Typography>
      <Typography variant="subtitle2">{title}</Typography>
      <Typography variant="body2">{body}</Typography>
    </Card>
  );
}

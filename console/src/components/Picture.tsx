import BrokenImageIcon from '@mui/icons-material/BrokenImageOutlined';
import ImageIcon from '@mui/icons-material/ImageOutlined';
import {Avatar} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {isImageUrl} from '../../../domain/staff/fields';
import {tint} from '../layout/theme';

interface Props {
  url: string | null | undefined;
  width: number;
  height: number;
  alt?: string;
}

export function Picture({url, width, height, alt = ''}: Props): ReactElement {
  const t = useTranslate();
  const address = url?.trim() ?? '';
  return (
    <Avatar
      variant="rounded"
      src={isImageUrl(address) ? address : undefined}
      alt={alt}
      sx={{
        width,
        height,
        bgcolor: ({palette}) => tint(palette.primary.main),
        '& img': {objectFit: 'contain'},
      }}>
      {address ? (
        <BrokenImageIcon color="error" titleAccess={t('form.pictureFailed')} />
      ) : (
        <ImageIcon color="primary" />
      )}
    </Avatar>
  );
}

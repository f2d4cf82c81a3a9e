import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import {Button} from '@mui/material';
import type {ReactElement} from 'react';
import {downloadCSV, useTranslate} from 'react-admin';

const COLUMNS = [
  'id',
  'brand',
  'name',
  'prefecture',
  'address',
  'phone',
  'hoursText',
  'lat',
  'lng',
  'hasPharmacy',
  'active',
];

// Without this mark, Excel opens UTF-8 as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';

export function TemplateButton(): ReactElement {
  const t = useTranslate();
  const headings = COLUMNS.map(column =>
    t(`resources.stores.fields.${column}`),
  );
  return (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      onClick={() =>
        downloadCSV(
          `${BYTE_ORDER_MARK}${headings.join(',')}\r\n`,
          'nazuna-stores',
        )
      }>
      {t('storeImport.template')}
    </Button>
  );
}

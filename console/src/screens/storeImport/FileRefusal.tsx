import {Alert} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {MAX_STORES} from '../../../../domain/staff/fields';
import type {TableProblem} from '../../../../domain/staff/storeImport/headings';
import {MAX_FILE_MEGABYTES, type FileProblem} from './readSheets';

export const LIMITS = {
  megabytes: MAX_FILE_MEGABYTES,
  rows: MAX_STORES.toLocaleString(),
};

export function FileRefusal({
  problem,
  ...facts
}: FileProblem | TableProblem): ReactElement {
  const t = useTranslate();
  return (
    <Alert severity="error">
      {t(`storeImport.refusals.${problem}`, {...LIMITS, ...facts})}
    </Alert>
  );
}

import {Checkbox, FormControlLabel, MenuItem, TextField} from '@mui/material';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {readStoreTable} from '../../../../domain/staff/storeImport/headings';
import type {ImportDefaults} from '../../../../domain/staff/storeImport/plan';
import {Section, SideBySide} from '../../components/Section';
import {useWording} from '../../locales/useWording';
import {FileRefusal} from './FileRefusal';
import {ImportPreview} from './ImportPreview';
import type {Sheet} from './readSheets';

/** Which sheet to read and what to fill in, over the preview that follows from them. */
export function ImportSettings({sheets}: {sheets: Sheet[]}): ReactElement {
  const t = useTranslate();
  const {brandChoices, prefectureChoices} = useWording();
  const tables = useMemo(
    () => sheets.map(sheet => readStoreTable(sheet.rows)),
    [sheets],
  );
  const firstWithStores = Math.max(
    0,
    tables.findIndex(found => 'rows' in found),
  );
  const [sheetIndex, setSheetIndex] = useState(firstWithStores);
  const [defaults, setDefaults] = useState<ImportDefaults>({});
  const table = tables[sheetIndex] ?? {problem: 'noHeadings'};

  const renderDefault = (
    field: 'brand' | 'prefecture',
    choices: {id: string; name: string}[],
  ): ReactElement => (
    <TextField
      select
      label={t(`resources.stores.fields.${field}`)}
      value={defaults[field] ?? ''}
      onChange={event =>
        setDefaults({...defaults, [field]: event.target.value || undefined})
      }>
      <MenuItem value="">{t('storeImport.noDefault')}</MenuItem>
      {choices.map(({id, name}) => (
        <MenuItem key={id} value={id}>
          {name}
        </MenuItem>
      ))}
    </TextField>
  );

  return (
    <>
      {sheets.length > 1 && (
        <TextField
          select
          label={t('storeImport.sheet')}
          helperText={t('storeImport.sheetHint', {count: sheets.length})}
          value={sheetIndex}
          onChange={event => setSheetIndex(Number(event.target.value))}>
          {sheets.map(({name}, index) => (
            <MenuItem key={name} value={index}>
              {name}
            </MenuItem>
          ))}
        </TextField>
      )}
      {'problem' in table ? (
        <FileRefusal {...table} />
      ) : (
        <>
          <Section title="storeImport.defaults" note="storeImport.defaultsHint">
            <SideBySide>
              {renderDefault('brand', brandChoices)}
              {renderDefault('prefecture', prefectureChoices)}
              <FormControlLabel
                label={t('resources.stores.fields.hasPharmacy')}
                control={
                  <Checkbox
                    onChange={(_, hasPharmacy) =>
                      setDefaults({...defaults, hasPharmacy})
                    }
                  />
                }
                sx={{alignSelf: 'center', m: 0}}
              />
            </SideBySide>
          </Section>
          <ImportPreview key={sheetIndex} table={table} defaults={defaults} />
        </>
      )}
    </>
  );
}

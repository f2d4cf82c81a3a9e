import {Autocomplete, Stack, TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {PREFECTURES} from '../../../domain/prefectures';
import {BRANDS} from '../../../domain/stores';
import {useWording} from '../locales/useWording';
import type {RowFilter} from '../server/rowFilter';
import {Pills} from './Pills';
import {SearchField} from './SearchField';

interface Props {
  filter: RowFilter;
  onChange(filter: RowFilter): void;
}

export function StoreFilters({filter, onChange}: Props): ReactElement {
  const t = useTranslate();
  const wording = useWording();
  return (
    <Stack
      direction="row"
      sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1.5}}>
      <Pills
        values={BRANDS}
        selected={filter.brand}
        onSelect={brand => onChange({...filter, brand})}
        nameOf={wording.brand}
        allName={t('storePicker.bothBrands')}
      />
      <Autocomplete
        multiple
        autoHighlight
        size="small"
        options={PREFECTURES}
        getOptionLabel={wording.prefecture}
        onChange={(_, prefectures) => onChange({...filter, prefectures})}
        openText={t('ra.action.open')}
        closeText={t('ra.action.close')}
        clearText={t('ra.action.clear_input_value')}
        noOptionsText={t('app.nothingMatches')}
        renderInput={input => (
          <TextField {...input} label={t('storePicker.prefectures')} />
        )}
        sx={{flex: '1 1 220px'}}
      />
      <SearchField onSearch={words => onChange({...filter, words})} />
    </Stack>
  );
}

import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {TextInput, useTranslate, type TextInputProps} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {japanClock, MINUTE, type Instant} from '../../../domain/time';
import {Picture} from '../components/Picture';

// Without a maximum, the browser takes six digits for the year.
const LAST_DAY = '2099-12-31';

export const DATE_FIELD = {
  type: 'date',
  slotProps: {inputLabel: {shrink: true}, htmlInput: {max: LAST_DAY}},
};

/** Japan's clock, whatever the computer's zone. An end lasts through its last minute. */
export function JapanTimeInput({
  source,
  isEnd,
}: {
  source: string;
  isEnd?: boolean;
}): ReactElement {
  return (
    <TextInput
      source={source}
      type="datetime-local"
      format={(at?: Instant | null) => (at ? japanClock(at) : '')}
      parse={(clock: string) =>
        clock ? Date.parse(`${clock}+09:00`) + (isEnd ? MINUTE - 1 : 0) : null
      }
      slotProps={{
        inputLabel: {shrink: true},
        htmlInput: {max: `${LAST_DAY}T23:59`},
      }}
    />
  );
}

/** A text field, because a number field silently drops full-width digits. */
export function DigitsInput(props: TextInputProps): ReactElement {
  return (
    <TextInput {...props} slotProps={{htmlInput: {inputMode: 'decimal'}}} />
  );
}

export function ImageUrlInput(): ReactElement {
  const t = useTranslate();
  const url: string | null = useWatch({name: 'imageUrl'});
  return (
    <Stack direction="row" sx={{gap: 1.5, alignItems: 'start'}}>
      <TextInput source="imageUrl" type="url" helperText="form.imageHint" />
      <Picture url={url} width={160} height={90} alt={t('form.preview')} />
    </Stack>
  );
}

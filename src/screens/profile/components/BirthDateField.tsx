import {useState, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import * as v from 'valibot';
import {dateSchema} from '../../../../domain/fields';
import {
  EARLIEST_BIRTH_DATE,
  type TypedProfile,
} from '../../../../domain/profile';
import {FormField} from '../../../components/FormField';
import {IconButton} from '../../../components/IconButton';
import {useLanguage} from '../../../context/languageContext';
import {useIsDark} from '../../../context/paletteContext';
import {useServices} from '../../../context/servicesContext';
import {useToday} from '../../../hooks/useClock';

const typedDateOrMidLife = v.fallback(dateSchema, '1985-01-01');

/** Eight digits are quicker than scrolling through decades, so the picker is the second way. */
export function BirthDateField(): ReactNode {
  const {t} = useTranslation();
  const {DatePicker} = useServices().views;
  const language = useLanguage();
  const dark = useIsDark();
  const today = useToday();
  const {control, setValue} = useFormContext<{profile: TypedProfile}>();
  const typed = useWatch({control, name: 'profile.birthDate'});
  const [picking, setPicking] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setPicking(!picking);
  }

  return (
    <>
      <FormField
        name="profile.birthDate"
        label={t('profile.birthDate')}
        hint={t('profile.birthDateHint')}
        inputMode="numeric"
        autoComplete="birthdate-full"
        end={
          <IconButton
            icon={picking ? 'check' : 'calendar-outline'}
            label={t(picking ? 'common.close' : 'profile.pickDate')}
            onPress={togglePicker}
          />
        }
      />
      {picking && (
        <DatePicker
          value={v.parse(typedDateOrMidLife, typed)}
          earliest={EARLIEST_BIRTH_DATE}
          latest={today}
          language={language}
          dark={dark}
          onPick={date =>
            setValue('profile.birthDate', date, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceChips} from '../../../components/ChoiceChips';
import {Row} from '../../../components/RowCard';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {
  LANGUAGE_CHOICES,
  preferencesChanged,
  THEME_CHOICES,
} from '../../../features/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useRedux';

const CHOICES = {language: LANGUAGE_CHOICES, theme: THEME_CHOICES};

export function DisplayGroup(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const [setting, setSetting] = useState<keyof typeof CHOICES | null>(null);
  return (
    <>
      <RowGroup heading={t('settings.display')}>
        <Row
          icon="translate"
          title={t('settings.language')}
          detail={t(`settings.choices.${preferences.language}`)}
          onPress={() => setSetting('language')}
        />
        <Row
          icon="theme-light-dark"
          title={t('settings.theme')}
          detail={t(`settings.choices.${preferences.theme}`)}
          onPress={() => setSetting('theme')}
        />
      </RowGroup>
      {setting && (
        <Sheet
          title={t(`settings.${setting}`)}
          onClose={() => setSetting(null)}>
          <ChoiceChips
            label={t(`settings.${setting}`)}
            choices={CHOICES[setting]}
            chosen={preferences[setting]}
            nameOf={choice => t(`settings.choices.${choice}`)}
            onChoose={choice => {
              dispatch(preferencesChanged({[setting]: choice}));
              setSetting(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

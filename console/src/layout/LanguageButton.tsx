import TranslateIcon from '@mui/icons-material/Translate';
import {Button} from '@mui/material';
import {useEffect, type ReactElement} from 'react';
import {useLocaleState, useTranslate} from 'react-admin';
import {mayLeave} from '../forms/useLeaveGuard';

/** react-admin starts the page afresh in a new language, so this counts as leaving it. */
export function LanguageButton(): ReactElement {
  const t = useTranslate();
  const [locale, setLocale] = useLocaleState();
  const other =
    locale === 'ja'
      ? {locale: 'en', name: 'English'}
      : {locale: 'ja', name: '日本語'};

  useEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);

  return (
    <Button
      color="inherit"
      lang={other.locale}
      startIcon={<TranslateIcon />}
      onClick={() => mayLeave(t) && setLocale(other.locale)}>
      {other.name}
    </Button>
  );
}

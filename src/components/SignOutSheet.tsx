import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Sheet} from './Sheet';

interface Props {
  onConfirm(): void;
  onClose(): void;
}

export function SignOutSheet({onConfirm, onClose}: Props): ReactNode {
  const {t} = useTranslation();

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={t('account.signOutTitle')}
      action={{label: t('account.signOutConfirm'), onPress: confirm}}
      onClose={onClose}>
      <AppText tone="muted">{t('account.signOutMessage')}</AppText>
    </Sheet>
  );
}

import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components/RowCard';
import {RowGroup} from '../../../components/RowGroup';
import {SignOutSheet} from '../../../components/SignOutSheet';
import {useAppDispatch} from '../../../hooks/useRedux';
import {signOut} from '../../../sync/signIn';
import {DeleteAccountModal} from '../deleteAccount.modal';

export function AccountGroup(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [confirming, setConfirming] = useState<'signOut' | 'delete' | null>(
    null,
  );
  const close = (): void => setConfirming(null);
  return (
    <>
      <RowGroup heading={t('account.title')}>
        <Row
          icon="logout"
          title={t('account.signOut')}
          onPress={() => setConfirming('signOut')}
        />
        <Row
          icon="account-remove-outline"
          tone="bad"
          title={t('account.delete')}
          onPress={() => setConfirming('delete')}
        />
      </RowGroup>
      {confirming === 'signOut' && (
        <SignOutSheet onConfirm={() => dispatch(signOut())} onClose={close} />
      )}
      {confirming === 'delete' && <DeleteAccountModal onClose={close} />}
    </>
  );
}

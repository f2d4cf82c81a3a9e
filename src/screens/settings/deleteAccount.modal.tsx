import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandPanel} from '../../components/BrandPanel';
import {Callout, FailureCallout} from '../../components/Callout';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../context/toastContext';
import {selectCard} from '../../features/memberSlice';
import {useAppSelector} from '../../hooks/useRedux';
import {useDeleteAccountMutation} from '../../services/accountApi';
import {useRefreshCardQuery} from '../../services/cardApi';
import {failureOf} from '../../services/failure';
import {figure, groupsOfFour, yen} from '../../utils/format';

export function DeleteAccountModal({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const card = useAppSelector(selectCard);
  const [deleteAccount, request] = useDeleteAccountMutation();
  // The member decides by this balance, so it is fetched afresh.
  useRefreshCardQuery(undefined, {
    skip: !card,
    refetchOnMountOrArgChange: true,
  });

  async function confirm(): Promise<void> {
    const {error} = await deleteAccount();
    if (!error) {
      toast({tone: 'good', title: t('account.deleted')});
    }
  }

  return (
    <Sheet
      title={t('account.deleteTitle')}
      action={{
        label: t('account.deleteConfirm'),
        look: 'destructive',
        busy: request.isLoading,
        onPress: confirm,
      }}
      onClose={onClose}>
      <FailureCallout failure={failureOf(request.error)} />
      {card && (
        <>
          <BrandPanel>
            <View className="gap-1 p-4">
              <AppText kind="capitals" tone="onBrand">
                {t('account.cardNumber')}
              </AppText>
              <AppText kind="title" tone="onBrand" selectable>
                {groupsOfFour(card.cardNumber)}
              </AppText>
              <AppText tone="onBrand">
                {t('account.cardHolds', {
                  yen: yen(card.balanceYen),
                  points: figure(card.pointBalance),
                })}
              </AppText>
            </View>
          </BrandPanel>
          <Callout
            icon="pencil-outline"
            tone="caution"
            title={t('account.noteNumber')}
            detail={t('account.cardStays')}
          />
        </>
      )}
      <AppText tone="muted">{t('account.deleteMessage')}</AppText>
    </Sheet>
  );
}

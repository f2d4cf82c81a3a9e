import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  CHECK_IN_MILES,
  MAX_CHECK_INS_PER_DAY,
} from '../../../../domain/checkIn';
import {WideButton} from '../../../components/WideButton';
import {AppText} from '../../../components/AppText';
import {IconTile} from '../../../components/Icon';
import {Panel} from '../../../components/Panel';
import {useToast} from '../../../context/toastContext';
import {usePermission} from '../../../hooks/usePermission';
import {failureOf} from '../../../services/failure';
import {useCheckInMutation} from '../../../services/milesApi';
import {useCheckInChance} from './useCheckInChance';

export function CheckInPanel({
  checkedInStoreIds,
}: {
  checkedInStoreIds: string[];
}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const permission = usePermission('location');
  const chance = useCheckInChance(checkedInStoreIds);
  const [checkIn, request] = useCheckInMutation();
  const blocked = 'obstacle' in chance;

  async function submit(): Promise<void> {
    if (blocked) {
      return;
    }
    const failure = failureOf((await checkIn(chance.input)).error);
    toast(
      failure
        ? {tone: 'bad', title: t(`failure.${failure}`)}
        : {
            tone: 'good',
            title: t('miles.earned', {count: CHECK_IN_MILES}),
            detail: t('checkIn.done', {name: chance.storeName}),
          },
    );
  }

  return (
    <Panel shape="chart">
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile name="map-marker-check-outline" tone="good" />
          <View className="flex-1">
            <AppText role="heading" kind="row">
              {t('checkIn.title')}
            </AppText>
            <AppText kind="small" tone="muted">
              {t('checkIn.tally', {
                miles: CHECK_IN_MILES,
                done: checkedInStoreIds.length,
                max: MAX_CHECK_INS_PER_DAY,
              })}
            </AppText>
          </View>
        </View>
        {blocked && <AppText tone="muted">{chance.obstacle}</AppText>}
        <WideButton
          look={
            !blocked && checkedInStoreIds.includes(chance.input.storeId)
              ? 'tinted'
              : 'solid'
          }
          label={
            blocked
              ? t('checkIn.action')
              : t('checkIn.actionAt', {name: chance.storeName})
          }
          disabled={blocked}
          busy={request.isLoading}
          onPress={submit}
        />
        {permission.status && permission.status !== 'granted' && (
          <WideButton
            look="plain"
            label={t('location.allow')}
            onPress={permission.allow}
          />
        )}
      </View>
    </Panel>
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {milesMissing, openRewards} from '../../../../domain/coupons';
import {AppText} from '../../../components/AppText';
import {BrandPanel} from '../../../components/BrandPanel';
import {IconTile} from '../../../components/Icon';
import {usePalette} from '../../../context/paletteContext';
import {useCoupons} from '../../../hooks/useCoupons';
import {figure} from '../../../utils/format';

export function BalancePanel({balance}: {balance: number}): ReactNode {
  const {t} = useTranslation();
  const {onBrand, onBrandFaint} = usePalette();
  const next = openRewards(useCoupons().data ?? []).find(
    reward => reward.milesCost > balance,
  );
  return (
    <BrandPanel>
      <View className="gap-2 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile name="trophy-outline" tone="onBrand" size={52} />
          <View accessible className="flex-1">
            <AppText kind="capitals" tone="onBrand">
              {t('miles.balance')}
            </AppText>
            <AppText kind="hero" tone="onBrand">
              {figure(balance)}
            </AppText>
          </View>
        </View>
        {next && (
          <>
            <View
              className="h-2 overflow-hidden rounded-full"
              style={{backgroundColor: onBrandFaint}}>
              <View
                className="h-2 rounded-full"
                style={{
                  backgroundColor: onBrand,
                  width: `${(100 * balance) / next.milesCost}%`,
                }}
              />
            </View>
            <AppText kind="small" tone="onBrand">
              {t('rewards.next', {
                count: milesMissing(next, balance),
                title: next.title,
              })}
            </AppText>
          </>
        )}
      </View>
    </BrandPanel>
  );
}

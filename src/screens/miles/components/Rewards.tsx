import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {milesMissing, openRewards} from '../../../../domain/coupons';
import {Row} from '../../../components/RowCard';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useCoupons} from '../../../hooks/useCoupons';

export function Rewards({balance}: {balance: number}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rewards = openRewards(useCoupons().data ?? []);
  if (rewards.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('rewards.title')}</SectionTitle>
      <RowGroup>
        {rewards.map(reward => {
          const missing = milesMissing(reward, balance);
          const reach =
            missing > 0
              ? t('rewards.toGo', {count: missing})
              : t('rewards.ready');
          return (
            <Row
              key={reward.id}
              icon={missing > 0 ? 'gift-outline' : 'gift-open-outline'}
              tone={missing > 0 ? 'accent' : 'good'}
              title={reward.title}
              detail={`${t('miles.count', {count: reward.milesCost})} · ${reach}`}
              onPress={() =>
                navigation.navigate('CouponDetail', {couponId: reward.id})
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}

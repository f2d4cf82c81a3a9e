import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isOver, type MemberCoupon} from '../../../domain/coupons';
import {Chip, ChipStrip} from '../../components/Chip';
import {SavedList} from '../../components/SavedList';
import {useCoupons} from '../../hooks/useCoupons';
import {CouponCard} from './components/CouponCard';

const FILTERS = ['all', 'acquired', 'used'] as const;
type Filter = (typeof FILTERS)[number];

export function CouponsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const coupons = useCoupons();
  const [chosen, setChosen] = useState<Filter>('all');
  const matching = (filter: Filter): MemberCoupon[] | null =>
    coupons.data
      ?.filter(coupon => filter === 'all' || coupon.state === filter)
      .sort((a, b) => Number(isOver(a)) - Number(isOver(b))) ?? null;

  return (
    <SavedList
      source={{...coupons, data: matching(chosen)}}
      shape="cards"
      empty={{
        icon: 'ticket-percent-outline',
        message: t(`coupons.empty.${chosen}`),
      }}
      header={
        <ChipStrip>
          {FILTERS.map(filter => (
            <Chip
              key={filter}
              label={t(`coupons.state.${filter}`)}
              count={matching(filter)?.length}
              selected={filter === chosen}
              onPress={() => setChosen(filter)}
            />
          ))}
        </ChipStrip>
      }
      renderItem={coupon => (
        <CouponCard
          coupon={coupon}
          onPress={() =>
            navigation.navigate('CouponDetail', {couponId: coupon.id})
          }
        />
      )}
    />
  );
}

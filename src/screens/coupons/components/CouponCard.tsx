import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isOver, type MemberCoupon} from '../../../../domain/coupons';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Panel} from '../../../components/Panel';
import {Picture} from '../../../components/Picture';
import {useDateFormats} from '../../../context/languageContext';

const STATE_BADGES = {
  acquired: {icon: 'check-circle', tone: 'good'},
  used: {icon: 'check-all', tone: 'mutedOnRaised'},
  expired: {icon: 'timer-sand-complete', tone: 'mutedOnRaised'},
} as const;

const KIND_ICONS = {
  pushOnly: 'bell-ring-outline',
  myStore: 'star-outline',
} as const;

export function CouponCard({
  coupon,
  onPress,
}: {
  coupon: MemberCoupon;
  onPress?(): void;
}): ReactNode {
  const {t} = useTranslation();
  const {moment} = useDateFormats();
  const {state, limitedFor, milesCost} = coupon;
  return (
    <Panel onPress={onPress}>
      <Picture
        url={coupon.imageUrl}
        aspectRatio={16 / 9}
        faded={isOver(coupon)}
      />
      <View className="gap-1 p-4">
        <AppText kind="title" tone={isOver(coupon) ? 'muted' : 'bad'}>
          {coupon.discountText}
        </AppText>
        <AppText kind="row">{coupon.title}</AppText>
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="shrink grow">
            <AppText kind="small" tone="muted">
              {t('coupons.until', {time: moment(coupon.endsAt)})}
            </AppText>
          </View>
          {limitedFor !== 'all' && (
            <Badge
              icon={KIND_ICONS[limitedFor]}
              tone="caution"
              label={t(`coupons.kind.${limitedFor}`)}
            />
          )}
          {state === 'available' && milesCost ? (
            <Badge
              icon="trophy-outline"
              label={t('miles.count', {count: milesCost})}
            />
          ) : null}
          {state !== 'available' && (
            <Badge
              {...STATE_BADGES[state]}
              label={t(`coupons.state.${state}`)}
            />
          )}
        </View>
      </View>
    </Panel>
  );
}

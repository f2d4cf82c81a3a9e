import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isOver} from '../../../domain/coupons';
import {WideButton} from '../../components/WideButton';
import {AppText} from '../../components/AppText';
import {NeedsConnection} from '../../components/Callout';
import {Page} from '../../components/Page';
import {SectionTitle} from '../../components/SectionTitle';
import {useDateFormats} from '../../context/languageContext';
import {useOnline} from '../../context/onlineContext';
import {useCoupons} from '../../hooks/useCoupons';
import {useRouteParams} from '../../hooks/useRouteParams';
import {CouponCard} from './components/CouponCard';
import {GetButton} from './components/GetButton';
import {MissingCoupon} from './components/MissingCoupon';
import {UsedStamp} from './components/UsedStamp';
import {RedeemModal} from './redeem.modal';

export function CouponDetailScreen(): ReactNode {
  const {couponId} = useRouteParams<'CouponDetail'>();
  // A push can swap the coupon, and an open confirmation must not pass to the new one.
  return <CouponDetail key={couponId} couponId={couponId} />;
}

function CouponDetail({couponId}: {couponId: string}): ReactNode {
  const {t} = useTranslation();
  const {moment} = useDateFormats();
  const online = useOnline();
  const coupons = useCoupons();
  const [redeeming, setRedeeming] = useState(false);

  const coupon = coupons.data?.find(({id}) => id === couponId);
  if (!coupon) {
    return <MissingCoupon couponId={couponId} coupons={coupons} />;
  }

  const {state} = coupon;
  return (
    <View className="flex-1">
      {/* The key scrolls back to the top, where a used coupon's barcode appears. */}
      <Page key={coupon.usedAt}>
        {coupon.usedAt !== null && (
          <UsedStamp coupon={coupon} usedAt={coupon.usedAt} />
        )}
        <CouponCard coupon={coupon} />
        <SectionTitle>{t('coupons.validity')}</SectionTitle>
        <AppText tone="muted">
          {t('common.period', {
            from: moment(coupon.startsAt),
            to: moment(coupon.endsAt),
          })}
        </AppText>
        <SectionTitle>{t('coupons.terms')}</SectionTitle>
        <AppText tone="muted">{coupon.terms || t('coupons.noTerms')}</AppText>
      </Page>
      {!isOver(coupon) && (
        <View className="gap-2 px-4 pb-4 pt-2">
          {!online && <NeedsConnection />}
          {state === 'available' ? (
            <GetButton coupon={coupon} />
          ) : (
            <WideButton
              icon="barcode-scan"
              label={t('coupons.use')}
              disabled={!online}
              onPress={() => setRedeeming(true)}
            />
          )}
        </View>
      )}
      {redeeming && state === 'acquired' && (
        <RedeemModal coupon={coupon} onClose={() => setRedeeming(false)} />
      )}
    </View>
  );
}

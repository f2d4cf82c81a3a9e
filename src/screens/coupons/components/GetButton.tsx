import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {milesMissing, type MemberCoupon} from '../../../../domain/coupons';
import {WideButton} from '../../../components/WideButton';
import {AppText} from '../../../components/AppText';
import {Callout, FailureCallout} from '../../../components/Callout';
import {Sheet} from '../../../components/Sheet';
import {useOnline} from '../../../context/onlineContext';
import {useMiles} from '../../../hooks/useMiles';
import {useAcquireCouponMutation} from '../../../services/couponApi';
import {failureOf} from '../../../services/failure';

/** Gets a free coupon at once, and a reward after a confirmation. */
export function GetButton({coupon}: {coupon: MemberCoupon}): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  const balance = useMiles().data?.balance;
  const [acquire, request] = useAcquireCouponMutation();
  const [confirming, setConfirming] = useState(false);

  const failure = <FailureCallout failure={failureOf(request.error)} />;
  const get = {
    busy: request.isLoading,
    disabled: !online,
    onPress: () => acquire(coupon.id),
  };
  const cost = coupon.milesCost;
  if (!cost) {
    return (
      <>
        {online && failure}
        <WideButton icon="plus" label={t('coupons.get')} {...get} />
      </>
    );
  }

  const missing = balance === undefined ? 0 : milesMissing(coupon, balance);
  return (
    <>
      {missing > 0 && (
        <Callout
          icon="trophy-outline"
          title={t('rewards.missing', {count: missing})}
        />
      )}
      <WideButton
        icon="gift-outline"
        label={t('rewards.get', {count: cost})}
        disabled={!online || missing > 0}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Sheet
          title={t('rewards.confirmTitle', {count: cost})}
          action={{label: t('rewards.confirm'), ...get}}
          onClose={() => setConfirming(false)}>
          <AppText kind="row">{coupon.title}</AppText>
          <AppText tone="muted">{t('rewards.confirmMessage')}</AppText>
          {failure}
        </Sheet>
      )}
    </>
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberCoupon} from '../../../domain/coupons';
import {BarcodePanel} from '../../components/BarcodePanel';
import {
  Callout,
  FailureCallout,
  NeedsConnection,
} from '../../components/Callout';
import {Panel} from '../../components/Panel';
import {Sheet} from '../../components/Sheet';
import {useOnline} from '../../context/onlineContext';
import {useBrightScreen} from '../../hooks/useBrightScreen';
import {useRedeemCouponMutation} from '../../services/couponApi';
import {failureOf} from '../../services/failure';

export function RedeemModal({
  coupon,
  onClose,
}: {
  coupon: MemberCoupon;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  const [redeem, request] = useRedeemCouponMutation();
  useBrightScreen(true);
  return (
    <Sheet
      title={coupon.title}
      action={{
        label: t('coupons.confirmUse'),
        busy: request.isLoading,
        disabled: !online,
        onPress: () => redeem(coupon.id),
      }}
      onClose={onClose}>
      {coupon.barcode !== null && (
        <Panel>
          <BarcodePanel value={coupon.barcode} gutter={21} />
        </Panel>
      )}
      <Callout
        icon="account-eye-outline"
        tone="caution"
        title={t('coupons.confirmAtTill')}
        detail={t('coupons.cannotUndo')}
      />
      {online ? (
        <FailureCallout failure={failureOf(request.error)} />
      ) : (
        <NeedsConnection />
      )}
    </Sheet>
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BARCODE_GRACE,
  showsBarcode,
  type MemberCoupon,
} from '../../../../domain/coupons';
import type {Instant} from '../../../../domain/time';
import {BarcodePanel} from '../../../components/BarcodePanel';
import {Callout} from '../../../components/Callout';
import {Panel} from '../../../components/Panel';
import {useDateFormats} from '../../../context/languageContext';
import {useBrightScreen} from '../../../hooks/useBrightScreen';
import {useClock} from '../../../hooks/useClock';
import {timeOfDay} from '../../../utils/format';

/** When the coupon was used and, for a short while after, its barcode. */
export function UsedStamp({
  coupon,
  usedAt,
}: {
  coupon: MemberCoupon;
  usedAt: Instant;
}): ReactNode {
  const {t} = useTranslation();
  const {moment} = useDateFormats();
  const barcode = useClock(now => showsBarcode(coupon, now))
    ? coupon.barcode
    : null;
  useBrightScreen(barcode !== null);
  return (
    <>
      {barcode !== null && (
        <Panel>
          <BarcodePanel value={barcode} gutter={17} />
        </Panel>
      )}
      <Callout
        icon="check-all"
        tone="good"
        title={t('coupons.usedAt', {time: moment(usedAt)})}
        detail={
          barcode
            ? t('coupons.barcodeUntil', {
                time: timeOfDay(usedAt + BARCODE_GRACE),
              })
            : undefined
        }
      />
    </>
  );
}

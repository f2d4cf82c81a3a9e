import {Skeleton, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {DataTable, useReference, useTranslate} from 'react-admin';
import type {CouponUse} from '../../../../domain/staff/calls';
import {CONTENT_STATUSES, type Row} from '../../../../domain/staff/records';
import {Period} from '../../components/Period';
import {Picture} from '../../components/Picture';
import {RecordList} from '../../components/RecordList';
import {TwoLines} from '../../components/TwoLines';
import {useWording} from '../../locales/useWording';

const Column = DataTable.Col<Row<'coupons'>>;

/** react-admin gathers a page's look-ups into one call. */
function UseCounts({couponId}: {couponId: string}): ReactElement {
  const t = useTranslate();
  const {referenceRecord: counts, error} = useReference<CouponUse>({
    reference: 'couponUse',
    id: couponId,
  });
  if (!counts) {
    return error ? <>{t('resources.coupons.countFailed')}</> : <Skeleton />;
  }
  return (
    <>
      <Typography variant="body2" noWrap>
        {t('resources.coupons.acquired', {
          count: counts.acquired.toLocaleString(),
        })}
      </Typography>
      <Typography variant="body2" noWrap>
        {t('resources.coupons.used', {count: counts.used.toLocaleString()})}
      </Typography>
    </>
  );
}

export function CouponList(): ReactElement {
  const t = useTranslate();
  const wording = useWording();

  function outline({
    discountText,
    limitedFor,
    milesCost,
  }: Row<'coupons'>): string {
    const cost =
      milesCost && t('resources.coupons.cost', {smart_count: milesCost});
    return [discountText, cost, t(`resources.coupons.kinds.${limitedFor}`)]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <RecordList
      statuses={CONTENT_STATUSES}
      sort={{field: 'startsAt', order: 'DESC'}}>
      <Column
        source="title"
        render={coupon => (
          <TwoLines
            lead={<Picture url={coupon.imageUrl} width={72} height={44} />}
            title={coupon.title}
            line={outline(coupon)}
          />
        )}
      />
      <Column
        source="startsAt"
        label="app.period"
        render={coupon => (
          <Period
            from={wording.time(coupon.startsAt)}
            to={wording.time(coupon.endsAt)}
          />
        )}
      />
      <Column
        label="resources.coupons.members"
        render={coupon => <UseCounts couponId={coupon.id} />}
      />
    </RecordList>
  );
}

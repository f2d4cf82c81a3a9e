import type {ReactElement} from 'react';
import {RadioButtonGroupInput, TextInput} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {COUPON_KINDS, type Coupon} from '../../../../domain/coupons';
import {addDays, japanDate, startOfDay} from '../../../../domain/time';
import {Section, SideBySide} from '../../components/Section';
import {DigitsInput, ImageUrlInput, JapanTimeInput} from '../../forms/inputs';
import {RecordEditor} from '../../forms/RecordEditor';
import {StoresInput} from '../../forms/StoresInput';

const KIND_CHOICES = COUPON_KINDS.map(id => ({
  id,
  name: `resources.coupons.kinds.${id}`,
}));

function Audience(): ReactElement {
  const kind = useWatch<Coupon, 'limitedFor'>({name: 'limitedFor'});
  return (
    <Section title="resources.coupons.audience">
      <RadioButtonGroupInput
        source="limitedFor"
        choices={KIND_CHOICES}
        helperText={`resources.coupons.kindHints.${kind}`}
      />
      {kind === 'myStore' && <StoresInput />}
    </Section>
  );
}

export function CouponForm(): ReactElement {
  const now = Date.now();
  const oneWeek = {
    startsAt: now,
    endsAt: startOfDay(addDays(japanDate(now), 7)) - 1,
  };
  return (
    <RecordEditor
      collection="coupons"

      blank={{limitedFor: 'all'}}
      fresh={oneWeek}>
      <Section title="form.content">
        <TextInput source="title" />
        <SideBySide>
          <TextInput
            source="discountText"
            helperText="resources.coupons.discountHint"
          />
          <TextInput
            source="barcode"
            helperText="resources.coupons.barcodeHint"
          />
          <DigitsInput
            source="milesCost"
            helperText="resources.coupons.milesCostHint"
          />
        </SideBySide>
        <TextInput source="terms" multiline minRows={2} />
        <ImageUrlInput />
      </Section>
      <Section title="form.schedule" note="app.japanTime">
        <SideBySide>
          <JapanTimeInput source="startsAt" />
          <JapanTimeInput source="endsAt" isEnd />
        </SideBySide>
      </Section>
      <Audience />
    </RecordEditor>
  );
}

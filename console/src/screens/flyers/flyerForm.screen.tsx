import type {ReactElement} from 'react';
import {TextInput} from 'react-admin';
import {japanDate} from '../../../../domain/time';
import {Section, SideBySide} from '../../components/Section';
import {DATE_FIELD} from '../../forms/inputs';
import {RecordEditor} from '../../forms/RecordEditor';
import {StoresInput} from '../../forms/StoresInput';
import {PagesInput} from './PagesInput';
import {weekFrom} from './weekFrom';

export function FlyerForm(): ReactElement {
  return (
    <RecordEditor
      collection="flyers"

      blank={{pages: [], storeIds: []}}
      fresh={weekFrom(japanDate(Date.now()))}>
      <Section title="form.content">
        <TextInput source="title" />
        <PagesInput />
      </Section>
      <Section title="form.schedule" note="app.japanTime">
        <SideBySide>
          <TextInput source="validFrom" {...DATE_FIELD} />
          <TextInput source="validTo" {...DATE_FIELD} />
        </SideBySide>
      </Section>
      <Section title="resources.stores.name" note="storePicker.hint">
        <StoresInput />
      </Section>
    </RecordEditor>
  );
}

import type {ReactElement} from 'react';
import {
  AutocompleteInput,
  BooleanInput,
  SelectInput,
  TextInput,
  useTranslate,
} from 'react-admin';
import {useParams} from 'react-router-dom';
import {Section, SideBySide} from '../../components/Section';
import {DigitsInput} from '../../forms/inputs';
import {RecordEditor} from '../../forms/RecordEditor';
import {useWording} from '../../locales/useWording';

export function StoreForm(): ReactElement {
  const t = useTranslate();
  const {brandChoices, prefectureChoices} = useWording();
  const isStored = Boolean(useParams().id);
  return (
    // Staff type a store's id, because the tills and the point service know the store by it.
    <RecordEditor
      collection="stores"

      fresh={{id: '', active: true}}>
      <Section title="resources.stores.details">
        <TextInput source="name" />
        <SideBySide>
          <TextInput
            source="id"
            slotProps={{htmlInput: {readOnly: isStored}}}
            helperText="resources.stores.idHint"
          />
          <SelectInput
            source="brand"
            choices={brandChoices}
            margin="none"
            size="medium"
          />
          <TextInput source="phone" type="tel" />
        </SideBySide>
        <TextInput source="hoursText" multiline />
        <BooleanInput source="hasPharmacy" helperText={false} />
      </Section>
      <Section title="resources.stores.place" note="resources.stores.placeHint">
        <TextInput source="address" />
        <SideBySide>
          <AutocompleteInput
            source="prefecture"
            choices={prefectureChoices}
            noOptionsText={t('app.nothingMatches')}
            autoHighlight
          />
          <DigitsInput source="lat" />
          <DigitsInput source="lng" />
        </SideBySide>
      </Section>
    </RecordEditor>
  );
}

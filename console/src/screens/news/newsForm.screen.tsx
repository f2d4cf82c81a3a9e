import {Skeleton} from '@mui/material';
import {lazy, Suspense, type ReactElement} from 'react';
import {
  AutocompleteArrayInput,
  SelectInput,
  TextInput,
  useTranslate,
} from 'react-admin';
import {GENDERS} from '../../../../domain/profile';
import {Section, SideBySide} from '../../components/Section';
import {DigitsInput, ImageUrlInput, JapanTimeInput} from '../../forms/inputs';
import {RecordEditor} from '../../forms/RecordEditor';
import {useWording} from '../../locales/useWording';

// The rich text editor is large, and only this screen needs it.
const BodyInput = lazy(() => import('./BodyInput'));

const GENDER_CHOICES = GENDERS.map(id => ({
  id,
  name: `resources.news.genders.${id}`,
}));

export function NewsForm(): ReactElement {
  const t = useTranslate();
  const {prefectureChoices} = useWording();
  return (
    <RecordEditor
      collection="news"

      fresh={{publishedAt: Date.now()}}>
      <Section title="form.content">
        <TextInput source="title" />
        <Suspense fallback={<Skeleton variant="rounded" height={300} />}>
          <BodyInput />
        </Suspense>
        <ImageUrlInput />
      </Section>
      <Section title="form.schedule" note="app.japanTime">
        <JapanTimeInput source="publishedAt" />
      </Section>
      <Section
        title="resources.news.audience"
        note="resources.news.audienceHint">
        <AutocompleteArrayInput
          source="targetPrefectures"
          choices={prefectureChoices}
          noOptionsText={t('app.nothingMatches')}
          autoHighlight
        />
        <SideBySide>
          <SelectInput
            source="targetGender"
            choices={GENDER_CHOICES}
            emptyText="resources.news.anyGender"
            margin="none"
            size="medium"
          />
          <DigitsInput source="targetAgeMin" />
          <DigitsInput source="targetAgeMax" />
        </SideBySide>
      </Section>
    </RecordEditor>
  );
}

import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import type {TypedProfile} from '../../../../domain/profile';
import {Columns} from '../../../components/Columns';
import {FormField} from '../../../components/FormField';
import {BirthDateField} from './BirthDateField';
import {GenderField} from './GenderField';
import {PostcodeField} from './PostcodeField';
import {PrefectureField} from './PrefectureField';

export function ProfileFields(): ReactNode {
  const {t} = useTranslation();
  const {setFocus} = useFormContext<{profile: TypedProfile}>();
  const leadsTo = (next: keyof TypedProfile): TextInputProps => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(`profile.${next}`),
  });

  return (
    <>
      <Columns>
        <FormField
          name="profile.familyName"
          label={t('profile.familyName')}
          autoComplete="family-name"
          {...leadsTo('givenName')}
        />
        <FormField
          name="profile.givenName"
          label={t('profile.givenName')}
          autoComplete="given-name"
          {...leadsTo('postcode')}
        />
      </Columns>
      <PostcodeField />
      <PrefectureField />
      <FormField
        name="profile.city"
        label={t('profile.city')}
        textContentType="addressCity"
        {...leadsTo('street')}
      />
      <FormField
        name="profile.street"
        label={t('profile.street')}
        autoComplete="street-address"
        {...leadsTo('phone')}
      />
      <FormField
        name="profile.phone"
        label={t('profile.phone')}
        inputMode="tel"
        autoComplete="tel"

        {...leadsTo('birthDate')}
      />
      <BirthDateField />
      <GenderField />
    </>
  );
}

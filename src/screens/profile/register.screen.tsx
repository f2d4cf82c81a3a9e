import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {cardNumberSchema} from '../../../domain/fields';
import {profileSchema, type TypedProfile} from '../../../domain/profile';
import {WideButton} from '../../components/WideButton';
import {AppText} from '../../components/AppText';
import {Columns} from '../../components/Columns';
import {FormField} from '../../components/FormField';
import {FormPage} from '../../components/Page';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../context/servicesContext';
import {selectMembership} from '../../features/memberSlice';
import {useToday} from '../../hooks/useClock';
import {useLeaveSignIn} from '../../hooks/useLeaveSignIn';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useAppSelector} from '../../hooks/useRedux';
import {useRegisterMemberMutation} from '../../services/cardApi';
import {ProfileFields} from './components/ProfileFields';
import {SubmitButton} from './components/SubmitButton';
import {DiscardModal} from './discard.modal';

const BLANK_PROFILE: TypedProfile = {
  familyName: '',
  givenName: '',
  postcode: '',
  prefecture: '',
  city: '',
  street: '',
  phone: '',
  birthDate: '',
  gender: '',
};

const optionalCardNumber = v.pipe(
  v.string(),
  v.transform(typed => typed.trim() || null),
  v.nullable(cardNumberSchema),
);

export function RegisterScreen(): ReactNode {
  const {t} = useTranslation();
  const {config} = useServices();
  const openLink = useOpenLink();
  const membership = useAppSelector(selectMembership);
  const [register, registration] = useRegisterMemberMutation();
  const schema = v.object({
    profile: profileSchema(useToday()),
    cardNumber: optionalCardNumber,
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {profile: BLANK_PROFILE, cardNumber: ''},
  });
  useLeaveSignIn('Card');

  return (
    <FormProvider {...form}>
      <FormPage>
        <AppText tone="muted">{t('profile.why')}</AppText>
        <ProfileFields />
        <SectionTitle>{t('profile.plasticTitle')}</SectionTitle>
        <FormField
          name="cardNumber"
          label={t('profile.cardNumber')}
          hint={t('profile.cardNumberHint')}
          inputMode="numeric"
          autoComplete="off"
        />
        <AppText kind="small" tone="muted">
          {t('profile.consent')}
        </AppText>
        <SubmitButton
          label={t('profile.register')}
          request={registration}
          onPress={form.handleSubmit(input => register(input))}
        />
        <Columns>
          <WideButton
            look="plain"
            label={t('settings.terms')}
            onPress={() => openLink(config.termsUrl)}
          />
          <WideButton
            look="plain"
            label={t('settings.privacy')}
            onPress={() => openLink(config.privacyUrl)}
          />
        </Columns>
      </FormPage>
      <DiscardModal
        unsaved={form.formState.isDirty && membership === 'unregistered'}
      />
    </FormProvider>
  );
}

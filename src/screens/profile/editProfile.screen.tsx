import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {profileSchema, type TypedProfile} from '../../../domain/profile';
import {NotLoaded} from '../../components/NotLoaded';
import {FormPage, Page} from '../../components/Page';
import {useToast} from '../../context/toastContext';
import {useToday} from '../../hooks/useClock';
import {useProfile} from '../../hooks/useProfile';
import {useSaveProfileMutation} from '../../services/profileApi';
import {ProfileFields} from './components/ProfileFields';
import {SubmitButton} from './components/SubmitButton';
import {DiscardModal} from './discard.modal';

export function EditProfileScreen(): ReactNode {
  const source = useProfile();
  return source.data ? (
    <ProfileForm profile={source.data} />
  ) : (
    <Page>
      <NotLoaded source={source} shape="rows" />
    </Page>
  );
}

function ProfileForm({profile}: {profile: TypedProfile}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [save, saving] = useSaveProfileMutation();
  const form = useForm({
    resolver: standardSchemaResolver(
      v.object({profile: profileSchema(useToday())}),
    ),
    // A fresher copy from the server fills only the fields that were not touched.
    values: {profile},
    resetOptions: {keepDirtyValues: true},
  });

  useEffect(() => {
    if (saving.isSuccess) {
      toast({tone: 'good', title: t('profile.saved')});
      navigation.goBack();
    }
  }, [saving.isSuccess, navigation, toast, t]);

  return (
    <FormProvider {...form}>
      <FormPage>
        <ProfileFields />
        <SubmitButton
          label={t('profile.save')}
          request={saving}
          onPress={form.handleSubmit(input => save(input.profile))}
        />
      </FormPage>
      <DiscardModal
        unsaved={
          Boolean(form.formState.dirtyFields.profile) && !saving.isSuccess
        }
      />
    </FormProvider>
  );
}

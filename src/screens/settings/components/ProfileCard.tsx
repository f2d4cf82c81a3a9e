import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../../components/RowCard';
import type {Membership} from '../../../features/memberSlice';
import {useProfile} from '../../../hooks/useProfile';

export function ProfileCard({membership}: {membership: Membership}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile().data;

  if (membership === 'guest' || membership === 'unregistered') {
    const step = membership === 'guest' ? 'SignIn' : 'Register';
    return (
      <RowCard
        icon="account-plus-outline"
        title={t(`join.${step}.action`)}
        detail={t(`join.${step}.message`)}
        onPress={() => navigation.navigate(step)}
      />
    );
  }
  return (
    <RowCard
      icon="account-outline"
      title={
        profile ? t('profile.fullName', profile) : t('screens.EditProfile')
      }
      detail={t('settings.editProfile')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

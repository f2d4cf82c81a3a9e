import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Page} from '../../components/Page';
import {Row} from '../../components/RowCard';
import {RowGroup} from '../../components/RowGroup';
import {useServices} from '../../context/servicesContext';
import {selectMembership} from '../../features/memberSlice';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useAppSelector} from '../../hooks/useRedux';
import {AccountGroup} from './components/AccountGroup';
import {DisplayGroup} from './components/DisplayGroup';
import {HealthGroup} from './components/HealthGroup';
import {NotificationGroup} from './components/NotificationGroup';
import {ProfileCard} from './components/ProfileCard';

export function PreferencesScreen(): ReactNode {
  const {t} = useTranslation();
  const {config} = useServices();
  const openLink = useOpenLink();
  const membership = useAppSelector(selectMembership);
  return (
    <Page>
      <View className="gap-5">
        <ProfileCard membership={membership} />
        {membership === 'member' && <NotificationGroup />}
        {membership === 'member' && <HealthGroup />}
        <DisplayGroup />
        <RowGroup heading={t('settings.about')}>
          <Row
            icon="file-document-outline"
            title={t('settings.terms')}
            onPress={() => openLink(config.termsUrl)}
          />
          <Row
            icon="shield-lock-outline"
            title={t('settings.privacy')}
            onPress={() => openLink(config.privacyUrl)}
          />
          <Row
            icon="information-outline"
            title={t('settings.version')}
            detail={config.version}
          />
        </RowGroup>
        {membership !== 'guest' && <AccountGroup />}
      </View>
    </Page>
  );
}

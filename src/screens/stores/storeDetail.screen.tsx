import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {BRAND_NAMES, type ListedStore} from '../../../domain/stores';
import {compactNumber} from '../../../domain/text';
import {WideButton} from '../../components/WideButton';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/Icon';
import {NotLoaded} from '../../components/NotLoaded';
import {Page} from '../../components/Page';
import {Row} from '../../components/RowCard';
import {RowGroup} from '../../components/RowGroup';
import {SyncBanner} from '../../components/SyncBanner';
import {useLanguage} from '../../context/languageContext';
import {useLargeText} from '../../hooks/useLargeText';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useRouteParams} from '../../hooks/useRouteParams';
import {useStores} from '../../hooks/useStores';
import {prefectureName} from '../../utils/format';
import {StarButton} from './components/StarButton';
import {BRAND_ICONS} from './components/StoreRow';

function routeUrl({lat, lng}: ListedStore): string {
  return Platform.OS === 'android'
    ? `geo:0,0?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}`;
}

export function StoreDetailScreen(): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const openLink = useOpenLink();
  const {storeId} = useRouteParams<'StoreDetail'>();
  const largeText = useLargeText();
  const stores = useStores();
  const store = stores.data?.find(entry => entry.store.id === storeId)?.store;

  if (!store) {
    return (
      <Page>
        {stores.data ? (
          <EmptyState
            icon="store-off-outline"
            message={t('failure.storeClosed')}
          />
        ) : (
          <NotLoaded source={stores} shape="rows" />
        )}
      </Page>
    );
  }

  const {icon, tone} = BRAND_ICONS[store.brand];
  const {phone} = store;
  return (
    <Page>
      <SyncBanner source={stores} />
      <View className="flex-row items-center gap-3 py-2">
        {!largeText && <IconTile name={icon} tone={tone} size={56} />}
        <View className="flex-1">
          <AppText kind="capitals" tone={tone}>
            {BRAND_NAMES[store.brand][language]} ·{' '}
            {prefectureName(store.prefecture, language)}
          </AppText>
          <AppText role="heading" kind="title">
            {store.name}
          </AppText>
        </View>
        <StarButton store={store} />
      </View>
      <RowGroup>
        <Row
          icon="map-marker-outline"
          title={t('stores.address')}
          detail={store.address}
        />
        <Row
          icon="clock-outline"
          title={t('stores.hours')}
          detail={store.hoursText || t('stores.hoursUnknown')}
        />
        <Row
          icon="pill"
          title={t('stores.pharmacy')}
          detail={t(store.hasPharmacy ? 'stores.yes' : 'stores.no')}
        />
        {phone ? (
          <Row
            icon="phone-outline"
            title={t('stores.call')}
            detail={phone}
            onPress={() => openLink(`tel:${compactNumber(phone)}`)}
          />
        ) : null}
      </RowGroup>
      <WideButton
        icon="directions"
        label={t('stores.route')}
        onPress={() => openLink(routeUrl(store))}
      />
    </Page>
  );
}

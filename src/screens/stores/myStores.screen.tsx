import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_MY_STORES} from '../../../domain/stores';
import {AppText} from '../../components/AppText';
import {SavedList} from '../../components/SavedList';
import {useMyStoreIds} from '../../hooks/useMyStores';
import {useStores} from '../../hooks/useStores';
import {MyStoreRow} from './components/MyStoreRow';

export function MyStoresScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ids = useMyStoreIds();
  const stores = useStores();
  const directory = stores.data;
  const rows =
    directory &&
    ids.data &&
    ids.data.map(id => ({
      id,
      store: directory.find(entry => entry.store.id === id)?.store,
    }));

  return (
    <SavedList
      source={{
        ...ids,
        data: rows,
        failure: ids.failure ?? stores.failure,
        refresh: () => Promise.all([ids.refresh(), stores.refresh()]),
      }}
      shape="rows"
      empty={{
        icon: 'star-outline',
        message: t('stores.noMyStores'),
        action: {
          label: t('stores.find'),
          onPress: () =>
            navigation.navigate('Tabs', {screen: 'Stores'}, {pop: true}),
        },
      }}
      header={
        rows?.length ? (
          <AppText kind="capitals" tone="muted">
            {t('stores.slots', {used: rows.length, max: MAX_MY_STORES})}
          </AppText>
        ) : null
      }
      renderItem={row => <MyStoreRow {...row} />}
    />
  );
}

import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  nearestFirst,
  searchStores,
  type StoreFilter,
} from '../../../domain/storeSearch';
import {AppText} from '../../components/AppText';
import {RowCard} from '../../components/RowCard';
import {SavedList} from '../../components/SavedList';
import {useFix} from '../../hooks/useFix';
import {useMyStoreIds} from '../../hooks/useMyStores';
import {useStores} from '../../hooks/useStores';
import {StarButton} from './components/StarButton';
import {StoreFilters} from './components/StoreFilters';
import {StoreRow} from './components/StoreRow';

const NO_FILTER: StoreFilter = {keywords: ''};

export function StoresScreen(): ReactNode {
  const {t} = useTranslation();
  const stores = useStores();
  const {permission, fix} = useFix();
  const [filter, setFilter] = useState(NO_FILTER);
  // Loaded here once, for every row's star.
  useMyStoreIds();

  // Typing stays smooth while the rows catch up.
  const appliedFilter = useDeferredValue(filter);
  const sorted = useMemo(
    () => stores.data && (fix ? nearestFirst(stores.data, fix) : stores.data),
    [stores.data, fix],
  );
  const found = useMemo(
    () => sorted && searchStores(sorted, appliedFilter),
    [sorted, appliedFilter],
  );

  return (
    <View className="flex-1">
      <StoreFilters
        filter={filter}
        onChange={change => setFilter({...filter, ...change})}
      />
      <SavedList
        source={{...stores, data: found}}
        shape="rows"
        empty={{
          icon: 'store-search-outline',
          message: t('stores.noneFound'),
          action: {
            label: t('stores.showAll'),
            onPress: () => setFilter(NO_FILTER),
          },
        }}
        header={
          <>
            {permission.status &&
              permission.status !== 'granted' &&
              !filter.keywords && (
                <RowCard
                  icon="crosshairs-gps"
                  title={t('location.allow')}
                  detail={t('stores.locationOff')}
                  onPress={permission.allow}
                />
              )}
            {found && (
              <AppText
                kind="capitals"
                tone="muted"
                accessibilityLiveRegion="polite">
                {t('stores.count', {count: found.length})}
                {fix && ` · ${t('stores.nearestFirst')}`}
              </AppText>
            )}
          </>
        }
        renderItem={store => (
          <StoreRow
            store={store}
            from={fix}
            end={<StarButton store={store} />}
          />
        )}
      />
    </View>
  );
}

import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {metresBetween, type Position} from '../../../../domain/distance';
import type {ListedStore} from '../../../../domain/stores';
import {Badge} from '../../../components/Badge';
import {RowCard} from '../../../components/RowCard';
import {distance} from '../../../utils/format';

export const BRAND_ICONS = {
  brandA: {icon: 'storefront-outline', tone: 'accent'},
  brandB: {icon: 'mortar-pestle-plus', tone: 'good'},
} as const;

interface Props {
  store: ListedStore;
  from?: Position | null;
  end: ReactNode;
}

export function StoreRow({store, from, end}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard
      {...BRAND_ICONS[store.brand]}
      title={store.name}
      detail={store.address}
      footer={
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {from && (
            <Badge
              icon="near-me"
              label={distance(metresBetween(from, store))}
            />
          )}
          {store.hasPharmacy && (
            <Badge icon="pill" tone="good" label={t('stores.withPharmacy')} />
          )}
        </View>
      }
      end={end}
      onPress={() => navigation.navigate('StoreDetail', {storeId: store.id})}
    />
  );
}

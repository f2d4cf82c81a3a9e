import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {hasRoomForStore, MAX_MY_STORES} from '../../domain/stores';
import {useOnline} from '../context/onlineContext';
import {useToast} from '../context/toastContext';
import {selectIsMember} from '../features/memberSlice';
import {failureOf} from '../services/failure';
import {
  useAddMyStoreMutation,
  useMyStoresQuery,
  useRemoveMyStoreMutation,
} from '../services/myStoresApi';
import type {Failure, Loadable} from '../utils/loadable';
import {useLoadable} from './useLoadable';
import {useAppSelector} from './useRedux';

export function useMyStoreIds(): Loadable<string[]> {
  const saved = useAppSelector(state => state.myStores);
  const isMember = useAppSelector(selectIsMember);
  return useLoadable(saved, useMyStoresQuery(undefined, {skip: !isMember}));
}

interface Star {
  starred: boolean;
  busy: boolean;
  toggle(): Promise<void>;
}

export function useStar(storeId: string): Star {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const online = useOnline();
  const isMember = useAppSelector(selectIsMember);
  const myStoreIds = useAppSelector(state => state.myStores.data) ?? [];
  const [add, adding] = useAddMyStoreMutation();
  const [remove, removing] = useRemoveMyStoreMutation();
  const starred = myStoreIds.includes(storeId);

  async function change(): Promise<Failure | null> {
    if (starred) {
      return failureOf((await remove(storeId)).error);
    }
    if (!hasRoomForStore(myStoreIds)) {
      return 'myStoresFull';
    }
    const {data, error} = await add(storeId);
    return data?.added === false ? 'myStoresFull' : failureOf(error);
  }

  async function toggle(): Promise<void> {
    if (!isMember) {
      // That screen asks them to join.
      return navigation.navigate('MyStores');
    }
    if (!online) {
      return toast({tone: 'bad', title: t('common.needsConnection')});
    }
    const failure = await change();
    if (failure) {
      const detail =
        failure === 'myStoresFull'
          ? t('stores.limit', {max: MAX_MY_STORES})
          : undefined;
      toast({tone: 'bad', title: t(`failure.${failure}`), detail});
    }
  }

  return {starred, busy: adding.isLoading || removing.isLoading, toggle};
}

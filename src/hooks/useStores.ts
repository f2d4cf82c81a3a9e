import {weakMapMemoize} from '@reduxjs/toolkit';
import {indexStores, type IndexedStore} from '../../domain/storeSearch';
import {
  usePullDirectoryQuery,
  useSavedDirectoryQuery,
} from '../services/storeApi';
import type {Directory} from '../sync/storeDirectory';
import type {Loadable} from '../utils/loadable';
import {useLoadable} from './useLoadable';

// Several screens use the index, and it is built once for all of them.
const indexOf = weakMapMemoize((parts: Directory['parts']) =>
  indexStores(Object.values(parts).flat()),
);

export function useStores(): Loadable<IndexedStore[]> {
  const saved = useSavedDirectoryQuery(undefined, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const pull = usePullDirectoryQuery();
  const directory = saved.data;
  return useLoadable(
    {
      data: directory?.syncedAt ? indexOf(directory.parts) : null,
      syncedAt: directory?.syncedAt ?? null,
    },
    saved.isLoading ? saved : pull,
  );
}

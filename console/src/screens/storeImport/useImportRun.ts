import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {MAX_STORES_PER_CALL} from '../../../../domain/staff/calls';
import type {StoreSave} from '../../../../domain/staff/stores';
import {useLeaveGuard} from '../../forms/useLeaveGuard';
import {useCall} from '../../server/calls';

export interface ImportRun {
  /** Its data is the names of the stores that someone else saved meanwhile. */
  request: UseMutationResult<string[], Error, StoreSave[]>;
  done: number;
}

export function useImportRun(): ImportRun {
  const call = useCall();
  const queryClient = useQueryClient();
  const [done, setDone] = useState(0);

  const request = useMutation({
    async mutationFn(stores: StoreSave[]) {
      setDone(0);
      // In this order a batch rewrites few prefectures of the store directory.
      const sorted = stores.toSorted((a, b) =>
        a.prefecture.localeCompare(b.prefecture),
      );
      const conflicts: StoreSave[] = [];
      for (let from = 0; from < sorted.length; from += MAX_STORES_PER_CALL) {
        const batch = sorted.slice(from, from + MAX_STORES_PER_CALL);
        const {conflictIds} = await call('importStores', {stores: batch});
        conflicts.push(
          ...batch.filter(store => conflictIds.includes(store.id)),
        );
        setDone(from + batch.length);
      }
      return conflicts.map(store => store.name);
    },
    onSettled: () => queryClient.invalidateQueries({queryKey: ['stores']}),
  });
  useLeaveGuard(request.isPending);
  return {request, done};
}

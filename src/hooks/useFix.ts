import {useIsFocused} from '@react-navigation/native';
import type {Fix} from '../../domain/checkIn';
import {useFixQuery} from '../services/phoneApi';
import {usePermission, type PermissionControl} from './usePermission';

export interface Whereabouts {
  permission: PermissionControl;
  fix: Fix | null;
  locating: boolean;
}

/** Where the phone is. It is asked each time the screen comes into view, and never in the background. */
export function useFix({repeatEvery = 0} = {}): Whereabouts {
  const permission = usePermission('location');
  const focused = useIsFocused();
  const granted = permission.status === 'granted';
  const {data, isFetching} = useFixQuery(undefined, {
    skip: !granted || !focused,
    refetchOnMountOrArgChange: true,
    pollingInterval: repeatEvery,
    skipPollingIfUnfocused: true,
  });
  return {
    permission,
    fix: granted ? (data ?? null) : null,
    locating: isFetching,
  };
}

import {useServices} from '../context/servicesContext';
import type {Permission} from '../device';
import {nazunaApi} from '../services';
import {usePermissionQuery} from '../services/phoneApi';
import {useAppDispatch} from './useRedux';

export interface PermissionControl {
  /** Undefined until the phone has answered. */
  status: Permission | undefined;
  /** Shows the system's prompt. */
  ask(): Promise<void>;
  /** Asks, or opens the phone's settings where a prompt would no longer appear. */
  allow(): Promise<void>;
}

export function usePermission(name: 'location' | 'push'): PermissionControl {
  const services = useServices();
  const dispatch = useAppDispatch();
  const status = usePermissionQuery(name).data;

  async function ask(): Promise<void> {
    await services[name].requestPermission();
    dispatch(nazunaApi.util.invalidateTags(['Permissions']));
  }

  return {
    status,
    ask,
    allow: () =>
      status === 'denied' ? services.links.openAppSettings() : ask(),
  };
}

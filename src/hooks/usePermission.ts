import {useServices} from '../context/servicesContext';
import type {Permission} from '../device';
import {usePermissionQuery} from '../services/phoneApi';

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
  const {data: status, refetch} = usePermissionQuery(name);

  async function ask(): Promise<void> {
    await services[name].requestPermission();
    refetch();
  }

  return {
    status,
    ask,
    allow: () =>
      status === 'denied' ? services.links.openAppSettings() : ask(),
  };
}

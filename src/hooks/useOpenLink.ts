import {useTranslation} from 'react-i18next';
import {useServices} from '../context/servicesContext';
import {useToast} from '../context/toastContext';

/** Opens an address in another app, and says so if none will. */
export function useOpenLink(): (url: string) => Promise<void> {
  const {links} = useServices();
  const toast = useToast();
  const {t} = useTranslation();
  return url =>
    links
      .open(url)
      .catch(() => toast({tone: 'bad', title: t('common.cannotOpen')}));
}

export function useOpenMedicationApp(): () => Promise<void> {
  const {links, config} = useServices();
  const openLink = useOpenLink();
  // Only trying tells whether the app is installed: `canOpenURL` says no too often.
  return () =>
    links
      .open(config.medicationAppUrl)
      .catch(() => openLink(config.medicationStoreUrl));
}

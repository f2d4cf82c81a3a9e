import {useNavigation} from '@react-navigation/native';
import type {IconName} from '../components/Icon';
import {useOpenMedicationApp} from './useOpenLink';

/** The places that Home's tiles and the drawer's rows lead to. */
export const DESTINATION_ICONS = {
  Coupons: 'ticket-percent-outline',
  Stores: 'store-marker-outline',
  Miles: 'trophy-outline',
  News: 'bullhorn-outline',
  Flyers: 'newspaper-variant-outline',
  Points: 'star-circle-outline',
  MyStores: 'star-outline',
  Medication: 'pill',
  Preferences: 'cog-outline',
} satisfies Record<string, IconName>;

export type Destination = keyof typeof DESTINATION_ICONS;

export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useNavigation();
  const openMedicationApp = useOpenMedicationApp();
  return destination => {
    switch (destination) {
      case 'Medication':
        return openMedicationApp();
      case 'Coupons':
      case 'Stores':
      case 'Miles':
        return navigation.navigate('Tabs', {screen: destination}, {pop: true});
      default:
        return navigation.navigate('Main', {screen: destination});
    }
  };
}

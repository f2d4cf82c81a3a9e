import {useDrawerStatus} from '@react-navigation/drawer';
import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, TouchableOpacity, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {Logo} from '../components/Logo';
import {usePalette} from '../context/paletteContext';
import {selectMembership} from '../features/memberSlice';
import {
  DESTINATION_ICONS,
  useOpenDestination,
  type Destination,
} from '../hooks/useDestinations';
import {useProfile} from '../hooks/useProfile';
import {useAppSelector} from '../hooks/useRedux';

const ROWS: Destination[] = [
  'News',
  'Flyers',
  'Points',
  'MyStores',
  'Medication',
  'Preferences',
];

export function SideMenu({onSignOut}: {onSignOut(): void}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = useDrawerStatus() === 'open';
  const {brand} = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  const openDestination = useOpenDestination();
  const membership = useAppSelector(selectMembership);
  const miles = useAppSelector(state => state.miles.data);
  const profile = useProfile().data;

  return (
    <View
      className="flex-1"
      role="navigation"
      aria-label={t('menu.name')}
      aria-hidden={!open}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View style={{backgroundColor: brand, paddingTop: top}}>
          <View className="gap-1 p-6">
            <Logo size={56} />
            <AppText kind="title" tone="onBrand">
              {profile ? t('menu.greeting', profile) : t('menu.guestGreeting')}
            </AppText>
            {miles && (
              <AppText tone="onBrand">
                {t('miles.count', {count: miles.balance})}
              </AppText>
            )}
          </View>
        </View>
        <View className="grow p-3">
          {ROWS.map(row => (
            <MenuRow
              key={row}
              icon={DESTINATION_ICONS[row]}
              label={t(`screens.${row}`)}
              onPress={() => openDestination(row)}
            />
          ))}
        </View>
        <View className="p-3" style={{marginBottom: bottom}}>
          {membership === 'guest' ? (
            <MenuRow
              icon="login"
              label={t('join.SignIn.action')}
              onPress={() => navigation.navigate('Main', {screen: 'SignIn'})}
            />
          ) : (
            <MenuRow
              icon="logout"
              label={t('account.signOut')}
              onPress={onSignOut}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

function MenuRow({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <TouchableOpacity
      accessibilityRole="button"
      onPress={() => {
        navigation.dispatch(DrawerActions.closeDrawer());
        onPress();
      }}
      className="min-h-14 flex-row items-center gap-4 rounded-2xl px-3">
      <Icon name={icon} />
      <AppText kind="row">{label}</AppText>
    </TouchableOpacity>
  );
}

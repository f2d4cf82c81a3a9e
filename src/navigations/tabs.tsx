import {
  createBottomTabNavigator,
  type BottomTabHeaderProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {DrawerActions} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {TopBar} from '../components/TopBar';
import {usePalette} from '../context/paletteContext';
import {useAppSelector} from '../hooks/useRedux';
import {CardScreen} from '../screens/card/card.screen';
import {LapsedCardScreen} from '../screens/card/lapsedCard.screen';
import {CouponsScreen} from '../screens/coupons/coupons.screen';
import {HomeScreen} from '../screens/home/home.screen';
import {MilesScreen} from '../screens/miles/miles.screen';
import {StoresScreen} from '../screens/stores/stores.screen';
import {TAB_BAR_HEIGHT} from '../utils/layout';
import {SHADOWS, tint} from '../utils/palette';
import {membersOnly} from './MembersOnly';
import type {TabRoutes} from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, {idle: IconName; active: IconName}> = {
  Home: {idle: 'home-outline', active: 'home'},
  Coupons: {idle: 'ticket-percent-outline', active: 'ticket-percent'},
  Card: {idle: 'credit-card-outline', active: 'credit-card'},
  Stores: {idle: 'store-marker-outline', active: 'store-marker'},
  Miles: {idle: 'trophy-outline', active: 'trophy'},
};

function TabIcon({
  tab,
  focused,
}: {
  tab: keyof TabRoutes;
  focused: boolean;
}): ReactNode {
  const {accent} = usePalette();
  return (
    <View style={[styles.pill, focused && {backgroundColor: tint(accent)}]}>
      <Icon
        name={ICONS[tab][focused ? 'active' : 'idle']}
        tone={focused ? 'accent' : 'muted'}
      />
    </View>
  );
}

function iconOf(
  tab: keyof TabRoutes,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({focused}) => <TabIcon tab={tab} focused={focused} />;
}

function header({options, navigation}: BottomTabHeaderProps): ReactNode {
  return (
    <TopBar
      title={options.title ?? ''}
      button="menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function MainTabs(): ReactNode {
  const {t} = useTranslation();
  const {muted} = usePalette();
  const {bottom} = useSafeAreaInsets();
  const hasLapsedCard = useAppSelector(state => state.member.lapsed !== null);
  return (
    <Tabs.Navigator
      screenOptions={({route: {name}}) => ({
        header,
        title: t(`screens.${name}`),
        tabBarIcon: iconOf(name),
        tabBarLabel: t(`tabs.${name}`),
        tabBarAccessibilityLabel: t('tabs.named', {name: t(`tabs.${name}`)}),
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: muted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + bottom}],
      })}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen
        name="Coupons"
        component={CouponsScreen}
        layout={membersOnly}
      />
      {hasLapsedCard ? (
        <Tabs.Screen name="Card" component={LapsedCardScreen} />
      ) : (
        <Tabs.Screen name="Card" component={CardScreen} layout={membersOnly} />
      )}
      <Tabs.Screen name="Stores" component={StoresScreen} />
      <Tabs.Screen name="Miles" component={MilesScreen} layout={membersOnly} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 0, paddingTop: 4, boxShadow: SHADOWS.soft},
  pill: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {fontSize: 12, lineHeight: 16, fontWeight: '700', marginTop: 3},
});

import {createDrawerNavigator} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DrawerRoutes} from './routes';
import {SideMenu} from './SideMenu';
import {MainStack} from './stack';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const sideMenu = (): ReactNode => <SideMenu />;

export function MainDrawer(): ReactNode {
  const {t} = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={sideMenu}
      screenOptions={({route}) => ({
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayAccessibilityLabel: t('menu.close'),
        // Deeper in the stack, the same swipe goes back.
        swipeEnabled:
          (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
      })}>
      <Drawer.Screen name="Main" component={MainStack} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {width: 272, overflow: 'hidden'},
});

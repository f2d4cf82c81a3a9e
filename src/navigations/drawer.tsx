import {createDrawerNavigator} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SignOutSheet} from '../components/SignOutSheet';
import {useAppDispatch} from '../hooks/useRedux';
import {signOut} from '../sync/signIn';
import type {DrawerRoutes} from './routes';
import {SideMenu} from './SideMenu';
import {MainStack} from './stack';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function MainDrawer(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [signingOut, setSigningOut] = useState(false);
  const sideMenu = useCallback(
    () => <SideMenu onSignOut={() => setSigningOut(true)} />,
    [],
  );
  return (
    <>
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
      {signingOut && (
        <SignOutSheet
          onConfirm={() => dispatch(signOut())}
          onClose={() => setSigningOut(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawer: {width: 272, overflow: 'hidden'},
});

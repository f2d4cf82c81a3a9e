import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {useIsDark, usePalette} from '../context/paletteContext';
import {useAppSelector} from '../hooks/useRedux';
import {OnboardingScreen} from '../screens/onboarding/onboarding.screen';
import {Arrivals} from './Arrivals';
import {MainDrawer} from './drawer';
import type {DrawerRoutes} from './routes';

function useNavigationTheme(): Theme {
  const {accent, page, surface, strong, hairline} = usePalette();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: accent,
        background: page,
        card: surface,
        text: strong,
        border: hairline,
      },
    }),
    [base, accent, page, surface, strong, hairline],
  );
}

function Screens(): ReactNode {
  const navigator = useNavigationContainerRef<DrawerRoutes>();
  const theme = useNavigationTheme();
  const [screen, setScreen] = useState<string>();
  const noteScreen = (): void => setScreen(navigator.getCurrentRoute()?.name);
  return (
    <>
      <StatusBar barStyle="light-content" />
      <NavigationContainer
        ref={navigator}
        theme={theme}
        onReady={noteScreen}
        onStateChange={noteScreen}>
        <MainDrawer />
      </NavigationContainer>
      {screen && <Arrivals navigator={navigator} screen={screen} />}
    </>
  );
}

export function AppNavigation(): ReactNode {
  const onboarded = useAppSelector(state => state.preferences.onboarded);
  const signOuts = useAppSelector(state => state.signOuts);
  // The key starts every screen afresh at Home, so nothing of the last member stays in one.
  return onboarded ? <Screens key={signOuts} /> : <OnboardingScreen />;
}

import './global.css';
import {useEffect, useState, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {persistStore} from 'redux-persist';
import {PersistGate} from 'redux-persist/integration/react';
import {CrashBoundary} from './src/components/CrashBoundary';
import {LanguageProvider} from './src/context/languageContext';
import {OnlineProvider} from './src/context/onlineContext';
import {PaletteProvider} from './src/context/paletteContext';
import {ServicesContext} from './src/context/servicesContext';
import {ToastHost} from './src/context/toastContext';
import type {Services} from './src/device';
import {useCardLookUp} from './src/hooks/useCard';
import {usePushSync} from './src/hooks/usePushSync';
import {useAppDispatch} from './src/hooks/useRedux';
import {useStepAwards} from './src/hooks/useStepAwards';
import {AppNavigation} from './src/navigations';
import {CrashedScreen} from './src/screens/card/crashed.screen';
import {followSignIn} from './src/sync/signIn';
import {makeStore} from './store';

/** What goes on whichever screen is open. */
function BackgroundWork(): null {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(followSignIn()), [dispatch]);
  useCardLookUp();
  usePushSync();
  useStepAwards();
  return null;
}

const crashedScreen = (retry: () => void): ReactNode => (
  <CrashedScreen onRetry={retry} />
);

export default function App({services}: {services: Services}): ReactNode {
  const [store] = useState(() => makeStore(services));
  const [persistor] = useState(() => persistStore(store));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <OnlineProvider>
              <PersistGate persistor={persistor}>
                <LanguageProvider>
                  <PaletteProvider>
                    <CrashBoundary
                      reporter={services.crashReporter}
                      renderFallback={crashedScreen}>
                      <BackgroundWork />
                      <ToastHost>
                        <AppNavigation />
                      </ToastHost>
                    </CrashBoundary>
                  </PaletteProvider>
                </LanguageProvider>
              </PersistGate>
            </OnlineProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from './components/overlays/OverlayProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { RenderErrorScreen } from './screens/recovery/RenderErrorScreen';
import { AppearanceProvider } from './screens/shell/AppearanceProvider';
import { ToastHost } from './screens/shell/ToastHost';
import { WriteFailureFrame } from './screens/shell/WriteFailureFrame';
import type { Services } from './services/services';
import { createStore } from './store/createStore';
import { startStore } from './store/startStore';
import { StoreContext, useStore, useStoreState } from './store/storeContext';
import { FONT_ASSETS } from './theme/typography';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  useEffect(() => startStore(store), [store]);

  return (
    <StoreContext value={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppearanceProvider>
              <AppContent />
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreContext>
  );
}

/** Renders nothing, under the splash screen, until both the fonts and the data have loaded. */
function AppContent(): ReactElement | null {
  const { systemUi } = useStore().services;
  const loadStatus = useStoreState((state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) systemUi.hideSplashScreen();
  }, [isLoading, systemUi]);

  if (isLoading) return null;
  return (
    <WriteFailureFrame>
      <ErrorBoundary FallbackComponent={RenderErrorFallback}>
        <OverlayProvider>
          {loadStatus === 'ready' ? <RootNavigator /> : <RecoveryScreen />}
        </OverlayProvider>
      </ErrorBoundary>
      <ToastHost />
    </WriteFailureFrame>
  );
}

function RenderErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <OverlayProvider>
      <RenderErrorScreen onRetry={() => resetErrorBoundary()} />
    </OverlayProvider>
  );
}

import {
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, type Ref } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayProvider } from './components/layout/Overlay';
import { RootLayout } from './components/layout/RootLayout';
import { RenderErrorState } from './components/RenderErrorState';
import { ToastHost } from './components/ToastHost';
import { StoresContext } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { RouteParams } from './navigation/routes';
import type { AppStores } from './stores/AppStores';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  /** Created and initialized by the entry point, with its services. */
  stores: AppStores;
  safeAreaMetrics?: Metrics | null;
  navigationRef?: Ref<NavigationContainerRef<RouteParams>>;
}

export const App = observer(function App({
  stores,
  safeAreaMetrics,
  navigationRef,
}: AppProps) {
  const { isReady, services } = stores;

  useEffect(() => {
    if (isReady) {
      services.lifecycle.hideSplashScreen();
    }
  }, [isReady, services]);

  if (!isReady) {
    return null;
  }
  return (
    <StoresContext value={stores}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={safeAreaMetrics}>
            <ErrorBoundary
              renderFallback={(retry) => <RenderErrorState onRetry={retry} />}
            >
              <NavigationContainer ref={navigationRef}>
                <OverlayProvider>
                  <RootLayout>
                    <RootNavigator />
                  </RootLayout>
                </OverlayProvider>
              </NavigationContainer>
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </StoresContext>
  );
});

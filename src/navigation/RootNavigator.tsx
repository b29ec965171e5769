import {
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/layout/Screen';
import { RenderErrorState } from '../components/RenderErrorState';
import { useTheme } from '../theme/theme';
import { ProGate } from './ProGate';
import type { RouteName, RouteParams } from './routes';
import { SCREENS } from './screens';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator<RouteParams>();

function renderErrorScreen(retry: () => void) {
  return (
    <Screen title="Something went wrong">
      <RenderErrorState onRetry={retry} />
    </Screen>
  );
}

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  // The native stack shows this background during a transition.
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.backgroundTop },
  };
  useDeepLinks();

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{
          headerShown: false,
          // From iOS 26, any rightward drag would otherwise go back and cancel a hold.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ route, children }) => (
          <ErrorBoundary renderFallback={renderErrorScreen}>
            <ProGate route={route.name}>{children}</ProGate>
          </ErrorBoundary>
        )}
      >
        {(Object.keys(SCREENS) as RouteName[]).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={SCREENS[name] as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationThemeProvider>
  );
}

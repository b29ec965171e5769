import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStores } from '../hooks/useStores';
import type { ColorScheme } from '../services/Device';
import type { Settings } from '../storage/records/settings';
import { createTheme, ThemeContext } from './theme';

/** Null when the theme follows the system. */
function selectColorScheme({
  theme,
  batterySaverOn,
}: Settings): ColorScheme | null {
  if (batterySaverOn || theme === 'night') {
    return 'dark';
  }
  return theme === 'system' ? null : theme;
}

export const ThemeProvider = observer(function ThemeProvider({
  children,
}: PropsWithChildren) {
  const { preferences, device, services } = useStores();
  const { settings } = preferences;
  const colorScheme = selectColorScheme(settings);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name =
    settings.theme === 'night' ? 'night' : (colorScheme ?? systemColorScheme);
  const theme = useMemo(
    () => createTheme(name, device.fontScale),
    [name, device.fontScale],
  );

  useEffect(
    () => services.device.setColorScheme(colorScheme),
    [services, colorScheme],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
});

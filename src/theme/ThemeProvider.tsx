import { observer } from 'mobx-react-lite';
import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStores } from '../hooks/useStores';
import type { Settings } from '../storage/records/settings';
import type { ThemeName } from './colors';
import { createTheme, ThemeContext } from './theme';

function selectThemeName(settings: Settings, isSystemDark: boolean): ThemeName {
  if (settings.batterySaverOn && settings.theme !== 'night') {
    return 'dark';
  }
  if (settings.theme === 'system') {
    return isSystemDark ? 'dark' : 'light';
  }
  return settings.theme;
}

export const ThemeProvider = observer(function ThemeProvider({
  children,
}: PropsWithChildren) {
  const { preferences, device } = useStores();
  const name = selectThemeName(
    preferences.settings,
    useColorScheme() === 'dark',
  );
  const theme = useMemo(
    () => createTheme(name, device.fontScale),
    [name, device.fontScale],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
});

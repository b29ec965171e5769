import type { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './theme';

/** Returns a hook that builds the styles once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (styles === undefined) {
      styles = buildStyles(theme);
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}

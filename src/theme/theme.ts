import { createContext, useContext } from 'react';
import { THEME_COLORS, type Colors, type ThemeName } from './colors';
import { MAX_FONT_SCALE } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
  fontScale: number;
  /** Layouts that set text side by side stack it instead. */
  isLargeText: boolean;
}

export function createTheme(name: ThemeName, fontScale: number): Theme {
  return {
    name,
    isDark: name !== 'light',
    colors: THEME_COLORS[name],
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}

export const ThemeContext = createContext(createTheme('light', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

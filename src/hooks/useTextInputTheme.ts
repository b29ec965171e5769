import { Platform, type TextInputProps, type TextStyle } from 'react-native';
import { BUTTON_HEIGHT } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { getTextStyle, type TextVariant } from '../theme/typography';

/** The props and text style that every text input takes from the theme. */
export function useTextInputTheme(variant: TextVariant): {
  themeProps: TextInputProps;
  textStyle: TextStyle;
} {
  const { colors, fontScale, isDark } = useTheme();
  // `lineHeight` is omitted: it moves the text of a one-line field down on iOS.
  const { fontFamily, fontSize } = getTextStyle(variant, fontScale);
  return {
    themeProps: {
      allowFontScaling: false,
      keyboardAppearance: isDark ? 'dark' : 'light',
      placeholderTextColor: colors.textMuted,
      cursorColor: colors.accent,
      selectionHandleColor: colors.accent,
      // iOS makes the highlight translucent. Android does not, which hides the night theme's text.
      selectionColor:
        Platform.OS === 'android' ? `${colors.accent}55` : colors.accent,
    },
    textStyle: {
      minHeight: BUTTON_HEIGHT,
      fontFamily,
      fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}

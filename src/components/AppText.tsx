import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getTextStyle, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  'aria-live'?: 'polite';
}

/** Applies the system text size itself, so that each variant has its own limit. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fontScale } = useTheme();
  return (
    <Text
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live']}
      allowFontScaling={false}
      style={[
        getTextStyle(variant, fontScale),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

import Svg, { Circle, G, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../theme/colors';
import { useTheme } from '../theme/theme';

/** A compass needle whose tail, the back bearing, carries the accent. */
export function Logo({ size }: { size: number }) {
  const { name, colors } = useTheme();
  const logoColors =
    name === 'night'
      ? {
          dial: colors.surface,
          bezel: colors.border,
          northNeedle: colors.danger,
          southNeedle: colors.accent,
        }
      : BRAND_COLORS;

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle
        cx={50}
        cy={50}
        r={47}
        fill={logoColors.dial}
        stroke={logoColors.bezel}
        strokeWidth={6}
      />
      <G transform="rotate(35 50 50)">
        <Path d="M50 14 62 50H38Z" fill={logoColors.northNeedle} />
        <Path d="M50 86 62 50H38Z" fill={logoColors.southNeedle} />
      </G>
      <Circle cx={50} cy={50} r={4.5} fill={logoColors.dial} />
    </Svg>
  );
}

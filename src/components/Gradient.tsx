import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface GradientProps {
  topColor: ColorName;
  bottomColor: ColorName;
  borderRadius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({
  topColor,
  bottomColor,
  borderRadius,
}: GradientProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.container, { borderRadius }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[topColor]} />
            <Stop offset="1" stopColor={colors[bottomColor]} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});

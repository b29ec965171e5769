import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { FontScaleLimit } from '../theme/FontScaleLimit';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { clamp } from '../utils/numbers';

const MIN_DIAMETER = 216;
const MAX_DIAMETER = 300;
const WINDOW_HEIGHT_FRACTION = 0.32;
const MAX_DISC_FONT_SCALE = 1.15;

type AnimatedStyle = ComponentProps<typeof Animated.View>['style'];

interface RingedDiscProps {
  color: ColorName;
  ringStyle?: AnimatedStyle;
  discStyle?: AnimatedStyle;
  children: ReactNode;
}

/** A large disc inside two translucent rings, sized for the window. */
export function RingedDisc({
  color,
  ringStyle,
  discStyle,
  children,
}: RingedDiscProps) {
  const fill = { backgroundColor: useTheme().colors[color] };
  const diameter = clamp(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
    MIN_DIAMETER,
    MAX_DIAMETER,
  );
  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <View style={[styles.circle, styles.outerRing, fill]} />
        <View style={[styles.circle, styles.innerRing, fill]} />
      </Animated.View>
      <Animated.View style={[styles.circle, styles.disc, fill, discStyle]}>
        <FontScaleLimit maxFontScale={MAX_DISC_FONT_SCALE}>
          {children}
        </FontScaleLimit>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  circle: { position: 'absolute', borderRadius: RADIUS.round },
  outerRing: { inset: 0, opacity: 0.14 },
  innerRing: { inset: '6.5%', opacity: 0.24 },
  disc: { inset: '13%', alignItems: 'center', justifyContent: 'center' },
});

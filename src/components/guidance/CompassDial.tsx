import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { formatBearing } from '../../domain/geodesy/angles';
import { useHeading } from '../../hooks/useHeading';
import { useTheme } from '../../theme/theme';
import { BEZEL_RADIUS, CompassFace } from './CompassFace';
import { CompassRose } from './CompassRose';

const INACTIVE_FACE_OPACITY = 0.25;

interface DialLayerProps extends Pick<
  ComponentProps<typeof Animated.View>,
  'style'
> {
  testID?: string;
  children: ReactNode;
}

function DialLayer({ style, testID, children }: DialLayerProps) {
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox="-170 -170 340 340">
        {children}
      </Svg>
    </Animated.View>
  );
}

interface CompassDialProps {
  /** The needle's true bearing. Null hides the needle. */
  bearingDeg: number | null;
  /** Replaces the needle with a check mark. */
  isArrived?: boolean;
  isCompact?: boolean;
  style: StyleProp<ViewStyle>;
}

/**
 * Runs the compass and turns on the UI thread. Without a live heading it hides
 * the needle, which would otherwise point in an arbitrary direction.
 */
export function CompassDial({
  bearingDeg,
  isArrived = false,
  isCompact = false,
  style,
}: CompassDialProps) {
  const { colors } = useTheme();
  const heading = useHeading();
  const hasNeedle = bearingDeg !== null && !isArrived;

  const faceStyle = useAnimatedStyle(() => ({
    opacity: heading.get() === null ? INACTIVE_FACE_OPACITY : 1,
    transform: [{ rotate: `${(-(heading.get() ?? 0)).toFixed(2)}deg` }],
  }));
  const needleStyle = useAnimatedStyle(() => ({
    opacity: heading.get() === null || !hasNeedle ? 0 : 1,
    transform: [
      { rotate: `${((bearingDeg ?? 0) - (heading.get() ?? 0)).toFixed(2)}deg` },
    ],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={
        hasNeedle
          ? `Compass, arrow at ${formatBearing(bearingDeg)} true`
          : 'Compass'
      }
      style={[styles.frame, style]}
    >
      <DialLayer>
        <Circle
          r={BEZEL_RADIUS}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={9}
        />
        <Circle
          r={BEZEL_RADIUS}
          fill="none"
          stroke={colors.tileBottom}
          strokeWidth={6}
        />
        <Path d="M-9 -169H9L0 -150Z" fill={colors.text} />
      </DialLayer>
      <DialLayer style={faceStyle}>
        <CompassFace isCompact={isCompact} />
        {bearingDeg === null && !isArrived && <CompassRose />}
      </DialLayer>
      <DialLayer testID="compassNeedle" style={needleStyle}>
        <G transform={`scale(${isCompact ? 1.15 : 1})`}>
          <Path d="M0 -86L44 62L0 36L-44 62Z" fill={colors.accent} />
          <Path
            d="M0 -86L44 62L0 36Z"
            fill={colors.onAccent}
            fillOpacity={0.18}
          />
        </G>
        <Circle
          cy={-BEZEL_RADIUS}
          r={isCompact ? 12 : 9}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      </DialLayer>
      {isArrived && (
        <DialLayer>
          <Circle r={74} fill={colors.successSurface} />
          <Path
            d="M-32 2L-10 25L34 -24"
            fill="none"
            stroke={colors.successText}
            strokeWidth={13}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </DialLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

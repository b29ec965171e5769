import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTheme } from '../../../theme/theme';

const BAR_HEIGHT = 6;

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

interface TemperatureBarProps {
  dayRange: TemperatureRange | null;
  weekRange: TemperatureRange;
}

/** One day's temperatures on the scale of the whole week. */
export function TemperatureBar({ dayRange, weekRange }: TemperatureBarProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [{ width }, handleLayout] = useLayoutSize();
  const pointsPerDegree =
    (width - BAR_HEIGHT) / (weekRange.maxC - weekRange.minC || 1);
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View style={styles.track} onLayout={handleLayout}>
      {width > BAR_HEIGHT && (
        <Svg width={width} height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={width}
            >
              <Stop offset="0" stopColor={colors.successText} />
              <Stop offset="0.8" stopColor={colors.accent} />
            </LinearGradient>
          </Defs>
          <Rect width={width} fill={colors.surfaceMuted} {...shape} />
          {dayRange && (
            <Rect
              x={(dayRange.minC - weekRange.minC) * pointsPerDegree}
              width={
                BAR_HEIGHT +
                Math.max(0, dayRange.maxC - dayRange.minC) * pointsPerDegree
              }
              fill={`url(#${gradientId})`}
              {...shape}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: BAR_HEIGHT } });

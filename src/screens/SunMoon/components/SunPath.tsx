import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import type { Almanac } from '../../../domain/astronomy/almanac';
import { computeSunHeightDeg } from '../../../domain/astronomy/sunEvents';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTheme } from '../../../theme/theme';
import type { AlmanacProps } from './AlmanacProps';

const HEIGHT = 92;
const HALO_RADIUS = 15;
const SUN_RADIUS = 9;
const STEP_COUNT = 72;

/** Angles below the horizon are drawn smaller, so that the day fills the chart. */
const NIGHT_SCALE = 0.25;

function computeDrawnHeight({ position }: Almanac, timeMs: number): number {
  const heightDeg = computeSunHeightDeg(position, timeMs);
  return heightDeg < 0 ? heightDeg * NIGHT_SCALE : heightDeg;
}

function sampleHeights(almanac: Almanac): number[] {
  const stepMs = (almanac.endMs - almanac.startMs) / STEP_COUNT;
  return Array.from({ length: STEP_COUNT + 1 }, (_, index) =>
    computeDrawnHeight(almanac, almanac.startMs + index * stepMs),
  );
}

/** The sun's height from midnight to midnight. */
export function SunPath({ almanac, nowMs }: AlmanacProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const [{ width }, handleLayout] = useLayoutSize();
  const heights = useMemo(() => sampleHeights(almanac), [almanac]);
  const maxHeight = Math.max(0, ...heights);
  const minHeight = Math.min(0, ...heights);
  const scaleX = (dayFraction: number) => dayFraction * width;
  const scaleY = (height: number) =>
    HALO_RADIUS +
    ((maxHeight - height) / (maxHeight - minHeight)) *
      (HEIGHT - HALO_RADIUS - SUN_RADIUS);
  const horizonY = scaleY(0);
  const curve = `M${heights.map((height, index) => `${scaleX(index / STEP_COUNT).toFixed(1)} ${scaleY(height).toFixed(1)}`).join('L')}`;

  function renderSun(timeMs: number) {
    const { startMs, endMs } = almanac;
    const height = computeDrawnHeight(almanac, timeMs);
    const center = {
      cx: scaleX((timeMs - startMs) / (endMs - startMs)),
      cy: scaleY(height),
    };
    return height > 0 ? (
      <G fill={colors.accent}>
        <Circle {...center} r={HALO_RADIUS} fillOpacity={0.25} />
        <Circle {...center} r={SUN_RADIUS} />
      </G>
    ) : (
      <Circle
        {...center}
        r={SUN_RADIUS - 2}
        fill={colors.surface}
        stroke={colors.textMuted}
        strokeWidth={2}
      />
    );
  }

  return (
    <View aria-hidden style={styles.container} onLayout={handleLayout}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect width={width} height={horizonY} />
            </ClipPath>
          </Defs>
          <Path
            d={curve}
            fill="none"
            stroke={colors.textMuted}
            strokeOpacity={0.5}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
          <G clipPath={`url(#${clipId})`}>
            <Path
              d={`${curve}V${HEIGHT}H0Z`}
              fill={colors.accent}
              fillOpacity={0.15}
            />
            <Path
              d={curve}
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
            />
          </G>
          <Path d={`M0 ${horizonY}H${width}`} stroke={colors.textMuted} />
          {nowMs !== null && renderSun(nowMs)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: HEIGHT } });

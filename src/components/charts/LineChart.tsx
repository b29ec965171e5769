import { Fragment } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { getTextStyle } from '../../theme/typography';
import { getElement } from '../../utils/arrays';
import { clamp } from '../../utils/numbers';

const PLOT_MARGIN = { top: 10, right: 48, bottom: 24, left: 6 };
const SCRUB_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SCRUB_STEP_COUNT = 10;
const { fontFamily, fontSize } = getTextStyle('label', 1);

export interface ChartPoint {
  x: number;
  y: number;
}

export interface AxisTick {
  value: number;
  label: string;
}

interface LineChartProps {
  /** What the chart shows, for a screen reader. */
  label: string;
  /** No line joins one segment to the next. */
  segments: readonly (readonly ChartPoint[])[];
  xDomain: readonly [number, number];
  xTicks: readonly AxisTick[];
  /** Ascending. The first and last set the vertical range. */
  yTicks: readonly AxisTick[];
  color: ColorName;
  height: number;
  /** An interval of x to shade as a warning. */
  highlightedRange?: readonly [number, number];
  marker: ChartPoint;
  markerColor?: ColorName;
  /** What a screen reader says of the marker of a chart with `onScrub`. */
  markerText?: string;
  onScrub?(x: number): void;
}

export function LineChart({
  label,
  segments,
  xDomain,
  xTicks,
  yTicks,
  color,
  height,
  highlightedRange,
  marker,
  markerColor = color,
  markerText,
  onScrub,
}: LineChartProps) {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const { top, left } = PLOT_MARGIN;
  const right = width - PLOT_MARGIN.right;
  const bottom = height - PLOT_MARGIN.bottom;
  const [minX, maxX] = xDomain;
  const minY = getElement(yTicks, 0).value;
  const maxY = getElement(yTicks, yTicks.length - 1).value;
  const scaleX = (x: number) =>
    left + ((x - minX) / (maxX - minX || 1)) * (right - left);
  const scaleY = (y: number) =>
    bottom - ((y - minY) / (maxY - minY || 1)) * (bottom - top);
  const textProps = { fontFamily, fontSize, fill: colors.textMuted };

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const fraction = clamp(
      (nativeEvent.locationX - left) / (right - left),
      0,
      1,
    );
    onScrub?.(minX + fraction * (maxX - minX));
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onScrub?.(
      clamp(
        marker.x + (direction * (maxX - minX)) / SCRUB_STEP_COUNT,
        minX,
        maxX,
      ),
    );
  }

  function renderSegment(points: readonly ChartPoint[], index: number) {
    const firstPoint = points[0];
    if (firstPoint === undefined) {
      return null;
    }
    // The zero-length `h0` makes a segment of one point visible as a dot.
    const linePath = `M${points.map(({ x, y }) => `${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`).join('L')}h0`;
    return (
      <Fragment key={index}>
        <Path
          d={`${linePath}V${bottom}H${scaleX(firstPoint.x)}Z`}
          fill={colors[color]}
          fillOpacity={0.15}
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Fragment>
    );
  }

  return (
    <View
      accessible
      role={onScrub ? 'slider' : 'img'}
      aria-label={label}
      aria-valuetext={markerText}
      accessibilityActions={onScrub && SCRUB_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={{ height }}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => onScrub !== undefined}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    >
      {width > 0 && (
        <View style={styles.plot}>
          <Svg width={width} height={height}>
            {highlightedRange && (
              <Rect
                x={scaleX(highlightedRange[0])}
                y={top}
                width={
                  scaleX(highlightedRange[1]) - scaleX(highlightedRange[0])
                }
                height={bottom - top}
                fill={colors.dangerSurface}
              />
            )}
            {yTicks.map((tick) => (
              <Fragment key={tick.value}>
                <Path
                  d={`M${left} ${scaleY(tick.value)}H${right}`}
                  stroke={colors.border}
                  strokeDasharray="3 3"
                />
                <Text
                  x={width}
                  y={scaleY(tick.value) + fontSize / 3}
                  textAnchor="end"
                  {...textProps}
                >
                  {tick.label}
                </Text>
              </Fragment>
            ))}
            {xTicks.map((tick) => (
              <Text
                key={tick.value}
                x={scaleX(tick.value)}
                y={height - fontSize / 3}
                textAnchor={tick.value === minX ? 'start' : 'middle'}
                {...textProps}
              >
                {tick.label}
              </Text>
            ))}
            {segments.map(renderSegment)}
            {onScrub && (
              <Line
                x1={scaleX(marker.x)}
                x2={scaleX(marker.x)}
                y1={top}
                y2={bottom}
                stroke={colors.text}
              />
            )}
            <Circle
              cx={scaleX(marker.x)}
              cy={scaleY(marker.y)}
              r={5}
              fill={colors[markerColor]}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must be the container.
  plot: { pointerEvents: 'none' },
});

import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import type { TimeInterval } from '../../../domain/astronomy/solunar';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../theme/theme';
import { getTextStyle } from '../../../theme/typography';
import { clamp } from '../../../utils/numbers';
import type { AlmanacProps } from './AlmanacProps';

const HEIGHT = 44;
const TRACK_HEIGHT = 24;
const CORNER_RADIUS = 5;
const PERIOD_HEIGHTS = { major: TRACK_HEIGHT, minor: TRACK_HEIGHT / 2 };
const TICK_HOURS = [3, 9, 15, 21];
const { fontFamily, fontSize } = getTextStyle('label', 1);

export const SolunarTimeline = observer(function SolunarTimeline({
  almanac,
  nowMs,
}: AlmanacProps) {
  const { colors } = useTheme();
  const { uses24HourClock } = useStores().preferences.formatter;
  const [{ width }, handleLayout] = useLayoutSize();
  const scaleX = (timeMs: number) =>
    width *
    clamp((timeMs - almanac.startMs) / (almanac.endMs - almanac.startMs), 0, 1);

  function renderInterval(
    { startMs, endMs }: TimeInterval,
    height: number,
    fill: string,
  ) {
    return (
      <Rect
        key={`${startMs}-${endMs}`}
        x={scaleX(startMs)}
        y={(TRACK_HEIGHT - height) / 2}
        width={scaleX(endMs) - scaleX(startMs)}
        height={height}
        rx={CORNER_RADIUS}
        fill={fill}
      />
    );
  }

  function renderTick(hour: number) {
    const time = dayjs(almanac.startMs).hour(hour);
    return (
      <Text
        key={hour}
        x={scaleX(time.valueOf())}
        y={HEIGHT - fontSize / 3}
        textAnchor="middle"
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={colors.textMuted}
      >
        {time.format(uses24HourClock ? 'HH:mm' : 'h A')}
      </Text>
    );
  }

  return (
    <View aria-hidden style={styles.container} onLayout={handleLayout}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {renderInterval(almanac, TRACK_HEIGHT, colors.surfaceMuted)}
          {almanac.daylightIntervals.map((interval) =>
            renderInterval(interval, TRACK_HEIGHT, colors.tileTop),
          )}
          {almanac.solunarPeriods.map((period) =>
            renderInterval(
              period,
              PERIOD_HEIGHTS[period.kind],
              colors.successText,
            ),
          )}
          {nowMs !== null && (
            <Path
              d={`M${scaleX(nowMs)} 0V${TRACK_HEIGHT + 4}`}
              stroke={colors.accentText}
              strokeWidth={2}
            />
          )}
          {TICK_HOURS.map(renderTick)}
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { height: HEIGHT } });

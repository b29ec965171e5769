import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { computeAxisTicks } from '../../../components/charts/computeAxisTicks';
import { LineChart, type AxisTick } from '../../../components/charts/LineChart';
import { Icon } from '../../../components/Icon';
import {
  splitAtGaps,
  type PressureSample,
} from '../../../domain/barometer/PressureSample';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ICON_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { MS_PER_HOUR } from '../../../utils/timeConstants';

const CHART_DURATION_H = 48;
const CHART_HEIGHT = 190;

/** Keeps sensor noise from filling the chart's height. */
const AXIS_PADDING_HPA = 1;
const MIN_TICK_STEP_HPA = 2;

const TIME_TICKS: AxisTick[] = [
  { value: -48, label: '−48 h' },
  { value: -36, label: '−36' },
  { value: -24, label: '−24' },
  { value: -12, label: '−12' },
  { value: 0, label: 'Now' },
];

export const PressureChart = observer(function PressureChart() {
  const styles = useStyles();
  const { preferences, pressure, time } = useStores();
  const { formatter } = preferences;
  const nowMs = time.coarseNowMs;
  const getOffsetH = (timeMs: number) => (timeMs - nowMs) / MS_PER_HOUR;
  const toChartPoint = ({ timeMs, hPa }: PressureSample) => ({
    x: getOffsetH(timeMs),
    y: hPa,
  });
  const samples = pressure.samples.filter(
    ({ timeMs }) => timeMs <= nowMs && getOffsetH(timeMs) >= -CHART_DURATION_H,
  );
  const latestSample = samples[samples.length - 1];

  if (latestSample === undefined) {
    return (
      <View style={styles.placeholder}>
        <Icon
          name="chart-line-variant"
          size={ICON_SIZE.huge}
          color="textMuted"
        />
        <AppText variant="caption" color="textMuted" align="center">
          The last 48 hours appear here, with a reading every 15 minutes.
        </AppText>
      </View>
    );
  }
  const { storm } = pressure.assessment;
  const minHpa = Math.min(...samples.map(({ hPa }) => hPa));
  const maxHpa = Math.max(...samples.map(({ hPa }) => hPa));
  const pressureTicks = computeAxisTicks(
    minHpa - AXIS_PADDING_HPA,
    maxHpa + AXIS_PADDING_HPA,
    5,
    MIN_TICK_STEP_HPA,
  ).map((value) => ({ value, label: String(value) }));
  return (
    <LineChart
      label={`Pressure over the last 48 hours, between ${formatter.formatPressure(minHpa).value} and ${formatter.formatPressure(maxHpa).text}`}
      segments={splitAtGaps(samples).map((segment) =>
        segment.map(toChartPoint),
      )}
      xDomain={[-CHART_DURATION_H, 0]}
      xTicks={TIME_TICKS}
      yTicks={pressureTicks}
      color="successText"
      height={CHART_HEIGHT}
      highlightedRange={
        storm ? [getOffsetH(storm.startMs), getOffsetH(storm.endMs)] : undefined
      }
      marker={toChartPoint(latestSample)}
      markerColor={storm ? 'dangerText' : undefined}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceMuted,
  },
}));

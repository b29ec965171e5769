import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import {
  getBackByMs,
  getOverdueAtMs,
  type CheckIn,
} from '../../../domain/checkIn/checkIn';
import {
  formatDeadline,
  formatCountdown,
} from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/numbers';

const SIZE = 264;
const STROKE_WIDTH = 13;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
};

/** Counts down to back-by, and then through the grace period to the alarm. */
export const CountdownRing = observer(function CountdownRing({
  record,
}: {
  record: CheckIn;
}) {
  const { colors } = useTheme();
  const { preferences, time } = useStores();
  const { nowMs } = time;
  const backByMs = getBackByMs(record);
  const isInGracePeriod = nowMs >= backByMs && record.graceMin > 0;
  const startMs = isInGracePeriod ? backByMs : Date.parse(record.startedAt);
  const endMs = isInGracePeriod ? getOverdueAtMs(record) : backByMs;
  const remainingFraction = clamp(
    (endMs - nowMs) / Math.max(1, endMs - startMs),
    0,
    1,
  );

  return (
    <View accessible role="timer" style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} fill={colors.surface} stroke={colors.border} />
          <Circle
            {...CIRCLE}
            fill="none"
            stroke={isInGracePeriod ? colors.accent : colors.successText}
            strokeLinecap="round"
            strokeDasharray={[remainingFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        </Svg>
      </View>
      <FontScaleLimit maxFontScale={1.25}>
        <AppText
          variant="label"
          color={isInGracePeriod ? 'accentText' : 'textMuted'}
        >
          {isInGracePeriod ? 'Alarm in' : 'Time left'}
        </AppText>
        <FontScaleLimit maxFontScale={1}>
          <AppText variant="display">{formatCountdown(endMs - nowMs)}</AppText>
        </FontScaleLimit>
        <AppText color="textMuted" align="center" style={styles.backBy}>
          {isInGracePeriod ? 'Due back' : 'Back by'}{' '}
          {formatDeadline(backByMs, nowMs, preferences.formatter)}
        </AppText>
      </FontScaleLimit>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  backBy: { maxWidth: 0.65 * SIZE },
});

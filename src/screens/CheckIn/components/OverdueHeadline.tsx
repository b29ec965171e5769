import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ALARM_TITLE } from '../../../domain/checkIn/alarmSchedule';
import { formatDeadline } from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { ICON_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { formatDuration } from '../../../utils/timeFormat';

export const OverdueHeadline = observer(function OverdueHeadline({
  backByMs,
}: {
  backByMs: number;
}) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { preferences, time } = useStores();
  const backBy = formatDeadline(backByMs, time.nowMs, preferences.formatter);
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        {!isLargeText && (
          <Icon
            name="timer-alert-outline"
            size={ICON_SIZE.large}
            color="onDanger"
          />
        )}
        <AppText
          role="heading"
          variant="title"
          align="center"
          color="onDanger"
          style={styles.title}
        >
          {ALARM_TITLE}
        </AppText>
      </View>
      <AppText role="timer" variant="display" align="center" color="onDanger">
        {formatDuration(time.nowMs - backByMs)}
      </AppText>
      <AppText color="onDanger" align="center">
        Due back {backBy}. No alert was sent.
      </AppText>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
}));

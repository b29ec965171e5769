import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SPACING } from '../../../theme/metrics';
import type { Formatter } from '../../../utils/Formatter';

interface LabelledEvent {
  label: string;
  values: string[];
}

/** A day can have no event of a kind, or two. */
export function createTimeEvent(
  label: string,
  timesMs: readonly number[],
  formatter: Formatter,
): LabelledEvent {
  const values = timesMs.map((timeMs) => formatter.formatTime(timeMs));
  return { label, values: values.length > 0 ? values : ['None'] };
}

export function EventRow({ events }: { events: LabelledEvent[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {events.map(({ label, values }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${values.join(' and ')}`}
          style={styles.event}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{values.join('\n')}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    rowGap: SPACING.sm,
  },
  event: isLargeText ? { minWidth: '48%' } : {},
}));

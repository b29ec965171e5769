import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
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

export const EventRow = observer(function EventRow({
  events,
}: {
  events: LabelledEvent[];
}) {
  const { isLargeText } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { uses24HourClock } = useStores().preferences.formatter;
  const hasTwoColumns = isLargeText || (isNarrowWindow && !uses24HourClock);
  return (
    <View style={styles.row}>
      {events.map(({ label, values }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${values.join(' and ')}`}
          style={hasTwoColumns && styles.halfWidth}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{values.join('\n')}</AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    rowGap: SPACING.sm,
  },
  halfWidth: { minWidth: '48%' },
});

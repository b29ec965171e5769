import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Touchable } from '../../../components/Touchable';
import { validateBackBy } from '../../../domain/checkIn/checkIn';
import { formatMinutesLeft } from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { MS_PER_HOUR } from '../../../utils/timeConstants';
import {
  formatRelativeDate,
  truncateToMinute,
} from '../../../utils/timeFormat';
import { BackByPicker } from './BackByPicker';

const PRESET_HOURS = [1, 2, 4, 8];

/** A duration in hours, which counts from the current minute, or a fixed time. */
export type BackBySelection =
  { preset: number } | { preset: 'sunset' | null; timeMs: number };

export function resolveBackByMs(
  selection: BackBySelection,
  nowMs: number,
): number {
  return truncateToMinute(
    'timeMs' in selection
      ? selection.timeMs
      : nowMs + selection.preset * MS_PER_HOUR,
  );
}

interface BackByFieldProps {
  selection: BackBySelection;
  onChange(selection: BackBySelection): void;
}

export const BackByField = observer(function BackByField({
  selection,
  onChange,
}: BackByFieldProps) {
  const { daylight, preferences, time } = useStores();
  const [pickerTimeMs, setPickerTimeMs] = useState<number | null>(null);
  const { formatter } = preferences;
  const nowMs = time.coarseNowMs;
  const backByMs = resolveBackByMs(selection, nowMs);
  const errorMessage = validateBackBy(backByMs, nowMs);
  const date = formatRelativeDate(backByMs, nowMs);

  const options: { label: string; value: BackBySelection }[] = PRESET_HOURS.map(
    (hours) => ({
      label: `${hours} h`,
      value: { preset: hours },
    }),
  );
  const currentDaylight = daylight.getDaylight(nowMs);
  if (currentDaylight?.phase === 'day' && currentDaylight.nextSunsetMs) {
    options.push({
      label: 'Sunset',
      value: { preset: 'sunset', timeMs: currentDaylight.nextSunsetMs },
    });
  }
  const selectedOption = options.find(
    ({ value }) => value.preset === selection.preset,
  );

  return (
    <>
      <Touchable
        aria-label={`Back by ${formatter.formatDateTime(backByMs, nowMs)}. Change`}
        onPress={() => setPickerTimeMs(backByMs)}
        style={styles.card}
      >
        <Gradient
          topColor="tileTop"
          bottomColor="tileBottom"
          borderRadius={RADIUS.card}
        />
        <View style={styles.labelRow}>
          <AppText variant="label">Back by</AppText>
          <Icon name="pencil-outline" />
        </View>
        <AppText variant="display">{formatter.formatTime(backByMs)}</AppText>
        <AppText>
          {backByMs > nowMs
            ? `In ${formatMinutesLeft(backByMs - nowMs)}, ${date}`
            : `Already past, ${date}`}
        </AppText>
      </Touchable>
      {errorMessage !== null && (
        <AppText variant="captionStrong" color="dangerText" aria-live="polite">
          {errorMessage}
        </AppText>
      )}
      <SegmentedControl
        label="Back in"
        options={options}
        selectedValue={selectedOption?.value ?? null}
        onChange={onChange}
      />
      <BackByPicker
        initialTimeMs={pickerTimeMs}
        onConfirm={(timeMs) => onChange({ preset: null, timeMs })}
        onClose={() => setPickerTimeMs(null)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

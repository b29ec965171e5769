import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { formatDate } from '../../../utils/timeFormat';

/** Each value is the start of a day in the phone's time zone. */
interface DateSelectorProps {
  dateMs: number;
  todayMs: number;
  onChange(dateMs: number): void;
}

export const DateSelector = observer(function DateSelector({
  dateMs,
  todayMs,
  onChange,
}: DateSelectorProps) {
  const styles = useStyles();
  const { isDark, isLargeText } = useTheme();
  const { preferences, services } = useStores();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const date = dayjs(dateMs);
  const isToday = dateMs === todayMs;
  const label = `${isToday ? 'Today' : date.format('ddd')}, ${formatDate(dateMs, todayMs)}`;
  const selectDate = (newDate: dayjs.Dayjs) =>
    onChange(newDate.startOf('day').valueOf());

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => selectDate(date.subtract(1, 'day'))}
      />
      <Touchable
        aria-label={`Choose a date: ${label}`}
        onPress={() => setIsPickerVisible(true)}
        style={styles.date}
      >
        <AppText variant="bodyStrong" align="center">
          {isLargeText ? label.replace(', ', '\n') : label}
        </AppText>
      </Touchable>
      {!isToday && (
        <IconButton
          icon="calendar-today-outline"
          label="Go to today"
          onPress={() => onChange(todayMs)}
        />
      )}
      <IconButton
        icon="chevron-right"
        label="Next day"
        onPress={() => selectDate(date.add(1, 'day'))}
      />
      <services.DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        initialTimeMs={dateMs}
        uses24HourClock={preferences.formatter.uses24HourClock}
        isDark={isDark}
        onConfirm={(timeMs) => {
          setIsPickerVisible(false);
          selectDate(dayjs(timeMs));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.successSurface,
  },
  date: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));

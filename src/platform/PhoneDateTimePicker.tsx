import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../services/DateTimePickerProps';

export function PhoneDateTimePicker({
  isVisible,
  mode,
  initialTimeMs,
  minimumTimeMs,
  uses24HourClock,
  isDark,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // A new `Date` instance resets the Android dialog.
  const date = useMemo(() => new Date(initialTimeMs), [initialTimeMs]);
  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={date}
      minimumDate={
        minimumTimeMs === undefined ? undefined : new Date(minimumTimeMs)
      }
      is24Hour={uses24HourClock}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      pickerStyleIOS={styles.iosPicker}
      onConfirm={(selectedDate) => onConfirm(selectedDate.getTime())}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  // The native wheels have a fixed width, which is less than the dialog's.
  iosPicker: { alignItems: 'center' },
});

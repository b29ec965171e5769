export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'datetime';
  /** Must stay constant while visible: a change resets the Android dialog. */
  initialTimeMs: number;
  /** A hint only. Android does not apply it to the time, so validate the result. */
  minimumTimeMs?: number;
  uses24HourClock: boolean;
  isDark: boolean;
  onConfirm(timeMs: number): void;
  onCancel(): void;
}

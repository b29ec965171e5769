import { observer } from 'mobx-react-lite';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../theme/theme';
import { truncateToMinute } from '../../../utils/timeFormat';

interface BackByPickerProps {
  /** Null hides the picker. */
  initialTimeMs: number | null;
  /** Called after `onClose`. The time may be in the past. */
  onConfirm(backByMs: number): void;
  onClose(): void;
}

export const BackByPicker = observer(function BackByPicker({
  initialTimeMs,
  onConfirm,
  onClose,
}: BackByPickerProps) {
  const { device, services } = useStores();
  const { isDark } = useTheme();
  const nowMs = truncateToMinute(services.clock.getNowMs());
  return (
    <services.DateTimePicker
      isVisible={initialTimeMs !== null}
      mode="datetime"
      initialTimeMs={initialTimeMs ?? nowMs}
      minimumTimeMs={nowMs}
      uses24HourClock={device.locale.uses24HourClock}
      isDark={isDark}
      onConfirm={(timeMs) => {
        onClose();
        onConfirm(truncateToMinute(timeMs));
      }}
      onCancel={onClose}
    />
  );
});

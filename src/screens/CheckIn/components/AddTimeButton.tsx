import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { MenuSheet, type MenuItem } from '../../../components/sheets/MenuSheet';
import { showToast } from '../../../components/ToastHost';
import {
  computeExtendedBackByMs,
  validateBackBy,
  type CheckIn,
} from '../../../domain/checkIn/checkIn';
import { formatDeadline } from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/timeConstants';
import { formatDuration } from '../../../utils/timeFormat';
import { BackByPicker } from './BackByPicker';

const EXTENSIONS_MS = [15, 30, 60, 120].map(
  (minutes) => minutes * MS_PER_MINUTE,
);

export const AddTimeButton = observer(function AddTimeButton({
  record,
}: {
  record: CheckIn;
}) {
  const { checkIn, preferences, services, time } = useStores();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [pickerTimeMs, setPickerTimeMs] = useState<number | null>(null);
  const nowMs = time.coarseNowMs;

  function describeBackBy(backByMs: number): string {
    return `Back by ${formatDeadline(backByMs, nowMs, preferences.formatter)}`;
  }

  function changeBackBy(backByMs: number): void {
    const errorMessage = validateBackBy(backByMs, services.clock.getNowMs());
    if (errorMessage !== null) {
      showToast(errorMessage, 'warning');
      return;
    }
    void checkIn.changeBackBy(backByMs);
    showToast(`${describeBackBy(backByMs)}. Tell anyone who has your plan.`);
  }

  const extensionItems = EXTENSIONS_MS.map((extensionMs): MenuItem => {
    const backByMs = computeExtendedBackByMs(record, extensionMs, nowMs);
    return {
      icon: 'timer-plus-outline',
      title: `Add ${formatDuration(extensionMs)}`,
      detail: describeBackBy(backByMs),
      onPress: () => changeBackBy(backByMs),
    };
  });
  const pickerItem: MenuItem = {
    icon: 'calendar-clock-outline',
    title: 'Choose a date and time',
    onPress: () =>
      setPickerTimeMs(computeExtendedBackByMs(record, MS_PER_HOUR, nowMs)),
  };

  return (
    <>
      <Button
        label="Add time"
        icon="timer-plus-outline"
        variant="secondary"
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        title="Add time"
        items={[...extensionItems, pickerItem]}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
      <BackByPicker
        initialTimeMs={pickerTimeMs}
        onConfirm={changeBackBy}
        onClose={() => setPickerTimeMs(null)}
      />
    </>
  );
});

import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { Screen } from '../../../components/layout/Screen';
import { DiscardChangesSheet } from '../../../components/sheets/DiscardChangesSheet';
import { TextField } from '../../../components/TextField';
import { hideToast, showToast } from '../../../components/ToastHost';
import { validateBackBy, validateNote } from '../../../domain/checkIn/checkIn';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { useStores } from '../../../hooks/useStores';
import type { PermissionKind } from '../../../services/Permissions';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../utils/timeConstants';
import { HELP_TOPICS } from '../helpTopics';
import { AlarmWarnings } from './AlarmWarnings';
import {
  BackByField,
  resolveBackByMs,
  type BackBySelection,
} from './BackByField';
import { GraceStepper } from './GraceStepper';

const DEFAULT_GRACE_MIN = 30;
const RESOLVED_BANNER_DURATION_MS = MS_PER_HOUR;
const REQUIRED_PERMISSIONS: PermissionKind[] = [
  'notifications',
  'alarm',
  'location',
];

export const CheckInForm = observer(function CheckInForm() {
  const { checkIn, permissions, preferences, services, time } = useStores();
  const [selection, setSelection] = useState<BackBySelection>({ preset: 4 });
  const [graceMin, setGraceMin] = useState(
    checkIn.record?.graceMin ?? DEFAULT_GRACE_MIN,
  );
  const [note, setNote] = useState('');
  useLocationWatch('status');

  const { formatter } = preferences;
  const nowMs = time.coarseNowMs;
  const backByMs = resolveBackByMs(selection, nowMs);
  const resolvedAtMs = checkIn.record?.resolvedAt
    ? Date.parse(checkIn.record.resolvedAt)
    : null;

  async function handleStart(): Promise<void> {
    const errorMessage =
      validateBackBy(backByMs, services.clock.getNowMs()) ?? validateNote(note);
    if (errorMessage !== null) {
      showToast(`Not started. ${errorMessage}`, 'warning');
      return;
    }
    hideToast();
    await checkIn.startCheckIn({ backByMs, graceMin, note });
    services.device.vibrate('confirmation');
    for (const kind of REQUIRED_PERMISSIONS) {
      if (permissions.getStatus(kind) === 'notAsked') {
        await permissions.requestPermission(kind);
      }
    }
  }

  return (
    <Screen
      title="Check-in"
      helpTopics={HELP_TOPICS}
      primaryAction={
        <Button
          label="Start check-in"
          icon="timer-play-outline"
          onPress={handleStart}
        />
      }
    >
      {resolvedAtMs !== null &&
        nowMs - resolvedAtMs < RESOLVED_BANNER_DURATION_MS && (
          <Banner
            tone="success"
            icon="check-circle-outline"
            title={`You checked in at ${formatter.formatTime(resolvedAtMs)}`}
            message="If you shared your plan, tell them that you are back."
          />
        )}
      <AlarmWarnings />
      <BackByField selection={selection} onChange={setSelection} />
      <GraceStepper
        graceMin={graceMin}
        alarmTime={formatter.formatDateTime(
          backByMs + graceMin * MS_PER_MINUTE,
          nowMs,
        )}
        onChange={setGraceMin}
      />
      <TextField
        label="Route and party"
        placeholder="Trail, people and where you parked"
        multiline
        value={note}
        errorMessage={validateNote(note)}
        onChangeText={setNote}
      />
      <Hint icon="message-off-outline">
        The alarm sounds on this phone only. Nothing is sent to anyone.
      </Hint>
      <DiscardChangesSheet
        hasChanges={note.trim() !== ''}
        title="Leave without starting?"
        message="No alarm is set, and your note will be lost."
      />
    </Screen>
  );
});

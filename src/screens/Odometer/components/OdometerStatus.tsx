import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { Chip, ChipRow } from '../../../components/Chip';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { MAX_ACCURACY_M } from '../../../domain/geodesy/LocationFix';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStores } from '../../../hooks/useStores';
import { hasUsableFix } from '../../../stores/trips/recordingStatus';

/** Whether a trip is recording, and whether reception is good enough for it. */
export const OdometerStatus = observer(function OdometerStatus() {
  const { foregroundService, location, preferences, recording } = useStores();
  const { formatter } = preferences;
  const isNarrowWindow = useIsNarrowWindow();
  const locationNotice = useLocationNotice(
    'The odometer uses your location to measure distance and draw your trail.',
  );
  const liveFix = location.status === 'live' ? location.lastFix : null;
  const isFixUsable = hasUsableFix({ location });
  const isPaused = recording.tripId !== null && !recording.isRecording;

  return (
    <>
      {(recording.tripId !== null || liveFix) && (
        <ChipRow>
          {recording.isRecording && (
            <Chip
              icon="record-circle-outline"
              label="Recording"
              tone="danger"
            />
          )}
          {isPaused && <Chip icon="pause" label="Paused" tone="warning" />}
          {liveFix && (
            <Chip
              icon="crosshairs-gps"
              label={`${isNarrowWindow ? '' : 'GPS '}${formatter.formatAccuracy(liveFix.accuracyM)}`}
              tone={isFixUsable ? 'success' : 'warning'}
            />
          )}
          {liveFix && liveFix.altM !== null && (
            <Chip
              icon="image-filter-hdr-outline"
              label={formatter.formatLength(liveFix.altM).text}
            />
          )}
        </ChipRow>
      )}
      {locationNotice && <Banner {...locationNotice} />}
      {liveFix && !isFixUsable && (
        <Banner
          icon="signal-cellular-1"
          title="Poor GPS reception"
          message={`Your trail grows only at ${formatter.formatAccuracy(MAX_ACCURACY_M)} or better. Find a clear view of the sky.`}
        />
      )}
      {recording.isRecording && foregroundService.hasFailed && (
        <Banner
          tone="danger"
          icon="cellphone-lock"
          title="Keep the app open"
          message="This phone did not allow recording with the screen locked. Pause and resume to try again."
        />
      )}
    </>
  );
});

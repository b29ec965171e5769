import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { RetraceButton } from '../../../components/trips/RetraceButton';
import { useStores } from '../../../hooks/useStores';

export const RecordingButtons = observer(function RecordingButtons({
  onStop,
}: {
  onStop(): void;
}) {
  const { recording } = useStores();
  if (recording.trip === null) {
    return null;
  }
  // Pause is not in the row where Start was, so that a double tap on Start cannot pause the trip.
  return (
    <>
      {recording.isRecording ? (
        <Button
          label="Pause"
          icon="pause"
          onPress={() => recording.pauseTrip()}
        />
      ) : (
        <Button
          label="Resume"
          icon="play"
          variant="success"
          onPress={() => recording.resumeTrip()}
        />
      )}
      <Columns>
        <RetraceButton trip={recording.trip} />
        <Button label="Stop" icon="stop" variant="secondary" onPress={onStop} />
      </Columns>
    </>
  );
});

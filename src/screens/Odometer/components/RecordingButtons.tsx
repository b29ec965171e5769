import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Hint } from '../../../components/Hint';
import { RetraceButton } from '../../../components/trips/RetraceButton';
import { useStartRecording } from '../../../components/trips/useStartRecording';
import { useStores } from '../../../hooks/useStores';

export const RecordingButtons = observer(function RecordingButtons({
  onStop,
}: {
  onStop(): void;
}) {
  const { permissions, recording } = useStores();
  const permission = permissions.getStatus('location');
  const startRecording = useStartRecording();

  if (recording.trip === null) {
    return (
      <>
        {permissions.getStatus('motion') === 'notAsked' && (
          <Hint icon="motion-sensor">
            Starting asks for motion access, so that the barometer can measure
            your climb.
          </Hint>
        )}
        <Button
          label="Start"
          icon="play"
          isDisabled={permission !== 'granted' && permission !== 'notAsked'}
          onPress={startRecording}
        />
      </>
    );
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

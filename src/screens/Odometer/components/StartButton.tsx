import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { useStartRecording } from '../../../components/trips/useStartRecording';
import { useStores } from '../../../hooks/useStores';

export const StartButton = observer(function StartButton() {
  const status = useStores().permissions.getStatus('location');
  const startRecording = useStartRecording();
  return (
    <Button
      label="Start"
      icon="play"
      isDisabled={status !== 'granted' && status !== 'notAsked'}
      onPress={startRecording}
    />
  );
});

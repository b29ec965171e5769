import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { CheckIn } from '../../../domain/checkIn/checkIn';
import { formatOverdueText } from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { useShareWithPosition } from '../useShareWithPosition';
import { CheckInButton } from './CheckInButton';

interface OverdueActionsProps {
  record: CheckIn;
  onSilence?(): void;
}

export const OverdueActions = observer(function OverdueActions({
  record,
  onSilence,
}: OverdueActionsProps) {
  const { checkIn, preferences } = useStores();
  const shareWithPosition = useShareWithPosition();

  function silenceAlarm(): Promise<void> {
    onSilence?.();
    return checkIn.acknowledgeAlarm();
  }

  return (
    <>
      {checkIn.isAlarmSounding && (
        <Button
          label="Silence alarm"
          icon="bell-off-outline"
          onPress={silenceAlarm}
        />
      )}
      <Columns>
        <CheckInButton />
        <Button
          label="Share"
          icon="share-variant-outline"
          variant="secondary"
          onPress={() =>
            shareWithPosition(formatOverdueText(record, preferences.formatter))
          }
        />
      </Columns>
    </>
  );
});

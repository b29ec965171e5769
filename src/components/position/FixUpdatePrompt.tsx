import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { FixUpdate } from './useFrozenFix';

export const FixUpdatePrompt = observer(function FixUpdatePrompt({
  movedDistanceM,
  onAccept,
}: FixUpdate) {
  const { formatter } = useStores().preferences;
  const hasMoved = movedDistanceM !== null;
  return (
    <>
      {hasMoved && (
        <AppText variant="bodyStrong" color="warningText" align="center">
          GPS now puts you {formatter.formatDistance(movedDistanceM).text} away.
        </AppText>
      )}
      <Button
        label="Update position"
        icon="refresh"
        variant={hasMoved ? 'primary' : 'secondary'}
        onPress={onAccept}
      />
    </>
  );
});

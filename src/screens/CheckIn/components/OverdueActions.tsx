import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { CheckIn } from '../../../domain/checkIn/checkIn';
import { formatOverdueText } from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { useShareWithPosition } from '../useShareWithPosition';
import { CheckInButton } from './CheckInButton';

export const OverdueActions = observer(function OverdueActions({
  record,
}: {
  record: CheckIn;
}) {
  const { preferences } = useStores();
  const shareWithPosition = useShareWithPosition();

  return (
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
  );
});

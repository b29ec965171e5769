import { observer } from 'mobx-react-lite';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { CheckIn } from '../../../domain/checkIn/checkIn';
import { formatOverdueText } from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../theme/theme';
import { useShareWithPosition } from '../useShareWithPosition';
import { CheckInButton } from './CheckInButton';
import { SilenceButton } from './SilenceButton';

export const OverdueActions = observer(function OverdueActions({
  record,
}: {
  record: CheckIn;
}) {
  const { preferences } = useStores();
  const { isLargeText } = useTheme();
  const shareWithPosition = useShareWithPosition();

  return (
    <>
      {!isLargeText && <SilenceButton />}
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

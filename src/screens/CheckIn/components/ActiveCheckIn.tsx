import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { Hint } from '../../../components/Hint';
import { Screen } from '../../../components/layout/Screen';
import type { CheckIn } from '../../../domain/checkIn/checkIn';
import { formatPlanText } from '../../../domain/checkIn/checkInText';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../theme/theme';
import { HELP_TOPICS } from '../helpTopics';
import { useShareWithPosition } from '../useShareWithPosition';
import { AddTimeButton } from './AddTimeButton';
import { AlarmWarnings } from './AlarmWarnings';
import { CheckInButton } from './CheckInButton';
import { CountdownRing } from './CountdownRing';
import { StatusCard } from './StatusCard';

export function ActiveCheckIn({ record }: { record: CheckIn }) {
  const { preferences } = useStores();
  const { isLargeText } = useTheme();
  const shareWithPosition = useShareWithPosition();
  return (
    <Screen
      title="Check-in"
      helpTopics={HELP_TOPICS}
      primaryAction={!isLargeText && <CheckInButton />}
      actions={
        <Columns>
          <AddTimeButton record={record} />
          <Button
            label="Share plan"
            icon="share-variant-outline"
            variant="secondary"
            onPress={() =>
              shareWithPosition(formatPlanText(record, preferences.formatter))
            }
          />
        </Columns>
      }
    >
      <AlarmWarnings />
      <CountdownRing record={record} />
      {/* Pinned alone, it would receive the second tap of a double tap on Start check-in. */}
      {isLargeText && <CheckInButton />}
      <StatusCard record={record} />
      <Hint icon="message-off-outline">
        Nothing is sent to anyone. Share your plan so that someone knows when to
        call for help.
      </Hint>
    </Screen>
  );
}

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { useStores } from '../../../hooks/useStores';
import { HELP_TOPICS } from '../helpTopics';
import { SchedulingFailureBanner } from './SchedulingFailureBanner';

const SAFE_RETURN_TEXT = 'I am back safely. There is no need to call for help.';

export function ResolvedCheckIn({ onDismiss }: { onDismiss(): void }) {
  const { sharing } = useStores().services;
  return (
    <Screen
      title="Check-in"
      helpTopics={HELP_TOPICS}
      actions={
        <>
          <Button
            label="Share that you are back"
            icon="share-variant-outline"
            onPress={() => sharing.shareText(SAFE_RETURN_TEXT)}
          />
          <Button
            label="Plan another check-in"
            icon="timer-plus-outline"
            variant="secondary"
            onPress={onDismiss}
          />
        </>
      }
    >
      <SchedulingFailureBanner />
      <EmptyState
        icon="check"
        title="You are checked in"
        message="If someone has your plan, tell them now so that they do not call for help."
      />
    </Screen>
  );
}

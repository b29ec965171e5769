import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import type { GuidanceSession } from '../../stores/guidance/GuidanceSession';
import type { TrailSource } from '../../stores/guidance/loadTrail';
import { EmptyState } from '../EmptyState';
import type { HelpTopic } from '../layout/HelpButton';
import { Screen } from '../layout/Screen';
import { LoadingState } from '../LoadingState';
import { Breadcrumb } from '../trips/Breadcrumb';
import { GuidanceArrow } from './GuidanceArrow';
import { GuidanceEstimate } from './GuidanceEstimate';
import { GuidanceNotices } from './GuidanceNotices';
import { LockScreenNotice } from './LockScreenNotice';
import { TrailNotices } from './TrailNotices';
import { useGuidanceSession } from './useGuidanceSession';

const SHARED_HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'navigation-outline',
    title: 'Follow the arrow',
    text: 'It points a short way along the trail. Keep to the path under your feet, and use the arrow to choose at each fork.',
  },
  {
    icon: 'vibrate',
    title: 'It buzzes if you stray',
    text: 'That works with the phone locked, for as long as you leave this screen open. Going back ends it.',
  },
  {
    icon: 'weather-sunset-down',
    title: 'Leave time to spare',
    text: 'The time allows for the distance, the climb and your recorded pace. It does not count rests.',
  },
];

interface GuidanceViewProps {
  session: GuidanceSession | null;
  destinationName: string;
}

const GuidanceView = observer(function GuidanceView({
  session,
  destinationName,
}: GuidanceViewProps) {
  if (session?.hasFailed) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        tone="danger"
        title="Could not open this trail"
        message="It was deleted, or it could not be read."
        action={{ label: 'Try again', onPress: () => session.load() }}
      />
    );
  }
  if (!session?.loadedTrail) {
    return <LoadingState label="Opening the trail" />;
  }
  const { guidance, loadedTrail } = session;
  return (
    <>
      <TrailNotices
        guidance={guidance}
        isIncomplete={loadedTrail.isIncomplete}
      />
      <GuidanceNotices />
      <GuidanceArrow guidance={guidance} destinationName={destinationName} />
      <Breadcrumb
        lines={loadedTrail.lines}
        position={session.fix}
        emptyText="No trail to show"
      />
      {guidance && guidance.status !== 'arrived' && (
        <GuidanceEstimate guidance={guidance} paceSample={session.paceSample} />
      )}
      <LockScreenNotice />
    </>
  );
});

interface GuidanceScreenProps {
  title: string;
  source: TrailSource;
  /** Completes "To the …". */
  destinationName: string;
  helpTopic: HelpTopic;
}

export const GuidanceScreen = observer(function GuidanceScreen({
  title,
  source,
  destinationName,
  helpTopic,
}: GuidanceScreenProps) {
  const { device } = useStores();
  const session = useGuidanceSession(source);

  return (
    <Screen title={title} helpTopics={[helpTopic, ...SHARED_HELP_TOPICS]}>
      {/* Drawing each fix behind the lock screen would only drain the battery. */}
      {device.isForeground && (
        <GuidanceView session={session} destinationName={destinationName} />
      )}
    </Screen>
  );
});

import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { StopTripSheet } from '../../components/trips/StopTripSheet';
import { OPTIONAL_PERMISSIONS } from '../../components/trips/useStartRecording';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import { LastTripSummary } from './components/LastTripSummary';
import { LiveFigures } from './components/LiveFigures';
import { LiveTrack } from './components/LiveTrack';
import { OdometerStatus } from './components/OdometerStatus';
import { RecordingButtons } from './components/RecordingButtons';
import { StartButton } from './components/StartButton';
import { TurnAroundCard } from './components/TurnAroundCard';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'cellphone-lock',
    title: 'Put the phone away',
    text: 'Recording continues with the screen locked. If the app is closed or the battery runs out, open it again and the trip carries on.',
  },
  {
    icon: 'arrow-u-left-top',
    title: 'Find the way back',
    text: 'Retrace leads you along your own trail to where you started.',
  },
  {
    icon: 'weather-sunset',
    title: 'Back before dark',
    text: 'You are alerted at the last time to start back along your trail, from your own pace, the climb and 15 minutes of rest. On a loop or a one-way walk, tap the bell to turn it off.',
  },
  {
    icon: 'pause',
    title: 'No need to pause for a rest',
    text: 'Standing still adds no distance or moving time. Pause stops the clock and leaves a gap in the trail.',
  },
  {
    icon: 'tent',
    title: 'Out for several days',
    text: 'Pause at camp and switch the phone off. Resume in the morning, and it stays one trip that you can retrace to its start.',
  },
];

export const OdometerScreen = observer(function OdometerScreen() {
  const { device, permissions, recording, trips } = useStores();
  const [isStopSheetVisible, setIsStopSheetVisible] = useState(false);
  const [lastTrip] = trips.savedTrips;
  const isIdle = recording.tripId === null;
  const willPrompt = OPTIONAL_PERMISSIONS.some(
    (kind) => permissions.getStatus(kind) === 'notAsked',
  );
  useLocationWatch('instrument');

  return (
    <Screen
      title="Odometer"
      helpTopics={HELP_TOPICS}
      primaryAction={isIdle && <StartButton />}
      actions={
        !isIdle && (
          <RecordingButtons onStop={() => setIsStopSheetVisible(true)} />
        )
      }
    >
      <OdometerStatus />
      {isIdle ? (
        <CollectionLoader repository={trips.repository} itemsName="trips">
          {lastTrip ? (
            <LastTripSummary trip={lastTrip} />
          ) : (
            <EmptyState
              icon="shoe-print"
              title="Leave a trail"
              message="Start at the trailhead to track distance and climb, and to retrace your steps. It needs no signal."
            />
          )}
          {willPrompt && (
            <Hint icon="bell-outline">
              Your phone may ask for motion access, to measure your climb, and
              notifications, to warn you before dark.
            </Hint>
          )}
        </CollectionLoader>
      ) : (
        <>
          <LiveFigures />
          <TurnAroundCard />
          {/* Drawing each fix behind the lock screen would only drain the battery. */}
          {device.isForeground && <LiveTrack />}
        </>
      )}
      <StopTripSheet
        isVisible={isStopSheetVisible}
        onClose={() => setIsStopSheetVisible(false)}
      />
    </Screen>
  );
});

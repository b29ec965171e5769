import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { StopTripSheet } from '../../components/trips/StopTripSheet';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useStores } from '../../hooks/useStores';
import { LastTripSummary } from './components/LastTripSummary';
import { LiveFigures } from './components/LiveFigures';
import { LiveTrack } from './components/LiveTrack';
import { OdometerStatus } from './components/OdometerStatus';
import { RecordingButtons } from './components/RecordingButtons';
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
];

export const OdometerScreen = observer(function OdometerScreen() {
  const { device, recording, trips } = useStores();
  const [isStopSheetVisible, setIsStopSheetVisible] = useState(false);
  const [lastTrip] = trips.savedTrips;
  useLocationWatch('instrument');

  return (
    <Screen
      title="Odometer"
      helpTopics={HELP_TOPICS}
      actions={<RecordingButtons onStop={() => setIsStopSheetVisible(true)} />}
    >
      <OdometerStatus />
      {recording.tripId === null ? (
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

import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import { TripRow } from './components/TripRow';
import { TripTotals } from './components/TripTotals';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'record-circle-outline',
    title: 'Record a trip',
    text: 'Start the Odometer. When you stop it, the trip is saved here.',
  },
  {
    icon: 'chart-areaspline',
    title: 'Explore the climb',
    text: 'Open a trip and slide a finger along its elevation chart to see that spot on the track.',
  },
  {
    icon: 'export-variant',
    title: 'Take it with you',
    text: 'Trips stay on this phone. Export GPX makes a file that other map apps and GPS units can open.',
  },
];

export const TripsScreen = observer(function TripsScreen() {
  const { recording, trips } = useStores();
  const navigation = useAppNavigation();
  const { savedTrips } = trips;
  return (
    <Screen
      title="Trips"
      helpTopics={HELP_TOPICS}
      isScrollable={false}
      actions={
        <Button
          label={
            recording.tripId === null ? 'Record a trip' : 'Open current trip'
          }
          icon="record-circle-outline"
          onPress={() => openRoute(navigation, 'Odometer')}
        />
      }
    >
      <CollectionLoader repository={trips.repository} itemsName="trips">
        <ScreenList
          data={savedTrips}
          keyExtractor={(trip) => trip.id}
          renderItem={({ item }) => <TripRow trip={item} />}
          ListHeaderComponent={
            savedTrips.length > 1 ? <TripTotals trips={savedTrips} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="map-marker-path"
              title="No trips yet"
              message="Each trip that you record is kept here, with its track and elevation chart."
            />
          }
        />
      </CollectionLoader>
    </Screen>
  );
});

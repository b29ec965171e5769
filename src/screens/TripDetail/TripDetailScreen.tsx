import { observer } from 'mobx-react-lite';
import { CollectionLoader } from '../../components/CollectionLoader';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import type { ScreenProps } from '../../navigation/routes';
import { SavedTrip } from './components/SavedTrip';

export const TripDetailScreen = observer(function TripDetailScreen({
  navigation,
  route,
}: ScreenProps<'TripDetail'>) {
  const { trips } = useStores();
  const trip = trips.savedTrips.find(({ id }) => id === route.params.tripId);

  if (trip === undefined) {
    return (
      <Screen title="Trip">
        <CollectionLoader repository={trips.repository} itemsName="trips">
          <EmptyState
            icon="map-marker-question-outline"
            tone="warning"
            title="Trip not found"
            message="It was deleted, or it could not be opened."
            action={{
              label: 'All trips',
              onPress: () => openRoute(navigation, 'Trips'),
            }}
          />
        </CollectionLoader>
      </Screen>
    );
  }
  return <SavedTrip key={trip.id} trip={trip} />;
});

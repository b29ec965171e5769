import { observer } from 'mobx-react-lite';
import { CollectionLoader } from '../../components/CollectionLoader';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ExportTripButton } from '../../components/trips/ExportTripButton';
import { RetraceButton } from '../../components/trips/RetraceButton';
import { useStores } from '../../hooks/useStores';
import { openRoute } from '../../navigation/openRoute';
import type { ScreenProps } from '../../navigation/routes';
import { TripMenu } from './components/TripMenu';
import { TripOverview } from './components/TripOverview';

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
  return (
    <Screen
      title={trip.name}
      headerButtons={<TripMenu trip={trip} />}
      actions={
        <Columns>
          <RetraceButton trip={trip} />
          <ExportTripButton tripId={trip.id} variant="primary" />
        </Columns>
      }
    >
      <TripOverview key={trip.id} trip={trip} />
    </Screen>
  );
});

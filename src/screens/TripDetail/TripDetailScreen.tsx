import { observer } from 'mobx-react-lite';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { SavedTrip } from './components/SavedTrip';

export const TripDetailScreen = observer(function TripDetailScreen({
  route,
}: ScreenProps<'TripDetail'>) {
  const { trips } = useStores();
  const trip = trips.savedTrips.find(({ id }) => id === route.params.tripId);

  if (trip === undefined) {
    return (
      <MissingRecordScreen
        recordName="Trip"
        repository={trips.repository}
        listRoute="Trips"
      />
    );
  }
  return <SavedTrip key={trip.id} trip={trip} />;
});

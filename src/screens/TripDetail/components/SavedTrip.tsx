import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { Chip, ChipRow } from '../../../components/Chip';
import { Columns } from '../../../components/Columns';
import { Screen } from '../../../components/layout/Screen';
import { RecordMenu } from '../../../components/sheets/RecordMenu';
import { showToast } from '../../../components/ToastHost';
import { ExportTripButton } from '../../../components/trips/ExportTripButton';
import { RetraceButton } from '../../../components/trips/RetraceButton';
import { TrackDetails } from '../../../components/trips/TrackDetails';
import { TripFigures } from '../../../components/trips/TripFigures';
import { formatTripDates } from '../../../components/trips/tripFormat';
import { useTrackOverview } from '../../../components/trips/useTrackOverview';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Trip } from '../../../storage/records/trip';

export const SavedTrip = observer(function SavedTrip({ trip }: { trip: Trip }) {
  const { preferences, time, trips } = useStores();
  const navigation = useAppNavigation();
  const overview = useTrackOverview(trips, trip.id);

  async function handleDelete(): Promise<void> {
    navigation.goBack();
    await trips.deleteTrip(trip);
    showToast('Trip deleted');
  }

  return (
    <Screen
      title={trip.name}
      headerButtons={
        <RecordMenu
          label="Trip options"
          recordName={trip.name}
          typeName="trip"
          deleteWarning="This cannot be undone."
          onRename={(name) => trips.renameTrip(trip, name)}
          onDelete={handleDelete}
        />
      }
      actions={
        <Columns>
          <RetraceButton trip={trip} />
          <ExportTripButton tripId={trip.id} variant="primary" />
        </Columns>
      }
    >
      <ChipRow>
        <Chip
          icon="calendar-blank-outline"
          label={formatTripDates(trip, preferences.formatter, time.coarseNowMs)}
        />
      </ChipRow>
      {overview && overview.pointCount < trip.pointCount && (
        <Banner
          icon="database-alert-outline"
          title="Part of this track could not be opened"
          message="The rest is shown and can be exported. The totals cover the whole trip."
        />
      )}
      <TrackDetails kind="trip" overview={overview}>
        <TripFigures trip={trip} />
      </TrackDetails>
    </Screen>
  );
});

import { observer } from 'mobx-react-lite';
import { Touchable } from '../../../components/Touchable';
import { TrackCard } from '../../../components/trips/TrackCard';
import { formatTripDates } from '../../../components/trips/tripFormat';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import type { Trip } from '../../../storage/records/trip';
import { formatDuration } from '../../../utils/timeFormat';

export const TripRow = observer(function TripRow({ trip }: { trip: Trip }) {
  const { preferences, time } = useStores();
  const { formatter } = preferences;
  const navigation = useAppNavigation();
  const dates = formatTripDates(trip, formatter, time.coarseNowMs);
  const distance = formatter.formatDistance(trip.distanceM).text;
  const gain = formatter.formatLength(trip.gainM).text;
  const duration =
    trip.durationMs > 0 ? formatDuration(trip.durationMs) : 'Not timed';
  return (
    <Touchable
      aria-label={`${trip.name}, ${dates}, ${distance}, ${gain} gain, ${duration}`}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <TrackCard
        track={trip}
        caption={dates}
        statistics={[
          { icon: 'arrow-left-right', text: distance },
          { icon: 'arrow-top-right', text: gain },
          { icon: 'clock-outline', text: duration },
        ]}
      />
    </Touchable>
  );
});

import { observer } from 'mobx-react-lite';
import { TotalCard } from '../../../components/TotalCard';
import { useStores } from '../../../hooks/useStores';
import type { Trip } from '../../../storage/records/trip';
import { formatCount } from '../../../utils/numbers';

export const TripTotals = observer(function TripTotals({
  trips,
}: {
  trips: readonly Trip[];
}) {
  const { formatter } = useStores().preferences;
  const distanceM = trips.reduce((sumM, trip) => sumM + trip.distanceM, 0);
  const gainM = trips.reduce((sumM, trip) => sumM + trip.gainM, 0);
  return (
    <TotalCard
      {...formatter.formatDistance(distanceM)}
      caption={`${formatCount(trips.length, 'trip')} · ${formatter.formatLength(gainM).text} climbed`}
    />
  );
});

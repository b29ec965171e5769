import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import type { Trip } from '../../storage/records/trip';
import { MS_PER_SECOND } from '../../utils/timeConstants';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { FigureGrid } from '../FigureGrid';
import { formatDurationFigure, UNKNOWN_FIGURE } from './tripFormat';

/** The totals of a saved trip. */
export const TripFigures = observer(function TripFigures({
  trip,
}: {
  trip: Trip;
}) {
  const { formatter } = useStores().preferences;
  const { distanceM, durationMs, movingTimeMs } = trip;
  const hasTimes = durationMs > 0;
  const speed =
    movingTimeMs > 0
      ? formatter.formatSpeed(distanceM / (movingTimeMs / MS_PER_SECOND))
      : UNKNOWN_FIGURE;
  return (
    <Card>
      <FigureGrid>
        <Figure label="Distance" {...formatter.formatDistance(distanceM)} />
        <Figure label="Gain" {...formatter.formatLength(trip.gainM)} />
        <Figure label="Loss" {...formatter.formatLength(trip.lossM)} />
        <Figure
          label="Duration"
          {...(hasTimes ? formatDurationFigure(durationMs) : UNKNOWN_FIGURE)}
        />
        <Figure
          label="Moving"
          {...(hasTimes ? formatDurationFigure(movingTimeMs) : UNKNOWN_FIGURE)}
        />
        <Figure label="Speed" {...speed} />
      </FigureGrid>
    </Card>
  );
});

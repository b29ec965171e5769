import { observer } from 'mobx-react-lite';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { Divider } from '../../../components/Divider';
import { Figure } from '../../../components/Figure';
import { FigureGrid } from '../../../components/FigureGrid';
import {
  formatDurationFigure,
  UNKNOWN_FIGURE,
} from '../../../components/trips/tripFormat';
import { useStores } from '../../../hooks/useStores';
import { formatTimer } from '../../../utils/timeFormat';

export const LiveFigures = observer(function LiveFigures() {
  const { preferences, recording } = useStores();
  const { formatter } = preferences;
  const { trip, speedMps } = recording;
  if (trip === null) {
    return null;
  }
  return (
    <Card>
      <CardHeader>
        <Figure
          isLarge
          label="Distance"
          {...formatter.formatDistance(trip.distanceM)}
        />
        <Figure
          label="Elapsed"
          value={formatTimer(recording.elapsedMs)}
          align="right"
        />
      </CardHeader>
      <Divider />
      <FigureGrid>
        <Figure label="Gain" {...formatter.formatLength(trip.gainM)} />
        <Figure label="Moving" {...formatDurationFigure(trip.movingTimeMs)} />
        <Figure
          label="Speed"
          {...(speedMps === null
            ? UNKNOWN_FIGURE
            : formatter.formatSpeed(speedMps))}
        />
      </FigureGrid>
    </Card>
  );
});

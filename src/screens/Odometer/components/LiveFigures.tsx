import { observer } from 'mobx-react-lite';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Divider } from '../../../components/Divider';
import { Figure } from '../../../components/Figure';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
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
      <Figure
        isLarge
        label="Distance"
        {...formatter.formatDistance(trip.distanceM)}
      />
      <Divider />
      <Columns>
        <Figure label="Elapsed" value={formatTimer(recording.elapsedMs)} />
        <Figure label="Gain" {...formatter.formatLength(trip.gainM)} />
      </Columns>
      <Columns>
        <Figure label="Moving" value={formatTimer(trip.movingTimeMs)} />
        <Figure
          label="Speed"
          {...(speedMps === null
            ? UNKNOWN_FIGURE
            : formatter.formatSpeed(speedMps))}
        />
      </Columns>
    </Card>
  );
});

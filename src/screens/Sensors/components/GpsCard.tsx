import { observer } from 'mobx-react-lite';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { MAX_ACCURACY_M } from '../../../domain/geodesy/LocationFix';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { useStores } from '../../../hooks/useStores';
import { SensorCard } from './SensorCard';

export const GpsCard = observer(function GpsCard() {
  const { location, preferences } = useStores();
  useLocationWatch('instrument');
  const notice = useLocationNotice(
    'Maps, trips and check-in need your position.',
  );

  if (notice !== null || location.lastFix === null) {
    return notice && <SensorCard name="GPS" tone="warning" {...notice} />;
  }
  const { accuracyM } = location.lastFix;
  const isAccurate = accuracyM <= MAX_ACCURACY_M;
  return (
    <SensorCard
      name="GPS"
      icon={isAccurate ? 'crosshairs-gps' : 'crosshairs-question'}
      tone={isAccurate ? 'success' : 'warning'}
      title={`Accurate to ${preferences.formatter.formatAccuracy(accuracyM)}`}
      message={
        isAccurate
          ? 'Good enough to record and retrace a trail.'
          : 'Too rough to record a trail. Find a clear view of the sky.'
      }
    />
  );
});

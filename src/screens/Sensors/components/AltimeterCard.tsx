import { observer } from 'mobx-react-lite';
import { describeCalibration } from '../../../components/conditions/describeCalibration';
import { usePressureNotice } from '../../../components/conditions/usePressureNotice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSharedResource } from '../../../hooks/useSharedResource';
import { useStores } from '../../../hooks/useStores';
import { SensorCard } from './SensorCard';

export const AltimeterCard = observer(function AltimeterCard() {
  const { entitlement, preferences, pressure, time } = useStores();
  const navigation = useAppNavigation();
  useSharedResource(pressure.watch.resource);
  const notice = usePressureNotice();
  const { calibration } = pressure;

  if (notice) {
    const tone = pressure.watch.error === 'absent' ? 'neutral' : 'warning';
    return <SensorCard name="Altimeter" tone={tone} {...notice} />;
  }
  const calibrationTone = calibration === null ? 'warning' : 'success';
  const hasReading = pressure.livePressureHpa !== null;
  return (
    <SensorCard
      name="Altimeter"
      icon="gauge"
      tone={hasReading && entitlement.hasPro ? calibrationTone : 'neutral'}
      title={
        hasReading ? 'Pressure sensor is working' : 'Waiting for a reading'
      }
      message={`${describeCalibration(calibration, time.coarseNowMs, preferences.formatter)}.`}
      action={{
        label: entitlement.hasPro
          ? 'Calibrate altimeter'
          : 'Calibrate with Pro',
        onPress: () => navigation.navigate('Barometer'),
      }}
    />
  );
});

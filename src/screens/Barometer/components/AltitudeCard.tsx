import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { describeCalibration } from '../../../components/conditions/describeCalibration';
import { Divider } from '../../../components/Divider';
import { Figure } from '../../../components/Figure';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import { useStores } from '../../../hooks/useStores';
import { getGpsAltitude } from './getGpsAltitude';

const GpsAltitudeFigure = observer(function GpsAltitudeFigure() {
  const { location, preferences } = useStores();
  const { formatter } = preferences;
  const gpsAltitude = getGpsAltitude(location);
  if (gpsAltitude === null) {
    return <Figure label="GPS altitude" value="No fix" />;
  }
  const { altM, accuracyM } = gpsAltitude;
  const { value, unit } = formatter.formatLength(altM);
  return (
    <Figure
      label="GPS altitude"
      value={value}
      unit={
        accuracyM === null ? unit : `±${formatter.formatLength(accuracyM).text}`
      }
    />
  );
});

export const AltitudeCard = observer(function AltitudeCard({
  hasBarometer,
}: {
  hasBarometer: boolean;
}) {
  const { preferences, pressure, time } = useStores();
  const { formatter } = preferences;
  if (!hasBarometer) {
    return (
      <Card>
        <GpsAltitudeFigure />
      </Card>
    );
  }
  const { altitudeM, calibration } = pressure;
  return (
    <Card>
      <Columns>
        <Figure
          label="Altitude"
          {...(altitudeM === null
            ? UNKNOWN_FIGURE
            : formatter.formatLength(altitudeM))}
        />
        <GpsAltitudeFigure />
      </Columns>
      <Divider />
      <AppText variant="caption" color="textMuted">
        {describeCalibration(calibration, time.coarseNowMs, formatter)}
      </AppText>
    </Card>
  );
});

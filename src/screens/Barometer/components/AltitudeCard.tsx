import { observer } from 'mobx-react-lite';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { describeCalibration } from '../../../components/conditions/describeCalibration';
import { Divider } from '../../../components/Divider';
import { Figure } from '../../../components/Figure';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import { useStores } from '../../../hooks/useStores';
import { GpsAltitudeFigure } from './GpsAltitudeFigure';

export const AltitudeCard = observer(function AltitudeCard() {
  const { preferences, pressure, time } = useStores();
  const { formatter } = preferences;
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

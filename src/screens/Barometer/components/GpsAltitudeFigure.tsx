import { observer } from 'mobx-react-lite';
import { Figure } from '../../../components/Figure';
import { useStores } from '../../../hooks/useStores';
import { getGpsAltitude } from './getGpsAltitude';

export const GpsAltitudeFigure = observer(function GpsAltitudeFigure({
  isLarge,
}: {
  isLarge?: boolean;
}) {
  const { location, preferences } = useStores();
  const { formatter } = preferences;
  const gpsAltitude = getGpsAltitude(location);
  if (gpsAltitude === null) {
    return <Figure isLarge={isLarge} label="GPS altitude" value="No fix" />;
  }
  const { altM, accuracyM } = gpsAltitude;
  const { value, unit } = formatter.formatLength(altM);
  return (
    <Figure
      isLarge={isLarge}
      label="GPS altitude"
      value={value}
      unit={
        accuracyM === null ? unit : `±${formatter.formatLength(accuracyM).text}`
      }
    />
  );
});

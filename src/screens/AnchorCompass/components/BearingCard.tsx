import { observer } from 'mobx-react-lite';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Figure } from '../../../components/Figure';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import { toMagneticBearing } from '../../../domain/compass/geomagneticField';
import { formatBearing } from '../../../domain/geodesy/angles';
import { useStores } from '../../../hooks/useStores';
import type { Formatter } from '../../../utils/Formatter';

interface BearingCardProps {
  /** From true north. */
  bearingDeg: number | null;
  /** Positive when the anchor is above the user. */
  heightM: number | null;
}

function formatHeight(heightM: number, formatter: Formatter) {
  const { value, unit } = formatter.formatLength(heightM);
  return { value: heightM > 0 && value !== '0' ? `+${value}` : value, unit };
}

export const BearingCard = observer(function BearingCard({
  bearingDeg,
  heightM,
}: BearingCardProps) {
  const { heading, preferences } = useStores();
  const field = heading.geomagneticField;
  const trueBearing =
    bearingDeg === null
      ? UNKNOWN_FIGURE
      : { value: formatBearing(bearingDeg), unit: 'true' };
  const magneticBearing =
    bearingDeg === null || field === null
      ? UNKNOWN_FIGURE
      : {
          value: formatBearing(
            toMagneticBearing(bearingDeg, field.declinationDeg),
          ),
        };
  const height =
    heightM === null
      ? UNKNOWN_FIGURE
      : formatHeight(heightM, preferences.formatter);

  return (
    <Card>
      <Columns>
        <Figure label="Bearing" {...trueBearing} />
        <Figure label="Magnetic" {...magneticBearing} />
        <Figure label="Height" {...height} />
      </Columns>
    </Card>
  );
});

import { observer } from 'mobx-react-lite';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Figure } from '../../../components/Figure';
import { toMagneticBearing } from '../../../domain/compass/geomagneticField';
import { formatBearing } from '../../../domain/geodesy/angles';
import { useStores } from '../../../hooks/useStores';
import type { Formatter } from '../../../utils/Formatter';

interface BearingCardProps {
  /** From true north. */
  bearingDeg: number;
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
  return (
    <Card>
      <Columns>
        <Figure label="Bearing" value={formatBearing(bearingDeg)} unit="true" />
        {field && (
          <Figure
            label="Magnetic"
            value={formatBearing(
              toMagneticBearing(bearingDeg, field.declinationDeg),
            )}
          />
        )}
        {heightM !== null && (
          <Figure
            label="Height"
            {...formatHeight(heightM, preferences.formatter)}
          />
        )}
      </Columns>
    </Card>
  );
});

import { observer } from 'mobx-react-lite';
import { formatBearing } from '../../domain/geodesy/angles';
import { describeTurn } from '../../domain/guidance/describeTurn';
import { useStores } from '../../hooks/useStores';
import { AppText } from '../AppText';

/** The turn towards the true bearing `bearingDeg`, or that bearing when there is no true heading. */
export const TurnInstruction = observer(function TurnInstruction({
  bearingDeg,
}: {
  bearingDeg: number;
}) {
  const { reading } = useStores().heading;
  return (
    <AppText variant="button" color="accentText" align="center">
      {reading?.north === 'true'
        ? describeTurn(reading.headingDeg, bearingDeg)
        : `Head ${formatBearing(bearingDeg)} true`}
    </AppText>
  );
});

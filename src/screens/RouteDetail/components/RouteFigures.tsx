import { observer } from 'mobx-react-lite';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { FigureGrid } from '../../../components/FigureGrid';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';

export const RouteFigures = observer(function RouteFigures({
  route,
}: {
  route: Route;
}) {
  const { formatter } = useStores().preferences;
  const formatHeight = (heightM: number | null) =>
    heightM === null ? UNKNOWN_FIGURE : formatter.formatLength(heightM);
  return (
    <Card>
      <FigureGrid>
        <Figure
          label="Distance"
          {...formatter.formatDistance(route.distanceM)}
        />
        <Figure label="Gain" {...formatHeight(route.gainM)} />
        <Figure label="Loss" {...formatHeight(route.lossM)} />
      </FigureGrid>
    </Card>
  );
});

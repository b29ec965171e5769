import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Figure } from '../../../components/Figure';
import { Breadcrumb } from '../../../components/trips/Breadcrumb';
import { UNKNOWN_FIGURE } from '../../../components/trips/tripFormat';
import {
  simplifyTrack,
  type Polyline,
} from '../../../domain/track/simplifyTrack';
import { useStores } from '../../../hooks/useStores';
import type { Route } from '../../../storage/records/route';
import type { RouteStore } from '../../../stores/routes/RouteStore';
import { logError } from '../../../utils/logError';

interface RouteDrawing {
  lines: Polyline[];
  pointCount: number;
}

async function loadDrawing(
  routes: RouteStore,
  routeId: string,
): Promise<RouteDrawing> {
  try {
    const points = await routes.loadPoints(routeId);
    return { lines: await simplifyTrack(points), pointCount: points.length };
  } catch (error) {
    logError(`Loading route ${routeId}`, error);
    return { lines: [], pointCount: 0 };
  }
}

/** Mount one instance per route. */
export const RouteSummary = observer(function RouteSummary({
  route,
}: {
  route: Route;
}) {
  const { preferences, routes } = useStores();
  const { formatter } = preferences;
  const [drawing, setDrawing] = useState<RouteDrawing | null>(null);
  const formatHeight = (heightM: number | null) =>
    heightM === null ? UNKNOWN_FIGURE : formatter.formatLength(heightM);

  useEffect(() => {
    void loadDrawing(routes, route.id).then(setDrawing);
  }, [routes, route.id]);

  return (
    <>
      {drawing && drawing.pointCount < route.pointCount && (
        <Banner
          icon="alert-outline"
          title="Part of this route cannot be read"
          message="Import its GPX file again to get the whole route."
        />
      )}
      <Breadcrumb
        lines={drawing?.lines ?? []}
        emptyText={drawing ? 'Nothing to draw' : 'Drawing the route'}
      />
      <Card>
        <Columns>
          <Figure
            label="Distance"
            {...formatter.formatDistance(route.distanceM)}
          />
          <Figure label="Gain" {...formatHeight(route.gainM)} />
          <Figure label="Loss" {...formatHeight(route.lossM)} />
        </Columns>
      </Card>
    </>
  );
});

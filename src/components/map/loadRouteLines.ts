import { simplifyTrack, type Polyline } from '../../domain/track/simplifyTrack';
import type { Route } from '../../storage/records/route';
import type { AppStores } from '../../stores/AppStores';
import { logError } from '../../utils/logError';

const linesByRoute = new WeakMap<Route, Promise<Polyline[]>>();

/** The simplified lines of `route`, cached while its record exists. Empty when it cannot be read. */
export function loadRouteLines(
  routes: AppStores['routes'],
  route: Route,
): Promise<Polyline[]> {
  const lines =
    linesByRoute.get(route) ??
    routes.loadPoints(route.id).then(simplifyTrack, (error: unknown) => {
      logError(`Loading the points of route ${route.id}`, error);
      linesByRoute.delete(route);
      return [];
    });
  linesByRoute.set(route, lines);
  return lines;
}

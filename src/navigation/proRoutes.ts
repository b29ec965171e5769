import { TOOLS, type Tool } from '../data/tools';
import type { RouteName } from './routes';

/** Each route that needs Pro, with the main route of the tool that it belongs to. */
const PRO_ROUTES: Partial<Record<RouteName, RouteName>> = {
  Sos: 'Sos',
  Map: 'Map',
  RegionDownload: 'Map',
  Regions: 'Map',
  Waypoints: 'Map',
  Routes: 'Map',
  RouteDetail: 'Map',
  GpxImport: 'Map',
  FollowRoute: 'Map',
  AnchorCompass: 'AnchorCompass',
  Trips: 'Trips',
  TripDetail: 'Trips',
  Weather: 'Weather',
  Barometer: 'Barometer',
  Identifier: 'Identifier',
  Sightings: 'Identifier',
  SightingDetail: 'Identifier',
};

/** Returns null for a free route. */
export function findProTool(route: RouteName): Tool | null {
  return TOOLS.find((tool) => tool.route === PRO_ROUTES[route]) ?? null;
}

export const PRO_TOOLS = TOOLS.filter((tool) => tool.route in PRO_ROUTES);

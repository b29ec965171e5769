import { formatCount } from '../../utils/numbers';

/** `1 route and 5 waypoints`, without a kind whose count is 0. */
export function formatItemCounts(
  routeCount: number,
  waypointCount: number,
): string {
  const parts: string[] = [];
  if (routeCount > 0) {
    parts.push(formatCount(routeCount, 'route'));
  }
  if (waypointCount > 0) {
    parts.push(formatCount(waypointCount, 'waypoint'));
  }
  return parts.join(' and ');
}

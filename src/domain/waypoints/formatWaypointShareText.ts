import type { Formatter } from '../../utils/Formatter';
import type { CoordinateFormat } from '../coordinates/CoordinateFormat';
import {
  DATUM_LINE,
  listCoordinateLines,
  listElevationLines,
} from '../coordinates/positionText';
import type { LatLon } from '../geodesy/LatLon';

/** Uses the labels of a shared position, so that a coordinate field can read it back. */
export function formatWaypointShareText(
  waypoint: LatLon & { name: string; elevationM: number | null },
  coordOrder: readonly CoordinateFormat[],
  formatter: Formatter,
): string {
  return [
    `Waypoint: ${waypoint.name}`,
    ...listCoordinateLines(waypoint, coordOrder),
    ...listElevationLines(waypoint.elevationM, formatter),
    DATUM_LINE,
  ].join('\n');
}

import type { Formatter } from '../../utils/Formatter';
import type { CoordinateFormat } from '../coordinates/CoordinateFormat';
import { formatAllCoordinates } from '../coordinates/notations';
import {
  DETAIL_LABELS,
  formatQualifiedValue,
} from '../coordinates/positionText';
import type { LatLon } from '../geodesy/LatLon';

/** Uses the labels of a shared position, so that a coordinate field can read it back. */
export function formatWaypointShareText(
  waypoint: LatLon & { name: string; elevationM: number | null },
  coordOrder: readonly CoordinateFormat[],
  formatter: Formatter,
): string {
  const lines = [`Waypoint: ${waypoint.name}`];
  for (const coordinate of formatAllCoordinates(waypoint, coordOrder)) {
    lines.push(`${coordinate.name}: ${formatQualifiedValue(coordinate)}`);
  }
  if (waypoint.elevationM !== null) {
    const elevation = formatter.formatLength(waypoint.elevationM);
    lines.push(`${DETAIL_LABELS.elevation}: ${elevation.text}`);
  }
  lines.push(`${DETAIL_LABELS.datum}: WGS 84`);
  return lines.join('\n');
}

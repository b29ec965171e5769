import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
} from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import { containsPosition, type Bounds } from './bounds';

/** A gap this short lies within the tiles at the edge of an area. */
const MAX_IGNORED_GAP_M = 10;

export type LineCoverage = 'full' | 'partial' | 'none';

function isInOneArea(
  areas: readonly Bounds[],
  positions: readonly LatLon[],
): boolean {
  return areas.some((area) =>
    positions.every((position) => containsPosition(area, position)),
  );
}

/** Bisects a segment whose ends are in different areas, to find a gap between them. */
function isSegmentCovered(
  areas: readonly Bounds[],
  start: LatLon,
  end: LatLon,
): boolean {
  if (isInOneArea(areas, [start, end])) {
    return true;
  }
  if (!isInOneArea(areas, [start]) || !isInOneArea(areas, [end])) {
    return false;
  }
  const lengthM = computeDistanceM(start, end);
  if (lengthM <= MAX_IGNORED_GAP_M) {
    return true;
  }
  const midpoint = computeDestination(
    start,
    computeBearingDeg(start, end),
    lengthM / 2,
  );
  return (
    isSegmentCovered(areas, start, midpoint) &&
    isSegmentCovered(areas, midpoint, end)
  );
}

/** How much of `lines` lies within the union of `areas`. */
export function getLineCoverage(
  areas: readonly Bounds[],
  lines: readonly (readonly LatLon[])[],
): LineCoverage {
  if (!lines.flat().some((position) => isInOneArea(areas, [position]))) {
    return 'none';
  }
  const isFullyCovered = lines.every((line) =>
    line.every((start, index) =>
      isSegmentCovered(areas, start, line[index + 1] ?? start),
    ),
  );
  return isFullyCovered ? 'full' : 'partial';
}

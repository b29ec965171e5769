import { computeDistanceM } from '../../../src/domain/geodesy/greatCircle';
import type { LatLon } from '../../../src/domain/geodesy/LatLon';
import { getElement } from '../../../src/utils/arrays';

/** Counts a position once it is `spacingM` from the last counted one. */
export function sumDistanceM(positions: LatLon[], spacingM = 0): number {
  let lastPosition = getElement(positions, 0);
  let distanceM = 0;
  for (const position of positions) {
    const stepM = computeDistanceM(lastPosition, position);
    if (stepM >= spacingM) {
      distanceM += stepM;
      lastPosition = position;
    }
  }
  return distanceM;
}

import type { Feature } from 'geojson';
import { getElement } from '../../../utils/arrays';
import { computeDistanceM } from '../../geodesy/greatCircle';
import type { LatLon } from '../../geodesy/LatLon';

/** Chooses among the point features under a finger. Null when none has an `id` property. */
export function findNearestFeatureId(
  features: readonly Feature[],
  position: LatLon,
): string | null {
  let nearestId: string | null = null;
  let nearestDistanceM = Infinity;
  for (const { geometry, properties } of features) {
    if (geometry.type !== 'Point' || typeof properties?.id !== 'string') {
      continue;
    }
    const distanceM = computeDistanceM(position, {
      lon: getElement(geometry.coordinates, 0),
      lat: getElement(geometry.coordinates, 1),
    });
    if (distanceM < nearestDistanceM) {
      nearestId = properties.id;
      nearestDistanceM = distanceM;
    }
  }
  return nearestId;
}

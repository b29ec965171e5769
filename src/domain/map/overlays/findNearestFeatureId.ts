import type { Feature } from 'geojson';
import { findMinBy, getElement } from '../../../utils/arrays';
import { computeDistanceM } from '../../geodesy/greatCircle';
import type { LatLon } from '../../geodesy/LatLon';

/** Chooses among the point features under a finger. Null when none has an `id` property. */
export function findNearestFeatureId(
  features: readonly Feature[],
  position: LatLon,
): string | null {
  const points = features.flatMap(({ geometry, properties }) =>
    geometry.type === 'Point' && typeof properties?.id === 'string'
      ? {
          id: properties.id,
          lon: getElement(geometry.coordinates, 0),
          lat: getElement(geometry.coordinates, 1),
        }
      : [],
  );
  return points.length === 0
    ? null
    : findMinBy(points, (point) => computeDistanceM(position, point)).id;
}

import { normalizeSignedAngle } from './angles';
import type { LatLon } from './LatLon';

/** Linear in degrees, also across 180°, so only for positions close together. */
export function interpolatePosition(
  from: LatLon,
  to: LatLon,
  fraction: number,
): LatLon {
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: normalizeSignedAngle(
      from.lon + fraction * normalizeSignedAngle(to.lon - from.lon),
    ),
  };
}

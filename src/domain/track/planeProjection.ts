import { normalizeSignedAngle, toRadians } from '../geodesy/angles';
import { METRES_PER_DEGREE_LATITUDE } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';

export interface PlanePoint {
  x: number;
  y: number;
}

export interface PlaneSize {
  width: number;
  height: number;
}

/** Projects to metres east (`x`) and north (`y`) of `origin`, also across 180°. */
export function createPlaneProjection(
  origin: LatLon,
): (position: LatLon) => PlanePoint {
  const metresPerDegreeLongitude =
    METRES_PER_DEGREE_LATITUDE * Math.cos(toRadians(origin.lat));
  return ({ lat, lon }) => ({
    x: normalizeSignedAngle(lon - origin.lon) * metresPerDegreeLongitude,
    y: (lat - origin.lat) * METRES_PER_DEGREE_LATITUDE,
  });
}

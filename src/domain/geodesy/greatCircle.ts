import {
  normalizeBearing,
  normalizeSignedAngle,
  RADIANS_PER_DEGREE,
  toDegrees,
  toRadians,
} from './angles';
import type { LatLon } from './LatLon';

export const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE_LATITUDE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function computeDistanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    sinHalfLat * sinHalfLat +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      sinHalfLon *
      sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from true north. */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLon = toRadians(to.lon - from.lon);
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function computeDestination(
  from: LatLon,
  bearingDeg: number,
  distanceM: number,
): LatLon {
  const fromLat = toRadians(from.lat);
  const bearing = toRadians(bearingDeg);
  const arc = distanceM / EARTH_RADIUS_M;
  const toLat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) +
      Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(toLat),
  );
  return {
    lat: toDegrees(toLat),
    lon: normalizeSignedAngle(from.lon + toDegrees(deltaLon)),
  };
}

import { normalizeSignedAngle, toRadians } from '../geodesy/angles';
import { EARTH_RADIUS_M } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';

/** A box in degrees. One that crosses 180° has a longitude beyond ±180. */
export interface Bounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

export function getBoundsCenter(bounds: Bounds): LatLon {
  return {
    lat: (bounds.minLat + bounds.maxLat) / 2,
    lon: normalizeSignedAngle((bounds.minLon + bounds.maxLon) / 2),
  };
}

export function containsPosition(
  bounds: Bounds,
  { lat, lon }: LatLon,
): boolean {
  return (
    lat >= bounds.minLat &&
    lat <= bounds.maxLat &&
    lon >= bounds.minLon &&
    lon <= bounds.maxLon
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minLat < second.maxLat &&
    first.maxLat > second.minLat &&
    first.minLon < second.maxLon &&
    first.maxLon > second.minLon
  );
}

export function computeAreaKm2(bounds: Bounds): number {
  const zoneHeight =
    Math.sin(toRadians(bounds.maxLat)) - Math.sin(toRadians(bounds.minLat));
  return (
    (EARTH_RADIUS_M / 1000) ** 2 *
    toRadians(bounds.maxLon - bounds.minLon) *
    zoneHeight
  );
}

/** Adds whole turns to `lon` until it is within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Null when `lines` has no position. */
export function computeLineBounds(
  lines: readonly (readonly LatLon[])[],
): Bounds | null {
  let bounds: Bounds | null = null;
  for (const line of lines) {
    for (const { lat, lon } of line) {
      bounds ??= { minLat: lat, minLon: lon, maxLat: lat, maxLon: lon };
      const unwrappedLon = unwrapLongitude(lon, bounds.minLon);
      bounds.minLat = Math.min(bounds.minLat, lat);
      bounds.maxLat = Math.max(bounds.maxLat, lat);
      bounds.minLon = Math.min(bounds.minLon, unwrappedLon);
      bounds.maxLon = Math.max(bounds.maxLon, unwrappedLon);
    }
  }
  return bounds;
}

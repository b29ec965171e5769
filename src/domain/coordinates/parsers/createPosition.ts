import type { LatLon } from '../../geodesy/LatLon';
import { CoordinateParseError } from '../CoordinateParseError';

/** Throws when `lat` or `lon` is out of range. */
export function createPosition(lat: number, lon: number): LatLon {
  if (Math.abs(lat) > 90) {
    throw new CoordinateParseError('latitudeOutOfRange');
  }
  if (Math.abs(lon) > 180) {
    throw new CoordinateParseError('longitudeOutOfRange');
  }
  return { lat, lon };
}

import { magneticField } from 'magvar';
import { normalizeBearing } from '../geodesy/angles';
import type { LatLon } from '../geodesy/LatLon';

const NANOTESLAS_PER_MICROTESLA = 1000;

/** The boundary of the World Magnetic Model's caution zone. */
const MIN_HORIZONTAL_STRENGTH_UT = 6;

export interface GeomagneticField {
  /** Positive when magnetic north is east of true north. */
  declinationDeg: number;
  strengthUt: number;
  horizontalStrengthUt: number;
}

/** Evaluates the World Magnetic Model 2025. */
export function computeGeomagneticField(
  { lat, lon }: LatLon,
  timeMs: number,
  altitudeKm = 0,
): GeomagneticField {
  const field = magneticField(lat, lon, altitudeKm, new Date(timeMs));
  return {
    declinationDeg: field.declination,
    strengthUt: field.f / NANOTESLAS_PER_MICROTESLA,
    horizontalStrengthUt: field.h / NANOTESLAS_PER_MICROTESLA,
  };
}

export function isNearMagneticPole(field: GeomagneticField): boolean {
  return field.horizontalStrengthUt < MIN_HORIZONTAL_STRENGTH_UT;
}

export function toMagneticBearing(
  trueBearingDeg: number,
  declinationDeg: number,
): number {
  return normalizeBearing(trueBearingDeg - declinationDeg);
}

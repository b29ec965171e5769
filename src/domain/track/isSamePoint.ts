import type { PathPoint } from './PathPoint';

/** GPX export rounds to 7 decimal places, and storage rounds altitude to 0.1 m. */
const POSITION_TOLERANCE_DEG = 1e-7;
const ALTITUDE_TOLERANCE_M = 0.1;

/** Compares position and altitude, allowing for the rounding of storage and export. */
export function isSamePoint(first: PathPoint, second: PathPoint): boolean {
  const isSameAltitude =
    first.altM === null || second.altM === null
      ? first.altM === second.altM
      : Math.abs(first.altM - second.altM) < ALTITUDE_TOLERANCE_M;
  return (
    isSameAltitude &&
    Math.abs(first.lat - second.lat) < POSITION_TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) < POSITION_TOLERANCE_DEG
  );
}

import { computeMedian } from '../../utils/numbers';
import { computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import { MAX_ACCURACY_M, type LocationFix } from '../geodesy/LocationFix';

const MAX_ALTITUDE_ACCURACY_M = 30;

/** Fixes this close together count as one position. */
const HOLD_RADIUS_M = 30;

/** A larger change at one position is a vertical climb, not receiver noise. */
const MAX_HELD_DIFFERENCE_M = 45;

export interface AltitudeReference extends LatLon {
  altM: number;
}

export function hasUsableAltitude(
  fix: LocationFix,
): fix is LocationFix & AltitudeReference {
  return (
    Number.isFinite(fix.altM) &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    (fix.altAccuracyM ?? 0) <= MAX_ALTITUDE_ACCURACY_M
  );
}

/**
 * Returns the median altitude at the newest of `recentFixes`, or `previous`
 * while the position has not changed, so that receiver noise in camp cannot
 * suppress a storm warning. Returns null when `recentFixes` is empty.
 */
export function resolveAltitude(
  recentFixes: readonly AltitudeReference[],
  previous: AltitudeReference | null,
): AltitudeReference | null {
  const newestFix = recentFixes[recentFixes.length - 1];
  if (newestFix === undefined) {
    return null;
  }
  const isNearby = (position: LatLon) =>
    computeDistanceM(position, newestFix) <= HOLD_RADIUS_M;
  const altM = computeMedian(
    recentFixes.filter(isNearby).map((fix) => fix.altM),
  );
  const isUnchanged =
    previous !== null &&
    isNearby(previous) &&
    Math.abs(altM - previous.altM) <= MAX_HELD_DIFFERENCE_M;
  return isUnchanged
    ? previous
    : { lat: newestFix.lat, lon: newestFix.lon, altM };
}

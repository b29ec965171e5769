import { MS_PER_MINUTE } from '../../utils/timeConstants';
import type { LatLon } from './LatLon';

export interface LocationFix extends LatLon {
  accuracyM: number;
  timeMs: number;
  /** Height above sea level. */
  altM: number | null;
  altAccuracyM: number | null;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
}

export const MAX_FIX_AGE_MS = 2 * MS_PER_MINUTE;

/** A fix with a larger error radius counts as poor reception. */
export const MAX_ACCURACY_M = 30;

/** Rejects NaN, out-of-range values and 0,0, which receivers emit with no fix. */
export function isValidFix(fix: LocationFix): boolean {
  return (
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    (fix.lat !== 0 || fix.lon !== 0) &&
    fix.accuracyM >= 0 &&
    Number.isFinite(fix.accuracyM) &&
    Number.isFinite(fix.timeMs)
  );
}

/** A fix from the future is also stale: the clock changed, so its age is unknown. */
export function isStaleFix(fix: { timeMs: number }, nowMs: number): boolean {
  return Math.abs(nowMs - fix.timeMs) > MAX_FIX_AGE_MS;
}

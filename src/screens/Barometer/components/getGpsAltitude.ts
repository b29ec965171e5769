import type { LocationStore } from '../../../stores/location/LocationStore';

/** Returns null without a live fix that has an altitude. */
export function getGpsAltitude({
  lastFix,
  status,
}: LocationStore): { altM: number; accuracyM: number | null } | null {
  return status === 'live' && lastFix !== null && lastFix.altM !== null
    ? { altM: lastFix.altM, accuracyM: lastFix.altAccuracyM }
    : null;
}

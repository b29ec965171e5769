import type { LocationFix } from '../../domain/geodesy/LocationFix';
import type { AppStores } from '../../stores/AppStores';

/** The fix to draw. Null without the permission, even when an earlier fix is stored. */
export function getVisibleFix({
  location,
}: Pick<AppStores, 'location'>): LocationFix | null {
  return location.status === 'denied' || location.status === 'notAsked'
    ? null
    : location.lastFix;
}

/** Null unless the heading is true and calibrated, because a map is drawn to true north. */
export function getReliableHeadingDeg({
  heading,
}: Pick<AppStores, 'heading'>): number | null {
  const { reading, calibration } = heading;
  const isCalibrated = calibration === null || calibration === 'good';
  return reading?.north === 'true' && isCalibrated ? reading.headingDeg : null;
}

import { formatBearing } from '../../domain/geodesy/angles';
import {
  computeBearingDeg,
  computeDistanceM,
} from '../../domain/geodesy/greatCircle';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { useStores } from '../../hooks/useStores';
import type { Measurement } from '../../utils/Formatter';

interface WaypointOffset {
  distance: Measurement;
  /** From true north. Null within the error radius of the fix, where a bearing is noise. */
  bearing: string | null;
}

/** The way from the last fix to `waypoint`, or null with no fix. Call it from an observer. */
export function useWaypointOffset(waypoint: LatLon): WaypointOffset | null {
  const { location, preferences } = useStores();
  const fix = location.lastFix;
  if (fix === null) {
    return null;
  }
  const distanceM = computeDistanceM(fix, waypoint);
  return {
    distance: preferences.formatter.formatDistance(distanceM),
    bearing:
      distanceM > fix.accuracyM
        ? formatBearing(computeBearingDeg(fix, waypoint))
        : null,
  };
}

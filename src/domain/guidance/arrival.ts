import { computeDistanceM } from '../geodesy/greatCircle';
import type { LatLon } from '../geodesy/LatLon';
import { MAX_ACCURACY_M, type LocationFix } from '../geodesy/LocationFix';

const MIN_ARRIVAL_RADIUS_M = 10;

export type GuidanceFix = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM'>;

/** True within the error radius of `fix`, where a bearing is noise. A poor fix never arrives. */
export function hasArrived(fix: GuidanceFix, destination: LatLon): boolean {
  return (
    fix.accuracyM <= MAX_ACCURACY_M &&
    computeDistanceM(fix, destination) <=
      Math.max(MIN_ARRIVAL_RADIUS_M, fix.accuracyM)
  );
}

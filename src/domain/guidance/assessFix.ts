import { MS_PER_SECOND } from '../../utils/timeConstants';
import { MAX_ACCURACY_M, type LocationFix } from '../geodesy/LocationFix';

/** Stricter than `MAX_FIX_AGE_MS`: in this time a walker passes the arrow's target. */
const MAX_GUIDANCE_FIX_AGE_MS = 30 * MS_PER_SECOND;

export type FixQuality = 'good' | 'poor' | 'stale';

/** Whether `fix` is fit to steer by, or to pin as an anchor. */
export function assessFix(fix: LocationFix, nowMs: number): FixQuality {
  if (Math.abs(nowMs - fix.timeMs) > MAX_GUIDANCE_FIX_AGE_MS) {
    return 'stale';
  }
  return fix.accuracyM > MAX_ACCURACY_M ? 'poor' : 'good';
}

import { MS_PER_HOUR } from '../../utils/timeConstants';

const MAX_REGION_AGE_MS = 3 * MS_PER_HOUR;

/** True when travel since `fix` could have changed the declination or the sun's times. */
export function isRegionUncertain(
  fix: { timeMs: number },
  nowMs: number,
): boolean {
  return Math.abs(nowMs - fix.timeMs) > MAX_REGION_AGE_MS;
}

import { MS_PER_SECOND } from '../../utils/timeConstants';

/** A step slower than this includes a rest, which is not moving time. */
const MIN_MOVING_SPEED_MPS = 0.3;

/** Returns the moving time of one step between two track points. */
export function computeMovingTimeMs(
  distanceM: number,
  durationMs: number,
): number {
  const maxMovingTimeMs = (distanceM / MIN_MOVING_SPEED_MPS) * MS_PER_SECOND;
  return Math.round(Math.min(durationMs, maxMovingTimeMs));
}

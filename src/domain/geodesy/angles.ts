/** For inner loops, where a call to `toRadians` is a large part of the cost. */
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(angleDeg: number): number {
  'worklet';
  return angleDeg * RADIANS_PER_DEGREE;
}

export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Wraps an angle into [0, 360). */
export function normalizeBearing(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps a longitude or a difference of bearings into [-180, 180). */
export function normalizeSignedAngle(angleDeg: number): number {
  'worklet';
  // Wrapping would round an angle that is already in range.
  return angleDeg >= -180 && angleDeg < 180
    ? angleDeg
    : normalizeBearing(angleDeg + 180) - 180;
}

/** The side of a clockwise-positive angle. */
export function describeSide(angleDeg: number): string {
  return angleDeg > 0 ? 'right' : 'left';
}

/** Whole degrees from `0°` to `359°`. The caller labels it true or magnetic. */
export function formatBearing(bearingDeg: number): string {
  return `${normalizeBearing(Math.round(bearingDeg))}°`;
}

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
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
  return normalizeBearing(angleDeg + 180) - 180;
}

/** Whole degrees from `0°` to `359°`. The caller labels it true or magnetic. */
export function formatBearing(bearingDeg: number): string {
  return `${normalizeBearing(Math.round(bearingDeg))}°`;
}

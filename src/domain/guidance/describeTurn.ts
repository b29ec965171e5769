import { describeSide, normalizeSignedAngle } from '../geodesy/angles';

/** About the error of a calibrated phone compass. */
const MAX_STRAIGHT_AHEAD_DEG = 5;

/** Beyond this, a small movement would alternate between left and right. */
const MIN_TURN_AROUND_DEG = 170;

/** Both angles must have the same north reference. */
export function describeTurn(headingDeg: number, bearingDeg: number): string {
  const turnDeg = Math.round(normalizeSignedAngle(bearingDeg - headingDeg));
  const magnitudeDeg = Math.abs(turnDeg);
  if (magnitudeDeg <= MAX_STRAIGHT_AHEAD_DEG) {
    return 'Straight ahead';
  }
  if (magnitudeDeg >= MIN_TURN_AROUND_DEG) {
    return 'Turn around';
  }
  return `Turn ${describeSide(turnDeg)} ${magnitudeDeg}°`;
}

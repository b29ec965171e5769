import {
  describeSide,
  formatBearing,
  normalizeSignedAngle,
  toRadians,
} from '../geodesy/angles';
import type { SkyDirection } from './skyDirection';
import type { SkyTarget } from './skyTargets';

/** The angular radius of the target's ring. */
const ON_TARGET_TOLERANCE_DEG = 3;

/** Steeper than this, a small tilt swings the camera's azimuth through any angle. */
const MAX_AZIMUTH_ALTITUDE_DEG = 80;
const MIN_AZIMUTH_ALTITUDE_DEG = -60;

export function describeNorthOffset({
  azimuthDeg,
  altitudeDeg,
}: SkyDirection): string {
  if (altitudeDeg < MIN_AZIMUTH_ALTITUDE_DEG) {
    return 'Raise the phone';
  }
  if (altitudeDeg > MAX_AZIMUTH_ALTITUDE_DEG) {
    return 'Pointing overhead';
  }
  const offsetDeg = Math.round(normalizeSignedAngle(azimuthDeg));
  if (offsetDeg === 0) {
    return 'Facing true north';
  }
  if (Math.abs(offsetDeg) === 180) {
    return 'Facing true south';
  }
  return `${Math.abs(offsetDeg)}° ${describeSide(offsetDeg)} of true north`;
}

/** Says how to move the camera onto `target`. */
export function describeAim(camera: SkyDirection, target: SkyTarget): string {
  const turnDeg = Math.round(
    normalizeSignedAngle(target.azimuthDeg - camera.azimuthDeg),
  );
  const tiltDeg = Math.round(target.altitudeDeg - camera.altitudeDeg);
  const moves: string[] = [];
  if (
    camera.altitudeDeg >= MIN_AZIMUTH_ALTITUDE_DEG &&
    Math.abs(turnDeg) * Math.cos(toRadians(target.altitudeDeg)) >
      ON_TARGET_TOLERANCE_DEG
  ) {
    moves.push(`turn ${describeSide(turnDeg)} ${Math.abs(turnDeg)}°`);
  }
  if (Math.abs(tiltDeg) > ON_TARGET_TOLERANCE_DEG) {
    moves.push(`tilt ${tiltDeg > 0 ? 'up' : 'down'} ${Math.abs(tiltDeg)}°`);
  }
  return `${target.name}: ${moves.length === 0 ? 'on target' : moves.join(', ')}`;
}

/** Says how to find north from `target` by eye, which needs no compass. */
export function describeReference({
  id,
  name,
  azimuthDeg,
  altitudeDeg,
}: SkyTarget): string {
  const height =
    altitudeDeg < 1
      ? 'on the horizon'
      : `${Math.round(altitudeDeg)}° above the horizon`;
  if (id === 'polaris') {
    return `Polaris is ${height}. True north is straight below it.`;
  }
  if (id === 'southPole') {
    return `The south celestial pole is ${height}. Face it, and true north is behind you.`;
  }
  const bodyName = name.toLowerCase();
  if (altitudeDeg > MAX_AZIMUTH_ALTITUDE_DEG) {
    return `The ${bodyName} is almost overhead, so it gives no direction now.`;
  }
  const turnDeg = Math.round(normalizeSignedAngle(-azimuthDeg));
  return `The ${bodyName} is at ${formatBearing(azimuthDeg)} true. Face it, and north is ${Math.abs(turnDeg)}° to your ${describeSide(turnDeg)}.`;
}

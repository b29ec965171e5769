import { rotateVector, type Quaternion } from '../compass/quaternion';
import type { Vector3 } from '../compass/vector';
import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';

const REAR_CAMERA_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

export interface SkyDirection {
  /** Clockwise from true north. */
  azimuthDeg: number;
  /** Above the horizon. */
  altitudeDeg: number;
}

/** Returns a unit vector in the axes east, true north, up. */
export function toWorldVector({
  azimuthDeg,
  altitudeDeg,
}: SkyDirection): Vector3 {
  const horizontalLength = Math.cos(toRadians(altitudeDeg));
  return {
    x: horizontalLength * Math.sin(toRadians(azimuthDeg)),
    y: horizontalLength * Math.cos(toRadians(azimuthDeg)),
    z: Math.sin(toRadians(altitudeDeg)),
  };
}

export function computeCameraDirection(trueAttitude: Quaternion): SkyDirection {
  const { x, y, z } = rotateVector(trueAttitude, REAR_CAMERA_AXIS);
  return {
    azimuthDeg: normalizeBearing(toDegrees(Math.atan2(x, y))),
    altitudeDeg: toDegrees(Math.atan2(z, Math.hypot(x, y))),
  };
}

export function roundSkyDirection({
  azimuthDeg,
  altitudeDeg,
}: SkyDirection): SkyDirection {
  return {
    azimuthDeg: normalizeBearing(Math.round(azimuthDeg)),
    altitudeDeg: Math.round(altitudeDeg),
  };
}

import { toRadians } from '../geodesy/angles';
import type { Vector3 } from './vector';

/** A rotation, as a unit quaternion. */
export interface Quaternion {
  w: number;
  x: number;
  y: number;
  z: number;
}

/** A right-handed rotation about the unit vector `axis`. */
export function createRotation(axis: Vector3, angleDeg: number): Quaternion {
  'worklet';
  const halfAngle = toRadians(angleDeg) / 2;
  const sine = Math.sin(halfAngle);
  return {
    w: Math.cos(halfAngle),
    x: axis.x * sine,
    y: axis.y * sine,
    z: axis.z * sine,
  };
}

/** The rotation that applies `right` first and then `left`. */
export function multiplyQuaternions(
  left: Quaternion,
  right: Quaternion,
): Quaternion {
  'worklet';
  return {
    w:
      left.w * right.w - left.x * right.x - left.y * right.y - left.z * right.z,
    x:
      left.w * right.x + left.x * right.w + left.y * right.z - left.z * right.y,
    y:
      left.w * right.y - left.x * right.z + left.y * right.w + left.z * right.x,
    z:
      left.w * right.z + left.x * right.y - left.y * right.x + left.z * right.w,
  };
}

export function invertRotation({ w, x, y, z }: Quaternion): Quaternion {
  'worklet';
  return { w, x: -x, y: -y, z: -z };
}

export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  'worklet';
  const { x, y, z } = multiplyQuaternions(
    multiplyQuaternions(rotation, {
      w: 0,
      x: vector.x,
      y: vector.y,
      z: vector.z,
    }),
    invertRotation(rotation),
  );
  return { x, y, z };
}

/** Rejects NaN and the zero quaternion, which a sensor can emit as it starts. */
export function isUnitQuaternion({ w, x, y, z }: Quaternion): boolean {
  return Math.abs(Math.hypot(w, x, y, z) - 1) < 0.01;
}

/** Normalized linear interpolation along the shorter arc. */
export function interpolateRotation(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  'worklet';
  const dotProduct =
    from.w * to.w + from.x * to.x + from.y * to.y + from.z * to.z;
  // A quaternion and its negation are the same rotation.
  const toWeight = dotProduct < 0 ? -fraction : fraction;
  const fromWeight = 1 - fraction;
  const w = from.w * fromWeight + to.w * toWeight;
  const x = from.x * fromWeight + to.x * toWeight;
  const y = from.y * fromWeight + to.y * toWeight;
  const z = from.z * fromWeight + to.z * toWeight;
  const norm = Math.hypot(w, x, y, z);
  return { w: w / norm, x: x / norm, y: y / norm, z: z / norm };
}

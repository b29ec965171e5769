import { clamp } from '../../utils/numbers';
import { normalizeBearing, toDegrees } from '../geodesy/angles';
import {
  createRotation,
  multiplyQuaternions,
  rotateVector,
  type Quaternion,
} from './quaternion';
import {
  computeMagnitude,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Vector3,
} from './vector';

/** Across this range of roll, the heading changes over to the camera's axis. */
const CAMERA_BLEND_START_DEG = 50;
const CAMERA_BLEND_END_DEG = 75;

/** Below these magnitudes, noise dominates the direction of the vector. */
const MIN_ACCELERATION_MPS2 = 1;
const MIN_HORIZONTAL_FIELD_UT = 0.1;

export interface AttitudeAngles {
  /** Clockwise from north. */
  headingDeg: number;
  /** 0 is flat and face up, 90 is upright, and above 90 the camera faces the sky. */
  pitchDeg: number;
  /** Positive lowers the right edge. */
  rollDeg: number;
}

/** Rotates clockwise about the vertical, which adds `angleDeg` to the heading. */
export function offsetHeading(
  attitude: Quaternion,
  angleDeg: number,
): Quaternion {
  return multiplyQuaternions(createRotation(Z_AXIS, -angleDeg), attitude);
}

export function createAttitude({
  headingDeg,
  pitchDeg,
  rollDeg,
}: AttitudeAngles): Quaternion {
  const tilt = multiplyQuaternions(
    createRotation(Y_AXIS, rollDeg),
    createRotation(X_AXIS, pitchDeg),
  );
  return offsetHeading(tilt, headingDeg);
}

/** Converts from Core Motion's world axes (north, west, up) to east, north, up. */
export function convertNorthWestUpAttitude(attitude: Quaternion): Quaternion {
  return offsetHeading(attitude, -90);
}

/**
 * Both vectors are in device axes, and `accelerationMps2` points up at rest.
 * Returns null in free fall or when the field is vertical.
 */
export function computeAttitudeFromVectors(
  accelerationMps2: Vector3,
  fieldUt: Vector3,
): Quaternion | null {
  const { x, y, z } = accelerationMps2;
  const tilt = createAttitude({
    headingDeg: 0,
    pitchDeg: toDegrees(Math.atan2(y, z)),
    rollDeg: toDegrees(Math.atan2(-x, Math.hypot(y, z))),
  });
  const levelField = rotateVector(tilt, fieldUt);
  const isDefined =
    computeMagnitude(accelerationMps2) >= MIN_ACCELERATION_MPS2 &&
    Math.hypot(levelField.x, levelField.y) >= MIN_HORIZONTAL_FIELD_UT;
  return isDefined
    ? offsetHeading(tilt, toDegrees(Math.atan2(-levelField.x, levelField.y)))
    : null;
}

/**
 * The direction that the user faces: that of the top edge when the phone is
 * flat, and of the rear camera when it is upright. Both are perpendicular to
 * the right edge, which pitch does not move, so one formula covers every pitch.
 * With the phone on its side that edge is vertical, and the camera's axis is used.
 */
export function computeHeadingDeg(attitude: Quaternion): number {
  const rightEdge = rotateVector(attitude, X_AXIS);
  const screenNormal = rotateVector(attitude, Z_AXIS);
  const rollDeg = toDegrees(Math.asin(Math.min(1, Math.abs(rightEdge.z))));
  const cameraWeight = clamp(
    (rollDeg - CAMERA_BLEND_START_DEG) /
      (CAMERA_BLEND_END_DEG - CAMERA_BLEND_START_DEG),
    0,
    1,
  );
  const edgeWeight = 1 - cameraWeight;
  const east = -rightEdge.y * edgeWeight - screenNormal.x * cameraWeight;
  const north = rightEdge.x * edgeWeight - screenNormal.y * cameraWeight;
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

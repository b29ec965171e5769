import { clamp } from '../../utils/numbers';
import {
  createRotation,
  rotateVector,
  type Quaternion,
} from '../compass/quaternion';
import {
  computeDotProduct,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Vector3,
} from '../compass/vector';
import { normalizeSignedAngle, toDegrees, toRadians } from '../geodesy/angles';
import type { PlanePoint, PlaneSize } from '../track/planeProjection';

/** Along the long side of a typical main camera's 4:3 image (26 mm equivalent). */
export const CAMERA_FIELD_OF_VIEW_DEG = 67;

/** Without a camera image to match, the view widens to fit the pole and its pointers. */
export const CHART_FIELD_OF_VIEW_DEG = 88;
const IMAGE_ASPECT_RATIO = 4 / 3;

/** Directions further than 84° from the camera's axis are not projected. */
const MIN_DEPTH = 0.1;

const MAX_ARROW_TURN_DEG = 45;

/** A pinhole camera. Its axes are unit vectors in the axes east, true north, up. */
export interface SkyCamera extends PlaneSize {
  right: Vector3;
  up: Vector3;
  /** Out of the screen, opposite to the direction of view. */
  backward: Vector3;
  focalLengthPx: number;
}

/** Matches a portrait camera image that is cropped to cover the view. */
export function createSkyCamera(
  trueAttitude: Quaternion,
  { width, height }: PlaneSize,
  fieldOfViewDeg: number,
): SkyCamera {
  'worklet';
  const imageHeightPx = Math.max(height, width * IMAGE_ASPECT_RATIO);
  return {
    width,
    height,
    right: rotateVector(trueAttitude, X_AXIS),
    up: rotateVector(trueAttitude, Y_AXIS),
    backward: rotateVector(trueAttitude, Z_AXIS),
    focalLengthPx: imageHeightPx / 2 / Math.tan(toRadians(fieldOfViewDeg / 2)),
  };
}

/** Returns null for a direction beside or behind the camera. The point can be outside the view. */
export function projectVector(
  camera: SkyCamera,
  vector: Vector3,
): PlanePoint | null {
  'worklet';
  const depth = -computeDotProduct(vector, camera.backward);
  if (depth < MIN_DEPTH) {
    return null;
  }
  const scale = camera.focalLengthPx / depth;
  return {
    x: camera.width / 2 + scale * computeDotProduct(vector, camera.right),
    y: camera.height / 2 - scale * computeDotProduct(vector, camera.up),
  };
}

/** Returns null unless `vector` is inside the view. */
export function projectVisibleVector(
  camera: SkyCamera,
  vector: Vector3,
): PlanePoint | null {
  'worklet';
  const point = projectVector(camera, vector);
  const isVisible =
    point !== null &&
    point.x >= 0 &&
    point.x <= camera.width &&
    point.y >= 0 &&
    point.y <= camera.height;
  return isVisible ? point : null;
}

/** The shortest arc to a target behind the user passes overhead. Limiting the turn makes it lead sideways. */
function limitTurn({ right, backward }: SkyCamera, vector: Vector3): Vector3 {
  'worklet';
  // The right edge gives the azimuth of a flat phone, and the camera that of a phone on its side.
  const facingRad = Math.atan2(-right.y - backward.x, right.x - backward.y);
  const turnDeg = normalizeSignedAngle(
    toDegrees(Math.atan2(vector.x, vector.y) - facingRad),
  );
  const excessDeg =
    turnDeg - clamp(turnDeg, -MAX_ARROW_TURN_DEG, MAX_ARROW_TURN_DEG);
  return rotateVector(createRotation(Z_AXIS, excessDeg), vector);
}

/**
 * Places an arrow `insetPx` inside the view's edge, pointing the way to
 * `vector`. `angleDeg` is clockwise from up. Returns null while `vector` is visible.
 */
export function computeEdgeArrow(
  camera: SkyCamera,
  vector: Vector3,
  insetPx: number,
): (PlanePoint & { angleDeg: number }) | null {
  'worklet';
  if (projectVisibleVector(camera, vector) !== null) {
    return null;
  }
  const aim = limitTurn(camera, vector);
  const angleRad = Math.atan2(
    computeDotProduct(aim, camera.right),
    computeDotProduct(aim, camera.up),
  );
  const sine = Math.sin(angleRad);
  const cosine = Math.cos(angleRad);
  const radiusPx = Math.min(
    Math.abs((camera.width / 2 - insetPx) / sine),
    Math.abs((camera.height / 2 - insetPx) / cosine),
  );
  return {
    x: camera.width / 2 + radiusPx * sine,
    y: camera.height / 2 - radiusPx * cosine,
    angleDeg: toDegrees(angleRad),
  };
}

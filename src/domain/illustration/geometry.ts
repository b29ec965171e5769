import { clamp } from '../../utils/numbers';
import { toDegrees, toRadians } from '../geodesy/angles';

/** SVG coordinates: y grows downwards, and angles run clockwise from +x. */
export type Point = readonly [x: number, y: number];

/** Scales, then rotates, then moves the origin to `at`. */
export interface Transform {
  at: Point;
  angleDeg?: number;
  /** A pair scales x and y separately. A negative factor mirrors. */
  scale?: number | Point;
}

export function getScaleFactors({ scale = 1 }: Transform): Point {
  return typeof scale === 'number' ? [scale, scale] : scale;
}

export function movePoint(
  [x, y]: Point,
  angleDeg: number,
  distance: number,
): Point {
  const angleRad = toRadians(angleDeg);
  return [x + distance * Math.cos(angleRad), y + distance * Math.sin(angleRad)];
}

export function transformPoint(transform: Transform, [x, y]: Point): Point {
  const { at, angleDeg = 0 } = transform;
  const [scaleX, scaleY] = getScaleFactors(transform);
  return movePoint(
    movePoint(at, angleDeg, x * scaleX),
    angleDeg + 90,
    y * scaleY,
  );
}

export function getAngleDeg(start: Point, end: Point): number {
  return toDegrees(Math.atan2(end[1] - start[1], end[0] - start[0]));
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/**
 * Two-bone inverse kinematics for equal bones: the elbow or knee between
 * `root` and `end`. `bendSign` 1 puts it clockwise of the line between them.
 * An `end` that is out of reach gives a straight limb.
 */
export function solveJoint(
  root: Point,
  end: Point,
  boneLength: number,
  bendSign: number,
): Point {
  const halfDistance = getDistance(root, end) / 2;
  const offset = Math.sqrt(
    boneLength ** 2 - clamp(halfDistance, 0, boneLength) ** 2,
  );
  return movePoint(
    interpolatePoint(root, end, 0.5),
    getAngleDeg(root, end) + 90,
    bendSign * offset,
  );
}

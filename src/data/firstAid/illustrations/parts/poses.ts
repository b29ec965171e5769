import {
  transformPoint,
  type Point,
  type Transform,
} from '../../../../domain/illustration/geometry';
import { CASUALTY, RESCUER } from './characters';
import { getHeadPoint, type Pose } from './figure';
import { poseHand } from './hand';
import type { LegPose } from './limbs';

/** Where feet, knees and backs touch the ground. */
const GROUND_Y = 218;

/** Face up, with the head on the left. */
export function poseLying(overrides: Partial<Pose> = {}): Pose {
  const { scale = 1.4 } = overrides;
  return {
    character: CASUALTY,
    hip: [184, GROUND_Y - 13 * scale],
    scale,
    angleDeg: -90,
    expression: 'unconscious',
    ...overrides,
  };
}

export function poseStanding(
  x: number,
  overrides: Partial<Pose> = {},
  groundY = GROUND_Y,
): Pose {
  const { scale = 1, isMirrored } = overrides;
  const stride = (isMirrored ? -11 : 11) * scale;
  const ankleY = groundY - 8 * scale;
  return {
    character: RESCUER,
    hip: [x, ankleY - 89.8 * scale],
    scale,
    nearLeg: { ankle: [x - stride, ankleY], footAngleDeg: 0 },
    farLeg: { ankle: [x + stride, ankleY], footAngleDeg: 0 },
    ...overrides,
  };
}

/** Walks towards +x. `slope` is the ground's fall per unit of x. */
export function poseWalking(
  [x, groundY]: Point,
  overrides: Partial<Pose> = {},
  slope = 0,
): Pose {
  const { scale = 1 } = overrides;
  const origin: Transform = { at: [x, groundY], scale };
  return {
    character: RESCUER,
    hip: transformPoint(origin, [0, -94 + 22 * slope]),
    scale,
    angleDeg: 5,
    nearLeg: {
      ankle: transformPoint(origin, [24, -8 + 24 * slope]),
      footAngleDeg: 55 * slope,
    },
    farLeg: {
      ankle: transformPoint(origin, [-26, -15 - 26 * slope]),
      footAngleDeg: 25 + 55 * slope,
    },
    nearArm: poseHand(transformPoint(origin, [-12, -80]), 88, 'flat'),
    farArm: poseHand(transformPoint(origin, [36, -88]), 45, 'flat'),
    ...overrides,
  };
}

/** A side view. `x` is the position of the knees. */
export function poseKneeling(
  x: number,
  overrides: Partial<Pose> = {},
  groundY = GROUND_Y,
): Pose {
  const { scale = 1.4, isMirrored } = overrides;
  const facingSign = isMirrored ? -1 : 1;
  const origin: Transform = {
    at: [x, groundY],
    scale: [facingSign * scale, scale],
  };
  const leg = {
    knee: transformPoint(origin, [0, -7]),
    ankle: transformPoint(origin, [-43, -9]),
    footAngleDeg: facingSign * 145,
  };
  return {
    character: RESCUER,
    hip: transformPoint(origin, [-34, -33]),
    scale,
    angleDeg: facingSign * 30,
    nodDeg: 10,
    nearLeg: leg,
    farLeg: leg,
    ...overrides,
  };
}

/** Faces the viewer and leans over someone who lies in front. */
export function poseLeaningOver(
  x: number,
  overrides: Partial<Pose> = {},
): Pose {
  const { scale = 1.4 } = overrides;
  const kneeY = GROUND_Y - 14 * scale;

  function poseLeg(kneeX: number): LegPose {
    return { knee: [kneeX, kneeY], ankle: [kneeX, kneeY - 8 * scale] };
  }

  return {
    character: RESCUER,
    view: 'front',
    hip: [x, kneeY - 36 * scale],
    scale,
    torsoLength: 0.7,
    nearLeg: poseLeg(x - 12 * scale),
    farLeg: poseLeg(x + 12 * scale),
    ...overrides,
  };
}

/** On the ground, facing +x with the knees bent. `x` is the position of the hip. */
export function poseSitting(x: number, overrides: Partial<Pose> = {}): Pose {
  const { scale = 1.5 } = overrides;
  const origin: Transform = { at: [x, GROUND_Y], scale };
  return {
    character: CASUALTY,
    hip: transformPoint(origin, [0, -11]),
    scale,
    nearLeg: { ankle: transformPoint(origin, [66, -8]), footAngleDeg: 0 },
    farLeg: { ankle: transformPoint(origin, [76, -8]), footAngleDeg: 0 },
    nearArm: poseHand(transformPoint(origin, [30, -38]), 0),
    farArm: poseHand(transformPoint(origin, [30, -34]), 0, 'flat'),
    ...overrides,
  };
}

/** The head and chest, cut off by the bottom of the canvas. */
export function posePortrait(x: number, overrides: Partial<Pose> = {}): Pose {
  const { scale = 2.5 } = overrides;
  return {
    character: CASUALTY,
    hip: [x, 22 + 93 * scale],
    scale,
    ...overrides,
  };
}

/** Moves the figure so that `headPoint`, in head coordinates, lies on `target`. */
export function alignHead(pose: Pose, headPoint: Point, target: Point): Pose {
  const [x, y] = getHeadPoint(pose, headPoint);
  return {
    ...pose,
    hip: [pose.hip[0] + target[0] - x, pose.hip[1] + target[1] - y],
  };
}

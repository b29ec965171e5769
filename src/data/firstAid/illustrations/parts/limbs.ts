import {
  applyTransform,
  drawOutline,
  fillPath,
  mergeShapes,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  getAngleDeg,
  interpolatePoint,
  movePoint,
  solveJoint,
  type Point,
  type Transform,
} from '../../../../domain/illustration/geometry';
import {
  getEllipsePath,
  getTaperPath,
} from '../../../../domain/illustration/paths';
import type { Character } from './characters';
import { drawHand, getHandTransform, type HandPose } from './hand';

export interface ArmPose extends HandPose {
  /** Overrides the solved elbow, for a foreshortened arm. */
  elbow?: Point;
  /** Paints a far arm over what the figure holds or, in the front view, over the near arm. */
  isInFront?: boolean;
}

export interface LegPose {
  ankle: Point;
  /** Overrides the solved knee. */
  knee?: Point;
  /** 0 is flat on the ground. The default is square to the shin. */
  footAngleDeg?: number;
}

/** A limb's attachment to the torso. */
export interface LimbRoot {
  at: Point;
  character: Character;
  scale: number;
  /** See `solveJoint`. */
  bendSign: number;
}

const ARM_BONE_LENGTH = 31;
export const LEG_BONE_LENGTH = 45;

const BOOT_PATH =
  'M-5.5-4H5L6 0Q12 2.5 17 3.5Q20 5 19.5 8.5H-6.5Q-7.5 3-5.5-4Z';
const FRONT_BOOT_PATH = 'M-5-4H5L8 5Q8.5 8.5 5 8.5H-4Q-6.5 8.5-6 5Z';

/** The ankle is at the origin, and the toes point along +x. */
export const BARE_FOOT_PATH =
  'M4.3-6C4.1-4 4.2-2.5 5.2-1C7 1.2 11 3.4 15 4.9L18.6 5.6C20.6 5.9 20.6 8.2 18.6 8.4H14.5C12 8.7 10 8.3 7 8.1C4 7.9 1 8.5-2.5 8.5C-5.5 8.5-7 6.5-6 3.5C-5 1-4-2-4.2-6Z';

/**
 * Where the fill and the outline start, as fractions of the upper arm. An
 * outline that starts later joins the arm to what is under it without a seam.
 */
const ARM_LAYERS = {
  underTorso: { fillStart: 0, outlineStart: 0 },
  overTorso: { fillStart: 0, outlineStart: 0.25 },
  forearm: { fillStart: 0.7, outlineStart: 0.85 },
};

export type ArmLayer = keyof typeof ARM_LAYERS;

export function drawArm(
  { at: shoulder, character, scale, bendSign }: LimbRoot,
  pose: ArmPose,
  layer: ArmLayer,
): Drawing {
  const { skin, top, hasLongSleeves, build } = character;
  const width = scale * build.girth;
  const handSize = scale * Math.sqrt(build.limbLength);
  const wrist = getHandTransform(pose, handSize).at;
  const elbow =
    pose.elbow ??
    solveJoint(
      shoulder,
      wrist,
      ARM_BONE_LENGTH * build.limbLength * scale,
      bendSign,
    );
  const elbowRadius = (hasLongSleeves ? 5.4 : 4.5) * width;
  const wristRadius = hasLongSleeves ? 4 * width : 3.2 * handSize;
  const forearmPath =
    getEllipsePath(elbow, elbowRadius) +
    getTaperPath(elbow, elbowRadius, wrist, wristRadius);

  function getSleevePath(fraction: number): string {
    const start = interpolatePoint(shoulder, elbow, fraction);
    const startRadius = 6.6 * width * (1 - fraction) + elbowRadius * fraction;
    const capPath = fraction === 0 ? getEllipsePath(shoulder, startRadius) : '';
    return hasLongSleeves || top === skin
      ? capPath +
          getTaperPath(start, startRadius, elbow, elbowRadius) +
          forearmPath
      : capPath +
          getTaperPath(
            start,
            startRadius,
            interpolatePoint(shoulder, elbow, 0.6),
            6 * width,
          );
  }

  const hand = drawHand(pose, handSize, skin);
  const sleeve = [
    drawOutline(fillPath(getSleevePath(ARM_LAYERS[layer].outlineStart), top)),
    fillPath(getSleevePath(ARM_LAYERS[layer].fillStart), top),
  ];
  if (hasLongSleeves) {
    return [hand, sleeve];
  }
  const bareArm = fillPath(
    getTaperPath(
      interpolatePoint(shoulder, elbow, 0.5),
      5 * width,
      elbow,
      elbowRadius,
    ) + forearmPath,
    skin,
  );
  // The lower forearm is painted again, since it can cross the sleeve.
  const lowerForearm = fillPath(
    getTaperPath(
      interpolatePoint(elbow, wrist, 0.3),
      0.92 * elbowRadius,
      wrist,
      wristRadius,
    ),
    skin,
  );
  return [
    mergeShapes(bareArm),
    sleeve,
    drawOutline(lowerForearm),
    hand,
    fillPath(forearmPath + getEllipsePath(wrist, wristRadius), skin),
  ];
}

export function drawLeg(
  { at: hip, character, scale, bendSign }: LimbRoot,
  { ankle, ...pose }: LegPose,
  isFrontView = false,
): Drawing {
  const { skin, trousers, isBarefoot, build } = character;
  const width = scale * build.girth;
  const footSize = scale * Math.sqrt(build.limbLength);
  const knee =
    pose.knee ??
    solveJoint(
      hip,
      ankle,
      LEG_BONE_LENGTH * build.limbLength * scale,
      bendSign,
    );
  const shinAngleDeg = getAngleDeg(knee, ankle);
  const hem = movePoint(ankle, shinAngleDeg, -2 * scale);
  const footTransform: Transform = {
    at: ankle,
    angleDeg: pose.footAngleDeg ?? shinAngleDeg - 90,
    scale: [-bendSign * footSize, footSize],
  };
  const bootPath = isFrontView ? FRONT_BOOT_PATH : BOOT_PATH;
  const foot = isBarefoot
    ? fillPath(BARE_FOOT_PATH, skin)
    : fillPath(bootPath, 'boot');
  const leg = fillPath(
    getEllipsePath(hip, 10 * width) +
      getTaperPath(hip, 10 * width, knee, 7.2 * width) +
      getEllipsePath(knee, 7.2 * width) +
      getTaperPath(knee, 7.2 * width, hem, 5.2 * footSize),
    trousers,
  );
  return [
    drawOutline(leg),
    applyTransform(footTransform, mergeShapes(foot)),
    leg,
  ];
}

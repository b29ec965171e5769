import {
  applyTransform,
  drawOutline,
  drawSolid,
  fillPath,
  mergeShapes,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  movePoint,
  transformPoint,
  type Point,
  type Transform,
} from '../../../../domain/illustration/geometry';
import { getLinePath } from '../../../../domain/illustration/paths';
import type { Character } from './characters';
import { poseHand } from './hand';
import { drawFrontHead, drawProfileHead, type Expression } from './head';
import {
  drawArm,
  drawLeg,
  LEG_BONE_LENGTH,
  type ArmLayer,
  type ArmPose,
  type LegPose,
} from './limbs';

/**
 * A figure is about 190 units tall at scale 1. Limb targets are in canvas
 * coordinates, and an omitted limb lies along the body. In the front view the
 * near limbs are those on the viewer's left.
 */
export interface Pose {
  character: Character;
  hip: Point;
  scale: number;
  view?: 'side' | 'front';
  headView?: 'side' | 'front';
  /** A side view faces +x unless it is mirrored. */
  isMirrored?: boolean;
  /** The torso's clockwise rotation from upright. */
  angleDeg?: number;
  /** Positive lowers the chin, and negative tilts the head back. */
  nodDeg?: number;
  /** Below 1, foreshortens a torso that leans towards the viewer. */
  torsoLength?: number;
  expression?: Expression;
  nearArm?: ArmPose;
  farArm?: ArmPose;
  nearLeg?: LegPose;
  farLeg?: LegPose;
}

/** The hip is at the origin, and the base of the neck at y = -60. */
const TORSOS = {
  side: {
    top: 'M-6-62C-12-58-14-50-13.5-40C-13-28-11-20-12-6Q0-3 12-6C12-16 12.5-24 14-36C15-47 11-55 5.5-58.5Z',
    pelvis: 'M-11.5-8H11Q12 0 8 6C2 13-13 12-12 0Z',
    shoulderX: 0,
    hipX: 0,
  },
  front: {
    top: 'M-6-61Q0-54 6-61L18.5-57 17-40Q14.5-22 17.5-6Q0-3-17.5-6Q-14.5-22-17-40L-18.5-57Z',
    pelvis: 'M-16-8H16L16.5 2 0 10-16.5 2Z',
    shoulderX: 17,
    hipX: 7.5,
  },
};

const NEAR_SIDE = -1;
const FAR_SIDE = 1;

function getFacingSign(pose: Pose): number {
  return pose.isMirrored ? -1 : 1;
}

export function getTorsoTransform(pose: Pose): Transform {
  const { hip, angleDeg, scale, character, torsoLength = 1 } = pose;
  return {
    at: hip,
    angleDeg,
    scale: [
      getFacingSign(pose) * character.build.girth * scale,
      torsoLength * scale,
    ],
  };
}

/** Converts torso coordinates to canvas coordinates. */
export function getTorsoPoint(pose: Pose, point: Point): Point {
  return transformPoint(getTorsoTransform(pose), point);
}

export function getHeadTransform(pose: Pose): Transform {
  const {
    angleDeg = 0,
    nodDeg = 0,
    torsoLength = 1,
    view,
    headView = view,
  } = pose;
  const size = pose.scale * pose.character.build.head;
  const neckLength = (pose.character.isBaby ? 1 : 6) - 26 * (1 - torsoLength);
  const pivot: Transform = {
    at: movePoint(
      getTorsoPoint(pose, [0, -60]),
      angleDeg - 90,
      neckLength * pose.scale,
    ),
    angleDeg: angleDeg + nodDeg * getFacingSign(pose),
    scale: [getFacingSign(pose) * size, size],
  };
  // The neck arches as the head tilts back, which keeps the skull level with the spine.
  const forwardOffset =
    headView === 'front' ? 0 : 1.5 - Math.min(nodDeg, 0) / 10;
  return { ...pivot, at: transformPoint(pivot, [forwardOffset, -10]) };
}

/** Converts head coordinates to canvas coordinates. */
export function getHeadPoint(pose: Pose, point: Point): Point {
  return transformPoint(getHeadTransform(pose), point);
}

export function drawPosedHead(pose: Pose): Drawing {
  const { character, view, headView = view, expression = 'calm' } = pose;
  const drawHead = headView === 'front' ? drawFrontHead : drawProfileHead;
  return applyTransform(
    getHeadTransform(pose),
    drawHead(character, expression),
  );
}

function drawPosedArm(pose: Pose, side: number, layer: ArmLayer): Drawing {
  const {
    view = 'side',
    angleDeg = 0,
    torsoLength = 1,
    character,
    scale,
  } = pose;
  const shoulderX = side * TORSOS[view].shoulderX;
  const restingArm = poseHand(
    getTorsoPoint(pose, [
      shoulderX * 1.6,
      -50 + 67.5 * character.build.limbLength,
    ]),
    angleDeg + 90,
    'flat',
  );
  return drawArm(
    {
      at: getTorsoPoint(pose, [
        shoulderX,
        -57 + (6.5 * character.build.girth) / torsoLength,
      ]),
      character,
      scale,
      bendSign: view === 'front' ? -side : getFacingSign(pose),
    },
    (side === NEAR_SIDE ? pose.nearArm : pose.farArm) ?? restingArm,
    layer,
  );
}

function drawForegroundArms(pose: Pose): Drawing {
  const nearArm = drawPosedArm(pose, NEAR_SIDE, 'overTorso');
  const isFarArmInFront = pose.farArm?.isInFront;
  if (pose.view === 'front') {
    const farArm = drawPosedArm(pose, FAR_SIDE, 'overTorso');
    return isFarArmInFront ? [nearArm, farArm] : [farArm, nearArm];
  }
  return isFarArmInFront
    ? [drawPosedArm(pose, FAR_SIDE, 'forearm'), nearArm]
    : nearArm;
}

function drawPosedLeg(pose: Pose, side: number): Drawing {
  const { view = 'side', character, scale } = pose;
  const hipX = side * TORSOS[view].hipX;
  const ankle = getTorsoPoint(pose, [
    view === 'front' ? hipX * 1.3 : side * 1.5 - 4,
    2 * LEG_BONE_LENGTH * character.build.limbLength,
  ]);
  return drawLeg(
    {
      at: getTorsoPoint(pose, [hipX, 0]),
      character,
      scale,
      bendSign: view === 'front' ? -side : -getFacingSign(pose),
    },
    (side === NEAR_SIDE ? pose.nearLeg : pose.farLeg) ?? { ankle },
    view === 'front',
  );
}

/** `heldContent` is painted over the body and under the arms that are in front. */
export function drawFigure(pose: Pose, ...heldContent: Drawing[]): Drawing {
  const { character, scale, view = 'side', headView = view } = pose;
  const torsoTransform = getTorsoTransform(pose);
  const pelvis = fillPath(
    TORSOS[view].pelvis,
    character.isBaby ? character.top : character.trousers,
  );
  const neck = strokePath(
    getLinePath(
      getTorsoPoint(pose, [0, -56]),
      getHeadPoint(pose, [headView === 'front' ? 0 : -1.5, 6]),
    ),
    character.skin,
    10.5 * scale * character.build.girth,
  );
  return [
    drawPosedArm(pose, FAR_SIDE, 'underTorso'),
    view === 'front' ? drawPosedArm(pose, NEAR_SIDE, 'underTorso') : [],
    applyTransform(torsoTransform, drawOutline(pelvis)),
    drawPosedLeg(pose, FAR_SIDE),
    drawPosedLeg(pose, NEAR_SIDE),
    mergeShapes(neck),
    applyTransform(
      torsoTransform,
      pelvis,
      drawSolid(TORSOS[view].top, character.top),
    ),
    character.top === character.skin ? neck : [],
    drawPosedHead(pose),
    heldContent,
    drawForegroundArms(pose),
  ];
}

import {
  drawRod,
  drawSolid,
  fillPath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import { getBoxPath } from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawCaption,
  drawLabel,
  drawLeftLabel,
} from '../parts/annotations';
import { CASUALTY, RESCUER } from '../parts/characters';
import { drawFigure, drawPosedHead, type Pose } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { drawWater } from '../parts/scenery';

// Seen from above. The rescuer kneels at the bottom edge of the canvas.

const SURFACE = fillPath(getBoxPath([180, 120], 400, 280), 'backdrop');

const ARM_OUT: Pose = {
  character: CASUALTY,
  view: 'front',
  expression: 'unconscious',
  scale: 1.5,
  angleDeg: -90,
  hip: [186, 106],
  nearArm: { ...poseHand([56, 178], 180), elbow: [110, 178] },
};

const HAND_ON_CHEEK: Pose = {
  ...ARM_OUT,
  farArm: { ...poseHand([82, 132], 180), elbow: [134, 118], isInFront: true },
};

export function drawRecoveryArm(): Drawing {
  return [
    SURFACE,
    drawFigure(ARM_OUT),
    drawReachingHand(poseHand([92, 190], -110), 1.8),
    drawArrow([196, 156], [132, 186], 18),
    drawLeftLabel('Right angle, palm up'),
    drawCaption([250, 226], 'you kneel on this side'),
  ];
}

export function drawRecoveryHand(): Drawing {
  return [
    SURFACE,
    drawFigure(HAND_ON_CHEEK),
    drawReachingHand(poseHand([78, 156], -115), 1.8),
    drawArrow([180, 62], [104, 74], -16),
    drawLeftLabel('Back of the hand on the cheek'),
  ];
}

export function drawRecoveryRoll(): Drawing {
  return [
    SURFACE,
    drawFigure({
      ...HAND_ON_CHEEK,
      farLeg: { knee: [232, 54], ankle: [274, 94], footAngleDeg: -40 },
    }),
    drawReachingHand(poseHand([78, 156], -115), 1.8),
    drawReachingHand(poseHand([231, 66], -85), 1.8),
    drawArrow([266, 48], [272, 186], 44),
    drawLeftLabel('Pull the far knee', 'towards you'),
  ];
}

export function drawRecoveryPosition(): Drawing {
  const casualty: Pose = {
    character: CASUALTY,
    expression: 'unconscious',
    scale: 1.55,
    isMirrored: true,
    angleDeg: -92,
    nodDeg: -28,
    hip: [190, 98],
    nearArm: { ...poseHand([80, 114], -150), elbow: [124, 144] },
    farArm: { ...poseHand([50, 160], 175), elbow: [102, 150] },
    nearLeg: { knee: [196, 161], ankle: [265, 166] },
  };
  return [
    SURFACE,
    drawSolid(getBoxPath([184, 132], 336, 140, 14), 'ground'),
    drawFigure(casualty),
    drawPosedHead(casualty),
    drawLeftLabel('Head tilted back', 'hand under the cheek'),
    drawCaption([344, 32], 'seen from above', 'end'),
    drawLabel([230, 226], 'Knee stops them rolling', '', 'middle'),
  ];
}

export function drawReachFromBank(): Drawing {
  return [
    drawFigure(
      {
        character: CASUALTY,
        scale: 1.2,
        hip: [326, 232],
        isMirrored: true,
        angleDeg: -12,
        nodDeg: -20,
        expression: 'shouting',
        nearArm: poseHand([262, 158], 200, 'fist'),
      },
      drawRod('M140 140 276 160M232 153l14-12', 'wood', 5),
    ),
    drawWater(176),
    drawSolid('M-5 164H136Q164 166 172 245H-5Z', 'ground'),
    drawFigure({
      character: RESCUER,
      scale: 1.2,
      hip: [44, 150],
      angleDeg: 76,
      nodDeg: -50,
      nearArm: poseHand([170, 144], 0, 'fist'),
      farArm: poseHand([152, 142], -10, 'fist'),
      nearLeg: { ankle: [-66, 156] },
      farLeg: { ankle: [-66, 154] },
    }),
    drawArrow([250, 122], [190, 114]),
    drawLeftLabel('Stay on land', 'lie down so you are not pulled in'),
  ];
}

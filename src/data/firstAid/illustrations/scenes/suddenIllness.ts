import {
  applyTransform,
  drawHairline,
  drawSolid,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  getBoxPath,
  getEllipsePath,
} from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawLabel,
  drawLeftLabel,
  drawRightLabel,
  drawSpeech,
  drawTimer,
} from '../parts/annotations';
import { RESCUER } from '../parts/characters';
import { drawDetailedEye, drawFaceCloseUp } from '../parts/closeUps';
import { drawFigure } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import {
  poseKneeling,
  poseLying,
  posePortrait,
  poseSitting,
} from '../parts/poses';
import { BACKPACK, GROUND, MAT, ROCK } from '../parts/scenery';

const FOLDED_JACKET = [
  drawSolid(getBoxPath([0, 0], 62, 16, 8), 'blueTop'),
  drawHairline('M-31 0H16'),
];

const CONVULSING_CASUALTY = poseLying({
  nodDeg: -10,
  nearArm: poseHand([170, 160], -50, 'fist'),
  farArm: poseHand([142, 152], -80, 'fist'),
  nearLeg: { ankle: [304, 208] },
  farLeg: { ankle: [294, 204] },
});

const TREMOR_LINES = strokePath(
  'M182 148l5 5-2 6 5 5M190 142l5 5-2 6 5 5M230 152l6-4 6 3 6-4M322 176l5 5-2 6 5 5',
  'arrow',
  2.2,
);

export function drawSitSupported(): Drawing {
  return [
    GROUND,
    applyTransform({ at: [86, 218], scale: [2.2, 3.4] }, ROCK),
    drawFigure(
      poseSitting(160, {
        angleDeg: -20,
        nodDeg: 14,
        expression: 'pained',
        nearArm: { ...poseHand([160, 146], -105), elbow: [160, 180] },
      }),
    ),
    drawRightLabel('Back supported', 'knees bent'),
  ];
}

export function drawGiveAspirin(): Drawing {
  return [
    drawFigure(
      posePortrait(96, {
        expression: 'shouting',
      }),
    ),
    drawReachingHand(poseHand([194, 104], 200, 'pinch'), 3.2, 215),
    drawSolid(getEllipsePath([186, 101], 9), 'dressing'),
    drawHairline('M181 106l10-10'),
    drawArrow([170, 95], [142, 86]),
    drawRightLabel('Chew one aspirin', '300 or 325 mg'),
  ];
}

export function drawFaceDroop(): Drawing {
  return [
    drawFaceCloseUp(
      124,
      drawDetailedEye([-4.2, 0]),
      drawDetailedEye([4.2, 0.8], 0.55, 14),
      drawSolid('M-4.6 7Q0 8 4.4 10.4Q-2.5 11-4.6 7Z', 'dressing'),
      drawHairline('M-3.6 4.4q-2 1-2.4 3'),
    ),
    drawArrow([202, 122], [202, 170]),
    drawLabel([222, 142], 'Face', 'one side droops'),
  ];
}

export function drawArmDrift(): Drawing {
  return [
    drawFigure(
      posePortrait(80, {
        scale: 2.3,
        expression: 'pained',
        farArm: poseHand([236, 122], 0, 'flat'),
        nearArm: poseHand([214, 200], 40, 'flat'),
      }),
    ),
    drawArrow([280, 140], [262, 204], 14),
    drawRightLabel('Arms', 'one drifts down'),
  ];
}

export function drawCheckSpeech(): Drawing {
  return [
    drawFigure(
      posePortrait(44, {
        character: RESCUER,
        hip: [44, 310],
        expression: 'shouting',
      }),
    ),
    drawFigure(
      posePortrait(316, {
        hip: [316, 310],
        isMirrored: true,
        expression: 'pained',
      }),
    ),
    drawSpeech([150, 40], [88, 118], 'The sky is blue'),
    drawSpeech([190, 180], [280, 144], 'Th… sy… boo'),
  ];
}

export function drawRaiseShoulders(): Drawing {
  return [
    GROUND,
    MAT,
    applyTransform(
      { at: [136, 204], angleDeg: -80, scale: [0.9, 1.5] },
      BACKPACK,
    ),
    applyTransform({ at: [86, 180], angleDeg: 18 }, FOLDED_JACKET),
    drawFigure(
      poseLying({
        angleDeg: -66,
        expression: 'calm',
        nearLeg: { ankle: [310, 208] },
        farLeg: { ankle: [310, 205] },
        nearArm: poseHand([200, 194], 0, 'flat'),
        farArm: poseHand([200, 194], 0, 'flat'),
      }),
    ),
    drawArrow([34, 196], [34, 146]),
    drawLeftLabel('Head and shoulders', 'slightly raised'),
  ];
}

export function drawClearHazards(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        214,
        {
          scale: 1.3,
          angleDeg: 18,
          nearArm: poseHand([268, 128], -10),
          farArm: poseHand([276, 120], -10),
        },
        204,
      ),
      applyTransform({ at: [284, 126], scale: 1.1 }, ROCK),
    ),
    drawFigure(CONVULSING_CASUALTY),
    drawArrow([290, 78], [342, 78]),
    drawTimer([76, 44], 'Time it', 'move hard things'),
  ];
}

export function drawCushionHead(): Drawing {
  return [
    GROUND,
    applyTransform({ at: [72, 222] }, FOLDED_JACKET),
    drawFigure(CONVULSING_CASUALTY),
    TREMOR_LINES,
    drawReachingHand(poseHand([40, 212], 50), 1.7, 68),
    drawLabel([70, 100], 'Something soft', 'under the head'),
  ];
}

import {
  applyTransform,
  drawSolid,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import { getBoxPath } from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawHighlight,
  drawLabel,
  drawLeader,
  drawTimer,
} from '../parts/annotations';
import { CASUALTY } from '../parts/characters';
import { INJECTOR } from '../parts/equipment';
import { drawFigure, type Pose } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseKneeling, poseLying, poseSitting } from '../parts/poses';
import { BACKPACK, GROUND } from '../parts/scenery';

export function drawAllergyPositions(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseLying({ scale: 0.95, hip: [96, 206], expression: 'pained' }),
    ),
    applyTransform({ at: [211, 216], scale: 1 }, BACKPACK),
    drawFigure(
      poseSitting(244, {
        scale: 1.05,
        angleDeg: -8,
        expression: 'shouting',
        nearLeg: { ankle: [339, 210] },
        farLeg: { ankle: [339, 207] },
        nearArm: poseHand([272, 196], 10, 'flat'),
        farArm: poseHand([276, 196], 10, 'flat'),
      }),
    ),
    drawLabel([96, 160], 'Lie flat', '', 'middle'),
    drawLabel([268, 68], 'Or sit, legs out', 'if breathing is hard', 'middle'),
  ];
}

export function drawReadyInjector(): Drawing {
  return [
    applyTransform({ at: [170, 226], scale: 1.6 }, INJECTOR),
    drawSolid(
      getBoxPath([170, 44], 28, 20, 5) + getBoxPath([170, 58], 6, 14, 2),
      'blueTop',
    ),
    drawReachingHand(poseHand([172, 136], 0, 'fist'), 5, -15),
    drawReachingHand(poseHand([178, 44], 185, 'pinch'), 4),
    drawArrow([136, 72], [136, 28]),
    drawLabel([122, 46], 'Cap off', 'pull straight up', 'end'),
    drawLabel([232, 206], 'Needle end', 'keep fingers off'),
    drawLeader([226, 206], [182, 214]),
  ];
}

export function drawInjectThigh(): Drawing {
  const casualty: Pose = {
    character: CASUALTY,
    view: 'front',
    expression: 'pained',
    scale: 1.8,
    angleDeg: -90,
    hip: [176, 70],
    nearArm: { ...poseHand([126, 66], -105), elbow: [136, 118] },
  };
  return [
    drawFigure(casualty),
    drawHighlight([218, 98], 15),
    applyTransform({ at: [218, 100], angleDeg: 180, scale: 0.9 }, INJECTOR),
    drawReachingHand(
      { ...poseHand([217, 152], 180, 'fist'), isFlipped: true },
      3,
      205,
    ),
    drawArrow([186, 180], [186, 124]),
    drawLabel(
      [16, 208],
      'Middle of outer thigh',
      'push until it clicks, then hold',
    ),
  ];
}

export function drawSecondDose(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        236,
        {
          isMirrored: true,
          angleDeg: -20,
          nearArm: poseHand([196, 132], 180, 'fist'),
          farArm: poseHand([220, 180], 150, 'flat'),
        },
        208,
      ),
      drawFigure(poseLying({ expression: 'pained' })),
      applyTransform({ at: [196, 160], scale: 0.55 }, INJECTOR),
    ),
    drawTimer([84, 44], 'After 5 min', 'use a new injector'),
  ];
}

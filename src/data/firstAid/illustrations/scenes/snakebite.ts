import {
  applyTransform,
  drawRod,
  drawSolid,
  fillPath,
  mergeShapes,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import type { Point } from '../../../../domain/illustration/geometry';
import {
  getBoxPath,
  getEllipsePath,
} from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawCaption,
  drawHighlight,
  drawLabel,
  drawLeader,
  drawLeftLabel,
  drawRightLabel,
  drawWaves,
} from '../parts/annotations';
import { CASUALTY } from '../parts/characters';
import { drawLegCloseUp, FOREARM, RUNOFF } from '../parts/closeUps';
import {
  drawBandage,
  drawBandageEnd,
  drawPouring,
  GAUZE_PAD,
  PEN,
  PHONE,
} from '../parts/equipment';
import { drawFigure } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseKneeling, poseLying, poseWalking } from '../parts/poses';
import { GROUND } from '../parts/scenery';

const SNAKE_BODY_PATH =
  'M346 214Q326 226 296 220T286 202Q330 204 322 190T282 186 272 160';

const SNAKE = [
  strokePath('M256 156h-9l-4-3m4 3-4 3', 'blood', 1.5),
  mergeShapes(
    strokePath(SNAKE_BODY_PATH, 'wood', 10),
    fillPath(getEllipsePath([268, 156], 13, 8), 'wood'),
  ),
  strokePath(
    'M264 153h.1M272 176h.1M290 187h.1M310 184h.1M316 200h.1M294 202h.1M284 216h.1M306 221h.1M328 220h.1',
    'outline',
    3.5,
  ),
];

const BITTEN_LEG = drawLegCloseUp({ ...CASUALTY, isBarefoot: true });

const LOWER_LEG_BANDAGE = [
  drawBandage([170, 165], 24, [320, 165], 17),
  drawBandage([319, 184], 13, [320, 134], 12),
];

function drawFangMarks([x, y]: Point): Drawing {
  return [
    fillPath(getEllipsePath([x, y], 28, 15), 'inflammation', 0.7),
    strokePath(`M${x - 6} ${y}h.1m12 0h.1`, 'blood', 5),
  ];
}

export function drawBackAway(): Drawing {
  return [
    GROUND,
    SNAKE,
    applyTransform(
      { at: [170, 0], scale: [-1, 1] },
      drawFigure(
        poseWalking([80, 220], { character: CASUALTY, expression: 'pained' }),
      ),
    ),
    drawArrow([216, 170], [146, 170]),
    drawRightLabel('Out of its reach', 'do not try to catch it'),
  ];
}

export function drawKeepStill(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        216,
        {
          angleDeg: 26,
          nodDeg: -8,
          expression: 'shouting',
          nearArm: poseHand([240, 190], 30),
          farArm: poseHand([264, 112], -60, 'fist'),
        },
        208,
      ),
      drawFigure(poseLying({ expression: 'calm' })),
      applyTransform({ at: [268, 96], angleDeg: 12 }, PHONE),
    ),
    drawWaves([278, 82], -40),
    strokePath('M280 204h.1m7 0h.1', 'blood', 4),
    drawHighlight([284, 204], 14),
    drawLeftLabel('Lie still', 'no walking'),
    drawRightLabel('Call now'),
  ];
}

export function drawWashBite(): Drawing {
  return [
    FOREARM,
    drawFangMarks([150, 152]),
    drawPouring([170, 84], 138),
    RUNOFF,
    applyTransform({ at: [280, 210], angleDeg: -6 }, GAUZE_PAD),
    drawLeftLabel('Wash gently', 'cover it loosely'),
  ];
}

export function drawMarkSwelling(): Drawing {
  const handwrittenTime =
    'M48 143v14M59 143l-6 10h9m-3-10v14M67 147h.1M67 154h.1M72 146q4-6 7 0 0 4-7 11h8M89 143c-6 0-6 14 0 14s6-14 0-14';
  return [
    FOREARM,
    drawFangMarks([140, 150]),
    strokePath(
      `M168 140C150 126 108 130 108 150S172 174 172 150${handwrittenTime}`,
      'outline',
      2,
    ),
    applyTransform({ at: [172, 149], angleDeg: 30 }, PEN),
    drawReachingHand(poseHand([186, 122], 160, 'pinch'), 4),
    drawLeftLabel('Draw round the edge', 'and write the time'),
  ];
}

export function drawBandageBite(): Drawing {
  return [
    BITTEN_LEG,
    drawBandage([208, 165], 23, [264, 165], 20),
    drawBandageEnd([228, 142]),
    drawLeftLabel('Firmly over the bite', '10–15 cm (4–6 in) wide'),
  ];
}

export function drawBandageLimb(): Drawing {
  return [
    BITTEN_LEG,
    LOWER_LEG_BANDAGE,
    drawBandage([104, 165], 29, [170, 165], 24),
    drawBandageEnd([118, 136]),
    drawArrow([310, 212], [60, 212]),
    drawCaption([186, 232], 'from the toes to the top of the leg'),
  ];
}

export function drawSplintBite(): Drawing {
  return [
    BITTEN_LEG,
    LOWER_LEG_BANDAGE,
    drawBandage([36, 165], 32, [170, 165], 24),
    drawRod('M44 184 338 178', 'wood', 10),
    [70, 136, 196, 284].map((x) =>
      drawSolid(getBoxPath([x, 166], 12, 72 - x / 10), 'blueTop'),
    ),
    strokePath('M230 152l14 14m0-14-14 14', 'outline', 3),
    drawLeftLabel('Splint the whole limb'),
    drawLabel([236, 92], 'Mark the bite', '', 'middle'),
    drawLeader([237, 100], [237, 144]),
  ];
}

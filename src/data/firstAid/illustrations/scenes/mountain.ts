import {
  applyTransform,
  drawSolid,
  fillPath,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  getBoxPath,
  getEllipsePath,
} from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawDashedLine,
  drawDimension,
  drawHighlight,
  drawImpact,
  drawLabel,
  drawLeader,
  drawProhibition,
  drawRightLabel,
  drawWaves,
} from '../parts/annotations';
import { CASUALTY, HELPER, RESCUER } from '../parts/characters';
import { drawFigure, getTorsoTransform } from '../parts/figure';
import { poseHand } from '../parts/hand';
import {
  posePortrait,
  poseSitting,
  poseStanding,
  poseWalking,
} from '../parts/poses';
import { BACKPACK, GROUND, PINE, THUNDERCLOUD } from '../parts/scenery';

const PEAKS = [
  drawSolid('M170 204 262 66 296 116 314 96 380 204Z', 'metal'),
  drawSolid('M262 66 284 98 270 94 260 106 252 94 240 99Z', 'dressing'),
];

const SLOPE_GRADIENT = 0.25;
const SLOPE = drawSolid('M-8 148 380 245H-8Z', 'ground');

export function drawStopAscent(): Drawing {
  return [
    PEAKS,
    GROUND,
    applyTransform({ at: [32, 218], scale: 1.2 }, BACKPACK),
    drawFigure(
      poseSitting(74, {
        angleDeg: 10,
        nodDeg: 14,
        expression: 'pained',
        nearArm: poseHand([118, 92], -100),
      }),
    ),
    drawImpact([104, 68], -60),
    drawArrow([250, 178], [276, 138]),
    drawProhibition([263, 158], 32),
    drawRightLabel('Go no higher'),
  ];
}

export function drawHeelToToe(): Drawing {
  return [
    GROUND,
    drawDashedLine([30, 222], [330, 222]),
    drawFigure(
      poseStanding(130, {
        character: CASUALTY,
        angleDeg: 6,
        nodDeg: 16,
        nearLeg: { ankle: [141, 210], footAngleDeg: 0 },
        farLeg: { ankle: [114, 210], footAngleDeg: 0 },
        nearArm: poseHand([90, 122], 125, 'flat'),
        farArm: poseHand([190, 108], 25, 'flat'),
      }),
    ),
    drawHighlight([134, 214], 14),
    drawLabel([344, 150], 'Heel to toe', 'do they stagger?', 'end'),
    drawLeader([236, 168], [148, 208]),
  ];
}

export function drawCheckBreathlessness(): Drawing {
  const lung = [
    drawSolid('M2.5-50Q12-54 13.5-30Q8-27 2.5-32Z', 'inflammation'),
    fillPath('M2.5-37H12.8L13.5-30Q8-27 2.5-32Z', 'water'),
    strokePath('M0-56v9l6 4', 'dressing', 1.5),
  ];
  const casualty = posePortrait(110, { view: 'front', expression: 'shouting' });
  return [
    drawFigure(casualty),
    applyTransform(
      getTorsoTransform(casualty),
      lung,
      applyTransform({ at: [0, 0], scale: [-1, 1] }, lung),
    ),
    drawWaves([142, 88], 0),
    drawLabel([344, 134], 'Breathless at rest', 'fluid in the lungs', 'end'),
    drawLeader([232, 150], [138, 172]),
  ];
}

export function drawDescend(): Drawing {
  return [
    SLOPE,
    applyTransform({ at: [82, 106], angleDeg: 6, scale: 0.95 }, BACKPACK),
    drawFigure(
      poseWalking(
        [102, 180],
        { scale: 0.85, farArm: poseHand([158, 90], -10) },
        SLOPE_GRADIENT,
      ),
    ),
    drawFigure(
      poseWalking(
        [168, 197],
        { character: CASUALTY, scale: 0.85, nodDeg: 16, expression: 'pained' },
        SLOPE_GRADIENT,
      ),
    ),
    drawArrow([240, 164], [332, 200]),
    drawRightLabel('Down 1,000 m', 'never alone'),
  ];
}

export function drawLightningShelter(): Drawing {
  return [
    GROUND,
    applyTransform({ at: [58, 40] }, THUNDERCLOUD),
    drawSolid('M244 124H346V204H244Z', 'wood'),
    drawSolid('M234 126 295 80 356 126Z', 'gear'),
    drawSolid(getBoxPath([318, 150], 26, 24), 'light'),
    drawSolid(
      'M150 212V190Q152 182 178 180L196 156H262L280 180Q296 182 296 192V212Z',
      'blueTop',
    ),
    drawSolid('M188 180 201 162H226V180ZM232 162H258L271 180H232Z', 'ice'),
    [182, 266].map((x) => [
      drawSolid(getEllipsePath([x, 212], 14), 'gear'),
      fillPath(getEllipsePath([x, 212], 6), 'metal'),
    ]),
    drawFigure(poseWalking([100, 224], { scale: 0.55, angleDeg: 14 })),
    drawArrow([130, 142], [178, 146], 10),
    drawRightLabel('A building or a car', 'not a tent'),
  ];
}

export function drawLeaveRidge(): Drawing {
  return [
    SLOPE,
    applyTransform({ at: [56, 166], scale: 0.75 }, PINE),
    applyTransform({ at: [66, 32] }, THUNDERCLOUD),
    drawFigure(
      poseWalking([216, 208], { scale: 0.7, angleDeg: 10 }, SLOPE_GRADIENT),
    ),
    drawArrow([272, 180], [338, 204]),
    drawRightLabel('Off high ground', 'away from lone trees'),
  ];
}

export function drawSpreadOut(): Drawing {
  return [
    GROUND,
    applyTransform({ at: [58, 32], scale: 0.85 }, THUNDERCLOUD),
    [HELPER, CASUALTY, RESCUER].map((character, index) =>
      drawFigure(
        poseWalking([44 + 134 * index, 220], { character, scale: 0.58 }),
      ),
    ),
    drawDimension([82, 186], [148, 186]),
    drawDimension([216, 186], [282, 186]),
    drawRightLabel('Keep well apart', 'and keep moving'),
  ];
}

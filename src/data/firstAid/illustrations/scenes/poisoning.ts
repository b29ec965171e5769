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
  drawLabel,
  drawLeftLabel,
  drawRightLabel,
  drawTimer,
} from '../parts/annotations';
import { FOREARM } from '../parts/closeUps';
import { drawPouring, DROP, MUG } from '../parts/equipment';
import { drawFigure, getHeadPoint } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseLying, posePortrait } from '../parts/poses';
import { GROUND, SUN } from '../parts/scenery';

const MUSHROOM = [
  drawSolid('M-6-8H6L8 30Q16 42 0 42T-8 30Z', 'dressing'),
  drawSolid('M-8 4H8L11 12H-11Z', 'dressing'),
  drawSolid('M-32-6C-28-36 28-36 32-6Q0 0-32-6Z', 'foliage'),
];

export function drawRinseMouth(): Drawing {
  const casualty = posePortrait(70, {
    angleDeg: 28,
    nodDeg: 14,
    expression: 'shouting',
    nearArm: poseHand([130, 290], 90),
    farArm: poseHand([262, 190], -10, 'fist'),
  });
  const [x, y] = getHeadPoint(casualty, [11, 8]);
  return [
    applyTransform({ at: [274, 182], scale: 1.8 }, MUG),
    drawFigure(casualty),
    [1, 2, 3].map((index) =>
      applyTransform(
        { at: [x + 7 * index, y + 17 * index], angleDeg: -20 },
        DROP,
      ),
    ),
    drawRightLabel('Rinse and spit', 'do not swallow'),
  ];
}

export function drawKeepSample(): Drawing {
  return [
    drawSolid(getBoxPath([130, 142], 116, 140, 8), 'ice'),
    strokePath('M74 88H186', 'blueTop', 4),
    applyTransform({ at: [130, 144], scale: 1.3 }, MUSHROOM),
    drawReachingHand(poseHand([176, 80], 165, 'pinch'), 4),
    drawLabel([206, 156], 'Bag a piece', 'note the time eaten'),
  ];
}

export function drawCoverFromSun(): Drawing {
  return [
    applyTransform({ at: [312, 44] }, SUN),
    FOREARM,
    fillPath(getEllipsePath([180, 150], 26, 14), 'inflammation', 0.8),
    drawSolid(
      'M-5 112Q90 110 176 126Q184 150 176 174Q90 190-5 189Z',
      'blueTop',
    ),
    drawReachingHand(poseHand([170, 170], -110, 'pinch'), 3.6),
    drawArrow([150, 100], [226, 108]),
    drawLeftLabel('Cover the skin', 'for 48 hours'),
  ];
}

export function drawFlushEye(): Drawing {
  const casualty = poseLying({
    scale: 3.6,
    hip: [424, 178],
    expression: 'calm',
  });
  const [x, y] = getHeadPoint(casualty, [9, -1]);
  return [
    GROUND,
    drawFigure(casualty),
    drawPouring([x + 20, 80], y),
    strokePath(`M${x - 4} ${y + 14}q-8 20-6 44`, 'water', 4),
    drawTimer([56, 40], '15 min', 'eye open'),
  ];
}

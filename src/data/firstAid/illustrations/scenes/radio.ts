import {
  applyTransform,
  drawRod,
  drawSolid,
  fillPath,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import { getBoxPath } from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawLabel,
  drawLeftLabel,
  drawRightLabel,
  drawSpeech,
  drawWaves,
} from '../parts/annotations';
import { HELPER, RESCUER } from '../parts/characters';
import { drawFigure } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import type { Expression } from '../parts/head';
import { poseKneeling, poseLying, posePortrait } from '../parts/poses';
import { GROUND } from '../parts/scenery';

/** Centred, with the talk button on its left. */
const RADIO = [
  drawRod('M16-48V-92', 'gear', 7),
  drawSolid(getBoxPath([-14, -52], 13, 14), 'metal'),
  drawSolid(getBoxPath([-30, -14], 10, 28), 'blanket'),
  drawSolid(getBoxPath([0, 0], 58, 98, 10), 'gear'),
  drawSolid(getBoxPath([0, -24], 42, 28), 'surface'),
  strokePath('M-16 4H16M-16 13H16M-16 22H16', 'metal', 2.5),
];

function drawRadioOperator(expression: Expression): Drawing {
  return drawFigure(
    posePortrait(52, {
      character: RESCUER,
      hip: [52, 290],
      expression,
      nearArm: poseHand([116, 146], -60, 'fist'),
    }),
    applyTransform({ at: [116, 128], scale: 0.55 }, RADIO),
  );
}

function drawTransmission(centreY: number, ...lines: string[]): Drawing {
  return [
    drawRadioOperator('shouting'),
    drawSpeech([252, centreY], [140, 116], ...lines),
  ];
}

export function drawPickChannel(): Drawing {
  return [
    applyTransform({ at: [190, 156], scale: 1.5 }, RADIO),
    drawLabel([190, 127], 'CH 16', '', 'middle'),
    drawReachingHand(poseHand([166, 74], 25, 'pinch'), 4),
    drawReachingHand(poseHand([218, 198], 185, 'fist'), 5, 200),
    drawRightLabel('Channel 16', 'on marine VHF'),
  ];
}

export function drawCallMayday(): Drawing {
  return [
    drawTransmission(
      92,
      'Mayday, Mayday,',
      'Mayday. This is',
      '(name, 3 times)',
    ),
    drawWaves([125, 72], -90),
    drawLabel([170, 196], 'Hold the button', 'while you speak'),
  ];
}

export function drawGivePosition(): Drawing {
  return [
    drawTransmission(
      56,
      'Mayday, (name).',
      'My position is',
      '(digit by digit)',
    ),
    drawSolid(getBoxPath([250, 176], 64, 112, 10), 'gear'),
    fillPath(getBoxPath([250, 176], 54, 98, 5), 'ice'),
    drawSolid('M250 168C228 142 238 134 250 134S272 142 250 168Z', 'blood'),
    strokePath('M230 180h10m6 0h24M230 191h17m6 0h17', 'outline', 4),
    drawReachingHand(poseHand([236, 220], -20, 'fist'), 3.6),
  ];
}

export function drawDescribeEmergency(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(250, {
        character: HELPER,
        scale: 0.8,
        isMirrored: true,
        nearArm: poseHand([230, 206], 140),
        farArm: poseHand([226, 204], 140),
      }),
      drawFigure(
        poseLying({ scale: 0.9, hip: [256, 216], expression: 'pained' }),
      ),
    ),
    drawTransmission(
      64,
      '(What happened.)',
      'We need (help).',
      'We are (number).',
      'Over.',
    ),
  ];
}

export function drawListenForReply(): Drawing {
  return [
    applyTransform({ at: [190, 156], scale: 1.5 }, RADIO),
    drawReachingHand(poseHand([104, 136], -10, 'pointing'), 4),
    drawArrow([134, 100], [92, 100]),
    applyTransform({ at: [240, 164], scale: 2 }, drawWaves([0, 0], 0)),
    drawLeftLabel('Let go to listen'),
  ];
}

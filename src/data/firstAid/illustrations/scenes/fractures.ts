import {
  applyTransform,
  drawHairline,
  drawRod,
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
  drawCaption,
  drawLabel,
  drawLeader,
  drawLeftLabel,
  drawRightLabel,
} from '../parts/annotations';
import { CASUALTY } from '../parts/characters';
import { FOOT } from '../parts/closeUps';
import { drawFigure } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { drawLeg } from '../parts/limbs';
import { posePortrait } from '../parts/poses';

/** Lies along y = 140. The break is in the shin, at x = 226. */
const BROKEN_LEG = [
  drawLeg(
    { at: [20, 140], character: CASUALTY, scale: 3, bendSign: -1 },
    { knee: [160, 140], ankle: [292, 140] },
  ),
  drawSolid('M-5 102H18Q26 140 18 178H-5Z', 'yellowTop'),
  drawHairline('M164 128q8 12 0 24'),
  strokePath('M228 126l-6 9 9 7-7 12', 'blood', 3.5),
];

const PADDING = drawRod(
  'M76 105 160 111 296 114M76 175 160 169 296 166',
  'blueTop',
  13,
);

function drawTie(x: number): Drawing {
  const halfHeight = 52 - x / 26;
  return applyTransform(
    { at: [x, 140] },
    drawSolid(getBoxPath([0, 0], 13, 2 * halfHeight), 'dressing'),
    applyTransform(
      { at: [0, -halfHeight] },
      drawSolid('M0 0-14-10-6-16ZM0 0 6-16 14-10Z', 'dressing'),
      drawSolid(getEllipsePath([0, 0], 6), 'dressing'),
    ),
  );
}

export function drawCheckCirculation(): Drawing {
  return [
    applyTransform({ at: [-70, 0] }, FOOT),
    drawReachingHand(poseHand([234, 190], 150, 'pinch'), 5),
    drawRightLabel('Warm? Normal colour?', 'can they feel and move it?'),
  ];
}

export function drawPadSplint(): Drawing {
  return [
    BROKEN_LEG,
    PADDING,
    drawRod('M62 64 336 72M62 216 336 208', 'wood', 8),
    drawArrow([226, 80], [226, 101]),
    drawArrow([226, 200], [226, 179]),
    drawLeftLabel('Padding, then poles', 'past the knee and the ankle'),
  ];
}

export function drawTieSplint(): Drawing {
  return [
    BROKEN_LEG,
    PADDING,
    drawRod('M62 95 336 105M62 185 336 175', 'wood', 8),
    [90, 134, 188, 268].map(drawTie),
    drawLeftLabel('Tie above and below'),
    drawLeader([226, 208], [226, 158]),
    drawCaption([226, 224], 'nothing over the break'),
  ];
}

export function drawArmSling(): Drawing {
  return [
    drawFigure(
      posePortrait(130, {
        view: 'front',
        scale: 2.3,
        nearArm: { ...poseHand([166, 176], -10), elbow: [86, 188] },
      }),
      drawSolid('M112 96 120 100 152 170 136 176Z', 'dressing'),
    ),
    drawSolid(
      'M140 98 149 96 152 194Q110 208 76 202Q68 190 76 176Q120 150 140 98Z',
      'dressing',
    ),
    drawHairline('M84 190Q122 170 140 128'),
    drawSolid(getEllipsePath([146, 98], 6), 'dressing'),
    drawLabel([344, 100], 'Elbow supported', 'fingers showing', 'end'),
    drawLeader([280, 126], [196, 170]),
  ];
}

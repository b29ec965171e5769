import {
  applyTransform,
  drawRod,
  drawSolid,
  fillPath,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import type { Point } from '../../../../domain/illustration/geometry';
import { getEllipsePath } from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawDashedLine,
  drawHighlight,
  drawLabel,
  drawLeader,
  drawLeftLabel,
  drawRightLabel,
  drawTimer,
} from '../parts/annotations';
import { CASUALTY } from '../parts/characters';
import { BARE_FOOT, FOOT, FOOT_TRANSFORM } from '../parts/closeUps';
import { BANDAGE_ROLL, COLD_PACK, drawBandage, DROP } from '../parts/equipment';
import { drawFigure } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseLying } from '../parts/poses';
import { BACKPACK, GROUND, MAT } from '../parts/scenery';

// Overlays are in the coordinates of `BARE_FOOT_PATH`.

const SWELLING = fillPath(
  getEllipsePath([0, 0.8], 4, 3.6),
  'inflammation',
  0.6,
);

const BLISTER_CENTRE: Point = [-3, 4.4];

const HOT_SPOT = fillPath(
  getEllipsePath(BLISTER_CENTRE, 2.1),
  'inflammation',
  0.8,
);

const BLISTER = [
  HOT_SPOT,
  drawSolid(getEllipsePath(BLISTER_CENTRE, 1.3), 'bandage'),
];

/** Puts `BLISTER_CENTRE` at [104, 163]. */
function drawHeel(...overlays: Drawing[]): Drawing {
  return applyTransform({ at: [135.5, 117], scale: 10.5 }, BARE_FOOT, overlays);
}

export function drawCheckAnkle(): Drawing {
  return [
    applyTransform(FOOT_TRANSFORM, BARE_FOOT, SWELLING),
    strokePath('M134 100V134Q136 150 150 151', 'arrow', 5),
    drawHighlight([200, 188], 10),
    drawReachingHand(poseHand([130, 132], 5, 'pointing'), 4.4),
    drawLabel([344, 76], 'Is bone tender?', 'press here, both sides', 'end'),
    drawLeader([250, 102], [156, 150]),
    drawLeader([250, 102], [205, 179]),
  ];
}

export function drawCoolAnkle(): Drawing {
  return [
    FOOT,
    applyTransform({ at: [154, 136], angleDeg: 170, scale: 1.15 }, COLD_PACK),
    drawReachingHand(poseHand([92, 146], -5), 4.2),
    drawTimer([284, 48], '10–20 min', 'over a cloth'),
  ];
}

export function drawWrapAnkle(): Drawing {
  const turns = [
    'M9 1.6 12.6 3.7 12 8.9 8 8.5Z',
    'M-4.6-8H4.7V-4.4H-4.5Z',
    'M-4.5-5.4-1-5 8.8 1.6 8.4 8.5 4.4 8.4 3.6 3-4.7-1.5Z',
    'M4.6-5 6.4 0 3.4 8.5-.8 8.7 1-1Z',
  ];
  return [
    applyTransform(
      FOOT_TRANSFORM,
      BARE_FOOT,
      turns.map((path) => drawSolid(path, 'bandage')),
    ),
    drawSolid('M186 74 236 70V98L186 102Z', 'bandage'),
    applyTransform({ at: [240, 84], angleDeg: -90, scale: 1.15 }, BANDAGE_ROLL),
    drawReachingHand(poseHand([246, 88], 170, 'pinch'), 4),
    drawArrow([126, 108], [200, 190], 24),
    drawArrow([160, 196], [178, 108]),
    drawLabel([16, 228], 'Figure of eight'),
  ];
}

export function drawRaiseAnkle(): Drawing {
  return [
    GROUND,
    MAT,
    applyTransform({ at: [272, 217], scale: 1.25 }, BACKPACK),
    drawFigure(
      poseLying({
        character: { ...CASUALTY, isBarefoot: true },
        hip: [170, 200],
        expression: 'calm',
        nearLeg: { ankle: [284, 146] },
        farLeg: { ankle: [236, 206], footAngleDeg: 0 },
      }),
    ),
    drawBandage([266, 154], 9, [290, 143], 9),
    drawDashedLine([100, 176], [340, 176]),
    drawArrow([326, 166], [326, 120]),
    drawLeftLabel('Higher than the heart'),
  ];
}

export function drawTapeHotSpot(): Drawing {
  return [
    drawHeel(
      HOT_SPOT,
      drawSolid(
        'M-5.4 1.8H-3Q0 1.6 2.6-1.4L5.6 2.4Q2 6.8-3 6.8H-6.1Q-6.8 4.6-5.4 1.8Z',
        'dressing',
      ),
      fillPath(getEllipsePath(BLISTER_CENTRE, 1.8), 'inflammation', 0.4),
    ),
    drawReachingHand(poseHand([178, 124], 165, 'pinch'), 5),
    drawLabel([16, 230], 'Smooth tape on dry skin'),
  ];
}

export function drawDrainBlister(): Drawing {
  return [
    drawHeel(BLISTER),
    drawRod('M116 171 196 158', 'metal', 1.6),
    applyTransform({ at: [113, 186] }, DROP),
    drawReachingHand(poseHand([184, 160], 160, 'pinch'), 5),
    drawRightLabel('Prick the edge', 'leave the skin on'),
  ];
}

export function drawPadBlister(): Drawing {
  return [
    drawHeel(
      BLISTER,
      drawRod(getEllipsePath(BLISTER_CENTRE, 2.5), 'blueTop', 1.5),
    ),
    drawLabel([344, 66], 'A ring of padding', 'takes the pressure', 'end'),
    drawLeader([240, 92], [130, 150]),
  ];
}

export function drawCoverBlister(): Drawing {
  return [
    drawHeel(
      drawSolid(
        'M-4.9 .4H3V8.3L-2.5 8.6C-5.6 8.6-7.2 6.5-6.1 3.5Z',
        'dressing',
      ),
      strokePath(getEllipsePath(BLISTER_CENTRE, 2.4), 'ice', 1.3),
    ),
    drawReachingHand(poseHand([150, 160], 165, 'pointing'), 5),
    drawRightLabel('Tape over it', 'check twice a day'),
  ];
}

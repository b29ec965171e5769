import {
  applyTransform,
  drawHairline,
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
  drawLeader,
  drawLeftLabel,
  drawRightLabel,
  drawTimer,
} from '../parts/annotations';
import { CASUALTY } from '../parts/characters';
import { FOREARM, RUNOFF } from '../parts/closeUps';
import {
  drawBandage,
  drawBandageEnd,
  drawPouring,
  GAUZE_PAD,
  TWEEZERS,
} from '../parts/equipment';
import { drawFigure } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseSitting } from '../parts/poses';
import { drawSeatedBlanket, GROUND } from '../parts/scenery';

const CUT = fillPath('M122 156Q146 138 178 146Q152 160 122 156Z', 'blood');

const BURN = [
  fillPath('M112 148Q116 132 146 134T190 150 150 166 112 148Z', 'inflammation'),
  drawSolid(
    getEllipsePath([138, 150], 7, 5) + getEllipsePath([164, 152], 5, 4),
    'bandage',
  ),
];

export function drawPressCut(): Drawing {
  return [
    FOREARM,
    applyTransform({ at: [150, 150] }, GAUZE_PAD),
    drawReachingHand(poseHand([176, 108], 122), 4),
    drawArrow([104, 66], [112, 112]),
    drawLeftLabel('Steady pressure'),
  ];
}

export function drawFlushWound(): Drawing {
  return [
    FOREARM,
    CUT,
    drawPouring([170, 84], 146),
    RUNOFF,
    drawLeftLabel('1 litre or more', 'squeeze hard'),
  ];
}

export function drawRemoveDebris(): Drawing {
  return [
    FOREARM,
    CUT,
    strokePath('M138 152h.1M147 148h.1M161 145h.1', 'gear', 5),
    applyTransform({ at: [162, 143], angleDeg: 35 }, TWEEZERS),
    drawReachingHand(poseHand([186, 106], 160, 'pinch'), 4),
    drawLeftLabel('Loose dirt only'),
  ];
}

export function drawDressWound(): Drawing {
  return [
    FOREARM,
    applyTransform({ at: [132, 150] }, GAUZE_PAD),
    drawBandage([140, 150], 25, [206, 150], 18),
    drawBandageEnd([153, 128]),
    drawLeftLabel('A clean pad', 'then a bandage'),
  ];
}

export function drawCheckInfection(): Drawing {
  return [
    FOREARM,
    fillPath(getEllipsePath([150, 150], 46, 20), 'inflammation', 0.8),
    strokePath(
      'M106 146q-16-8-30-3t-30-4M106 156q-16 6-28 1t-26 3',
      'inflammation',
      3.5,
    ),
    CUT,
    fillPath(getEllipsePath([150, 150], 9, 3), 'light'),
    drawLabel([20, 70], 'Red streaks'),
    drawLeader([66, 78], [72, 142]),
    drawLabel([170, 70], 'Redness or pus'),
    drawLeader([214, 78], [174, 138]),
  ];
}

export function drawCoolBurn(): Drawing {
  return [
    FOREARM,
    BURN,
    drawPouring([170, 84], 144),
    RUNOFF,
    drawTimer([64, 38], '20 min', 'cool water'),
  ];
}

export function drawRemoveRing(): Drawing {
  return [
    applyTransform(
      { at: [-260, -90], scale: 1.6 },
      FOREARM,
      drawSolid(getBoxPath([228, 150], 12, 34, 2), 'gear'),
      drawSolid(getEllipsePath([228, 150], 10), 'dressing'),
      drawHairline('M228 144v6h5'),
      drawSolid(getBoxPath([311, 157], 5, 13, 2), 'light'),
    ),
    drawReachingHand(poseHand([240, 168], -125, 'pinch'), 5),
    drawArrow([284, 150], [338, 150]),
    drawArrow([104, 112], [104, 72]),
    drawLeftLabel('Rings and watches off', 'before it swells'),
  ];
}

export function drawCoverBurn(): Drawing {
  const filmPath = 'M84 126H180Q212 122 232 92L262 112Q236 170 184 172H84Z';
  return [
    FOREARM,
    BURN,
    fillPath(filmPath, 'ice', 0.65),
    drawHairline(filmPath),
    strokePath('M96 160l16-24M106 162l8-12', 'dressing', 2.5),
    drawReachingHand(poseHand([244, 104], 150, 'pinch'), 4),
    drawLeftLabel('Lay it on', 'do not wrap it round'),
  ];
}

export function drawRaiseBurn(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseSitting(130, {
        character: { ...CASUALTY, top: 'blanket' },
        nearArm: { ...poseHand([204, 74], -62), elbow: [176, 122] },
      }),
      drawSeatedBlanket(130),
    ),
    applyTransform({ at: [188, 102], angleDeg: -60, scale: 0.45 }, GAUZE_PAD),
    drawArrow([240, 120], [240, 72]),
    drawRightLabel('Burn raised', 'body warm'),
  ];
}

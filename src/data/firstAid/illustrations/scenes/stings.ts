import {
  applyTransform,
  drawRod,
  drawSolid,
  fillPath,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import type { Point } from '../../../../domain/illustration/geometry';
import {
  getBoxPath,
  getEllipsePath,
} from '../../../../domain/illustration/paths';
import type { IllustrationColor } from '../../../../theme/firstAidColors';
import {
  drawArrow,
  drawHighlight,
  drawLabel,
  drawLeader,
  drawLeftLabel,
  drawProhibition,
  drawRightLabel,
  drawTimer,
} from '../parts/annotations';
import {
  drawDetailedEye,
  drawFaceCloseUp,
  FOREARM,
  HAND_IN_BASIN,
  RUNOFF,
} from '../parts/closeUps';
import { COLD_PACK, drawPouring, TWEEZERS } from '../parts/equipment';
import { drawReachingHand, poseHand } from '../parts/hand';

/** A magnified cross-section, with the surface at y = 184. */
const SKIN_SURFACE = drawSolid('M-5 188Q180 178 365 188V245H-5Z', 'lightSkin');

/** Head down, with the mouthparts at the origin. */
const TICK = [
  drawRod(
    'M8-20l14 2 6 10M12-27l16-1 8 7M14-35l16-5 8 4M14-43l13-10 8 0M-8-20l-14 2-6 10M-12-27l-16-1-8 7M-14-35l-16-5-8 4M-14-43l-13-10-8 0',
    'wood',
    1.4,
  ),
  drawSolid('M-2 4-6-14H6L2 4Z', 'gear'),
  drawSolid(getEllipsePath([0, -38], 18, 25), 'wood'),
  fillPath(getEllipsePath([0, -24], 10), 'boot'),
];

const STING_SWELLING = fillPath(
  getEllipsePath([150, 150], 26, 17),
  'inflammation',
  0.8,
);

function drawTickInTweezers(at: Point): Drawing {
  return applyTransform(
    { at },
    TICK,
    applyTransform({ at: [-4, -5], angleDeg: 80, scale: 1.6 }, TWEEZERS),
    drawReachingHand(poseHand([72, -20], 165, 'pinch'), 6),
  );
}

export function drawGraspTick(): Drawing {
  return [
    SKIN_SURFACE,
    drawTickInTweezers([130, 184]),
    drawHighlight([130, 178], 15),
    drawLeftLabel('Grip at the skin', 'not by the body'),
  ];
}

export function drawPullTick(): Drawing {
  return [
    SKIN_SURFACE,
    fillPath(getEllipsePath([130, 191], 18, 6), 'inflammation'),
    drawTickInTweezers([130, 152]),
    drawArrow([64, 168], [64, 84]),
    drawLeftLabel('Straight up', 'slowly, with no twist'),
  ];
}

export function drawTickRash(): Drawing {
  return [
    FOREARM,
    strokePath(getEllipsePath([116, 150], 34, 19), 'inflammation', 6),
    fillPath(getEllipsePath([116, 150], 13, 8), 'inflammation'),
    drawLeftLabel('A spreading rash', 'or fever, within 30 days'),
    drawLeader([90, 58], [108, 130]),
  ];
}

export function drawLeaveTick(): Drawing {
  return [
    SKIN_SURFACE,
    applyTransform({ at: [110, 184] }, TICK),
    applyTransform({ at: [232, 140], angleDeg: 45, scale: 0.9 }, TWEEZERS),
    drawProhibition([260, 112], 50),
    drawLeftLabel('Do not disturb it'),
  ];
}

export function drawFreezeTick(): Drawing {
  return [
    SKIN_SURFACE,
    applyTransform({ at: [110, 184] }, TICK),
    fillPath('M214 76 74 116Q62 170 128 184Z', 'water', 0.45),
    drawSolid(getBoxPath([226, 78], 20, 16), 'dressing'),
    drawSolid(getBoxPath([230, 130], 44, 90, 10), 'blueTop'),
    strokePath('M230 92v22M220 97l20 12M220 109l20-12', 'dressing', 2.4),
    drawReachingHand(poseHand([236, 146], 180, 'fist'), 4.4, 170),
    drawLeftLabel('Freeze it', 'and let it drop off'),
  ];
}

export function drawScrapeSting(): Drawing {
  return [
    FOREARM,
    STING_SWELLING,
    strokePath('M148 150l-5-11', 'outline', 2),
    drawSolid(getEllipsePath([142, 136], 4), 'light'),
    applyTransform(
      { at: [184, 122], angleDeg: -40 },
      drawSolid(getBoxPath([0, 0], 66, 42, 5), 'blueTop'),
      fillPath('M-33-13H33v8H-33Z', 'gear'),
    ),
    drawReachingHand(poseHand([196, 110], 150, 'pinch'), 4),
    drawArrow([140, 104], [84, 104]),
    drawLeftLabel('Out at once', 'with a card or fingernail'),
  ];
}

export function drawCoolSting(): Drawing {
  return [
    FOREARM,
    applyTransform({ at: [146, 148] }, COLD_PACK),
    drawReachingHand(poseHand([194, 106], 125), 4),
    drawLeftLabel('Something cold', 'wrapped in cloth'),
  ];
}

export function drawWashSkin(): Drawing {
  const bubbleCentres: Point[] = [
    [100, 146],
    [114, 156],
    [128, 144],
    [172, 154],
    [186, 146],
  ];
  return [
    FOREARM,
    bubbleCentres.map((centre) =>
      drawSolid(getEllipsePath(centre, 9), 'dressing'),
    ),
    drawSolid(getBoxPath([78, 128], 44, 24, 9), 'foliage'),
    drawPouring([170, 84], 146),
    RUNOFF,
    drawLeftLabel('Soap and water'),
  ];
}

export function drawAllergySigns(): Drawing {
  return [
    drawFaceCloseUp(
      104,
      drawDetailedEye([-4.2, 0], 0.55, -10),
      drawDetailedEye([4.2, 0], 0.55, 10),
      drawSolid(getEllipsePath([0, 9], 4.2, 2.8), 'inflammation'),
      fillPath(getEllipsePath([0, 8.8], 2.8, 1.2), 'outline'),
      drawSolid(getEllipsePath([0, 9.8], 2.2, 1.4), 'inflammation'),
      fillPath(getEllipsePath([0, 16.5], 4, 2), 'inflammation'),
    ),
    drawLabel([196, 110], 'Swollen tongue'),
    drawLeader([200, 118], [126, 158]),
    drawLabel([226, 176], 'Tight throat', 'hard breathing'),
    drawLeader([220, 174], [122, 198]),
  ];
}

export function drawRinseSting(
  liquid: IllustrationColor,
  heading: string,
  caption: string,
): Drawing {
  return [
    FOREARM,
    strokePath(
      'M84 134q20 26 44 8t44 10 36-4M92 164q24-20 46-4t50-18',
      'inflammation',
      3.5,
    ),
    drawPouring([170, 84], 146, liquid),
    drawLeftLabel(heading, caption),
  ];
}

export function drawSoakSting(): Drawing {
  return [
    HAND_IN_BASIN,
    drawRightLabel('Hot, not scalding', '45 °C (113 °F) at most'),
    drawTimer([304, 130], '20 min'),
  ];
}

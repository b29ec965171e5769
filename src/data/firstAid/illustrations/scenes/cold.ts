import {
  applyTransform,
  drawHairline,
  drawSolid,
  fillPath,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import { getBoxPath } from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawHighlight,
  drawLabel,
  drawLeader,
  drawLeftLabel,
  drawRightLabel,
  drawTimer,
} from '../parts/annotations';
import { CASUALTY, type Character } from '../parts/characters';
import { FOREARM, HAND_IN_BASIN } from '../parts/closeUps';
import { drawBandage, DROP, MUG, STEAM } from '../parts/equipment';
import { drawFigure, getHeadTransform, type Pose } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseLying, posePortrait, poseSitting } from '../parts/poses';
import {
  BLANKET,
  CLOUD,
  drawSeatedBlanket,
  GROUND,
  MAT,
} from '../parts/scenery';

const WARMLY_DRESSED: Character = {
  ...CASUALTY,
  top: 'blueTop',
  hasLongSleeves: true,
};

const HEAT_PACK = [
  drawSolid(getBoxPath([0, 0], 34, 30, 8), 'blanket'),
  strokePath(
    'M-8 8q-4-4 0-8t0-8M0 8q-4-4 0-8t0-8M8 8q-4-4 0-8t0-8',
    'dressing',
    2,
  ),
];

function drawHat(pose: Pose): Drawing {
  return applyTransform(
    getHeadTransform(pose),
    drawSolid('M-13-7C-14-23 12-23 11.5-7Z', 'greenTop'),
    drawSolid(getBoxPath([-0.8, -7.5], 26, 5.5, 2), 'greenTrousers'),
  );
}

export function drawShelter(): Drawing {
  return [
    GROUND,
    strokePath(
      'M20 92l14 18M48 82l14 18M16 134l14 18M44 122l14 18M78 78l10 13M14 174l12 16',
      'water',
      3,
    ),
    applyTransform({ at: [58, 48] }, CLOUD),
    drawSolid('M40 222Q80 84 196 82T352 222Z', 'foliage'),
    drawSolid('M66 222Q96 108 196 106T326 222Z', 'backdrop'),
    applyTransform(
      { at: [46, 38], scale: 0.82 },
      MAT,
      drawFigure(poseLying({ expression: 'pained' })),
    ),
    drawRightLabel('Out of wind and rain', 'and off the ground'),
  ];
}

export function drawChangeClothes(): Drawing {
  const casualty = poseSitting(70, { character: WARMLY_DRESSED });
  return [
    GROUND,
    drawFigure(casualty),
    drawHat(casualty),
    drawSolid(
      'M256 84Q268 94 280 84L300 90 312 114 298 120 293 110V162Q268 168 243 162V110L238 120 224 114 236 90Z',
      'yellowTop',
    ),
    fillPath('M243 132q12-10 25 0t25 0V162Q268 168 243 162Z', 'water', 0.6),
    [250, 268, 286].map((x) => applyTransform({ at: [x, 180] }, DROP)),
    drawReachingHand(poseHand([292, 90], 150, 'pinch'), 2.2),
    drawArrow([150, 110], [210, 104], 12),
    drawLeftLabel('Dry on'),
    drawLabel([262, 62], 'Wet off', '', 'middle'),
  ];
}

export function drawWarmChest(): Drawing {
  const casualty = posePortrait(120, {
    character: WARMLY_DRESSED,
    view: 'front',
    expression: 'pained',
  });
  return [
    drawFigure(casualty),
    drawHat(casualty),
    applyTransform({ at: [120, 148], scale: 1.15 }, HEAT_PACK),
    [80, 160].map((x) =>
      applyTransform({ at: [x, 158], scale: 0.75 }, HEAT_PACK),
    ),
    drawLabel([344, 76], 'Chest and armpits', 'never on bare skin', 'end'),
    drawLeader([260, 102], [172, 152]),
  ];
}

export function drawWrapLayers(): Drawing {
  const casualty = poseLying({ expression: 'calm' });
  return [
    GROUND,
    drawSolid(
      'M26 230V222H98Q90 170 116 166Q200 160 284 170Q300 152 320 156Q344 160 342 230Z',
      'metal',
    ),
    MAT,
    drawFigure(casualty),
    drawHat(casualty),
    BLANKET,
    drawLabel([20, 110], 'Pads'),
    drawLeader([38, 118], [40, 221]),
    drawLabel([150, 76], 'Sleeping bags', '', 'middle'),
    drawLeader([144, 84], [144, 196]),
    drawLabel([344, 110], 'Waterproof layer', '', 'end'),
    drawLeader([250, 118], [250, 174]),
  ];
}

export function drawWarmDrink(): Drawing {
  const casualty = poseSitting(130, {
    character: { ...WARMLY_DRESSED, top: 'blanket' },
    nearArm: poseHand([172, 120], -40, 'fist'),
  });
  return [
    GROUND,
    drawFigure(
      casualty,
      drawSeatedBlanket(130),
      applyTransform({ at: [178, 112] }, MUG),
    ),
    drawHat(casualty),
    applyTransform({ at: [178, 94] }, STEAM),
    drawRightLabel('Sweet drinks', 'only if fully alert'),
  ];
}

export function drawThawInWater(): Drawing {
  return [
    HAND_IN_BASIN,
    drawRightLabel('37–39 °C', '99–102 °F'),
    drawTimer([304, 130], '30 min'),
  ];
}

export function drawWarmInArmpit(): Drawing {
  const casualty = posePortrait(126, {
    character: WARMLY_DRESSED,
    view: 'front',
    farArm: { ...poseHand([124, 162], -160), elbow: [186, 190] },
  });
  return [
    drawFigure(casualty, drawSolid('M114 106H138L123 190Z', 'lightSkin')),
    drawSolid('M114 106 102 110Q88 140 90 245H128L122 186Z', 'blueTop'),
    drawHat(casualty),
    drawHighlight([90, 152], 18),
    drawLabel([344, 76], 'Fingers in armpit', 'inside the clothing', 'end'),
  ];
}

export function drawBulkyDressing(): Drawing {
  return [
    applyTransform(
      { at: [-110, 150], angleDeg: -28 },
      FOREARM,
      drawSolid(
        'M246 128Q270 100 300 106Q346 120 344 152T300 184Q266 184 246 172Z',
        'dressing',
      ),
      drawHairline('M266 112q14 34 4 68M288 106q16 38 4 78M312 111q14 34 2 71'),
      drawBandage([212, 150], 20, [252, 150], 24),
    ),
    drawArrow([306, 170], [306, 110]),
    drawLeftLabel('Loose and bulky', 'keep it raised'),
  ];
}

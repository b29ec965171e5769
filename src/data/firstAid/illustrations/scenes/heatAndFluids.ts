import {
  applyTransform,
  drawHairline,
  drawRod,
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
  drawProhibition,
  drawRightLabel,
} from '../parts/annotations';
import { BOTTLE, DROP } from '../parts/equipment';
import { drawFigure } from '../parts/figure';
import { poseHand } from '../parts/hand';
import {
  poseKneeling,
  poseLying,
  posePortrait,
  poseSitting,
} from '../parts/poses';
import { BROADLEAF_TREE, drawWater, GROUND, SUN } from '../parts/scenery';

const SPOON = [
  drawRod('M12 0H36', 'metal', 3),
  drawSolid(getEllipsePath([0, 0], 13, 8), 'metal'),
];

export function drawRestInShade(): Drawing {
  return [
    GROUND,
    fillPath(getEllipsePath([160, 218], 152, 15), 'outline', 0.2),
    applyTransform({ at: [326, 34] }, SUN),
    applyTransform({ at: [104, 206], scale: [1.5, 1.05] }, BROADLEAF_TREE),
    drawFigure(
      poseLying({ scale: 1.3, hip: [160, 203], expression: 'pained' }),
    ),
    drawLabel([344, 128], 'Lie down in shade', 'loosen clothing', 'end'),
  ];
}

export function drawImmerse(): Drawing {
  const casualty = poseLying({
    hip: [224, 214],
    angleDeg: -42,
    nodDeg: 10,
    nearLeg: { ankle: [346, 226] },
    farLeg: { ankle: [342, 222] },
    nearArm: poseHand([240, 206], 0, 'flat'),
    farArm: poseHand([240, 206], 0, 'flat'),
  });
  return [
    drawFigure(
      poseKneeling(
        116,
        {
          angleDeg: 28,
          nearArm: poseHand([160, 170], 5),
          farArm: poseHand([156, 138], -10),
        },
        222,
      ),
      drawFigure(casualty),
    ),
    drawWater(144),
    drawRightLabel('Up to the neck', 'hold the head clear'),
  ];
}

export function drawSoakAndFan(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        250,
        {
          isMirrored: true,
          angleDeg: -22,
          nearArm: poseHand([206, 122], 195, 'fist'),
          farArm: poseHand([204, 108], 195, 'fist'),
        },
        208,
      ),
      drawFigure(poseLying({ expression: 'pained' })),
      applyTransform(
        { at: [180, 104], angleDeg: 25 },
        drawSolid(getBoxPath([0, 0], 54, 44, 6), 'blueTop'),
      ),
    ),
    drawSolid(
      'M112 180Q140 174 172 182L168 208Q140 202 114 208ZM196 185 270 190 268 210 196 208Z',
      'ice',
    ),
    [124, 156, 216, 252].map((x) => applyTransform({ at: [x, 222] }, DROP)),
    strokePath(
      'M140 112q-18 12-20 36M152 132q-10 10-10 28M122 104q-22 14-26 42',
      'water',
      3,
    ),
    drawLeftLabel('Wet the skin', 'and fan hard'),
  ];
}

export function drawSipDrink(): Drawing {
  return [
    drawFigure(
      posePortrait(110, {
        nodDeg: -10,
        nearArm: poseHand([190, 76], -80, 'fist'),
      }),
      applyTransform({ at: [146, 77], angleDeg: 84 }, BOTTLE),
    ),
    drawLabel([344, 160], 'Small sips', 'and often', 'end'),
  ];
}

export function drawMixDrink(): Drawing {
  const sugarSpoon = [
    SPOON,
    fillPath(getEllipsePath([0, 0], 10.5, 6), 'dressing'),
  ];
  return [
    GROUND,
    applyTransform({ at: [180, 76], angleDeg: 180, scale: 2 }, BOTTLE),
    [76, 98, 120, 142, 164, 186].map((y) =>
      applyTransform({ at: [72, y], scale: [-1, 1] }, sugarSpoon),
    ),
    applyTransform(
      { at: [286, 98] },
      SPOON,
      fillPath('M0-6A10.5 6 0 0 0 0 6Z', 'dressing'),
    ),
    drawArrow([104, 82], [162, 66], 22),
    drawArrow([260, 84], [198, 66], -22),
    drawLeftLabel('6 teaspoons', 'sugar'),
    drawRightLabel('½ teaspoon', 'salt'),
    drawLabel([222, 170], '1 litre', 'clean water'),
  ];
}

export function drawStopDrinks(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseSitting(64, {
        angleDeg: 10,
        nodDeg: 14,
        expression: 'pained',
        nearArm: poseHand([108, 92], -100),
      }),
    ),
    applyTransform({ at: [270, 86], angleDeg: 180 }, BOTTLE),
    drawProhibition([270, 122], 50),
    drawRightLabel('No more water'),
  ];
}

export function drawSaltyFood(): Drawing {
  return [
    drawFigure(
      posePortrait(100, {
        expression: 'shouting',
        nearArm: poseHand([156, 92], -120, 'pinch'),
        farArm: poseHand([226, 204], -10),
      }),
      drawSolid(getBoxPath([148, 84], 20, 18), 'light'),
      drawHairline('M144 80h.1M152 80h.1M144 88h.1'),
      drawSolid(
        'M214 128l8 5 8-5 8 5 8-5 8 5 8-5 8 5Q264 166 270 200H214Q220 166 214 128Z',
        'blueTop',
      ),
      drawRod(
        'M233 174 248 158C258 154 258 176 242 176S226 154 236 158L251 174',
        'light',
        3,
      ),
    ),
    drawRightLabel('Salty snacks', 'only if fully alert'),
  ];
}

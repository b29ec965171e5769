import {
  applyTransform,
  drawHairline,
  drawRod,
  drawSolid,
  fillPath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  getBoxPath,
  getEllipsePath,
} from '../../../../domain/illustration/paths';
import type { IllustrationColor } from '../../../../theme/firstAidColors';
import {
  drawArrow,
  drawCaption,
  drawDimension,
  drawLabel,
  drawLeftLabel,
  drawRightLabel,
  drawTimer,
} from '../parts/annotations';
import { CASUALTY } from '../parts/characters';
import { BANDAGE_ROLL, GAUZE_PAD } from '../parts/equipment';
import { drawReachingHand, poseHand } from '../parts/hand';
import { drawLeg } from '../parts/limbs';

/** Lies along y = 154, with the knee at x = 284. */
const THIGH = [
  drawLeg(
    { at: [40, 154], character: CASUALTY, scale: 4.8, bendSign: -1 },
    { knee: [284, 154], ankle: [400, 330] },
  ),
  drawHairline('M296 132q14 6 14 22'),
  drawSolid('M-5 94H29Q42 154 29 213H-5Z', 'yellowTop'),
];

const DEEP_WOUND = [
  drawSolid(
    'M184 150 196 132 214 136 228 134 236 152 226 170 204 168 192 172Z',
    'lightSkin',
  ),
  fillPath(
    'M192 152Q208 136 228 150Q222 158 216 160V178a3 3 0 0 1-6 0V162Q198 160 192 152Z',
    'blood',
  ),
];

const STRAP = drawSolid(
  'M126 107H152Q158 154 152 201H126Q132 154 126 107Z',
  'gear',
);

function drawWindlass(angleDeg: number, color: IllustrationColor): Drawing {
  return applyTransform(
    { at: [142, 150], angleDeg },
    drawRod('M-40 0H40', color, 8),
  );
}

export function drawPressWound(): Drawing {
  return [
    THIGH,
    drawSolid(
      'M120 150 136 116 180 112 228 118 244 152 232 186 180 192 134 186Z',
      'lightSkin',
    ),
    fillPath(
      'M136 150Q150 112 196 122T226 160Q222 182 196 184V196a4 4 0 0 1-8 0V184Q140 186 136 150Z',
      'blood',
    ),
    applyTransform({ at: [180, 148], scale: 1.3 }, GAUZE_PAD),
    drawReachingHand(poseHand([180, 124], 104), 3.4, 100),
    drawReachingHand(poseHand([180, 116], 72), 3.4, 78),
    drawArrow([256, 62], [256, 108]),
    drawRightLabel('Press hard', 'both hands'),
    drawTimer([60, 36], '10 min'),
  ];
}

export function drawPlaceTourniquet(): Drawing {
  return [
    THIGH,
    DEEP_WOUND,
    drawSolid('M128 112 104 58 124 50 150 112Z', 'gear'),
    STRAP,
    drawSolid(getBoxPath([140, 116], 32, 12), 'metal'),
    drawRod('M142 136V186', 'metal', 8),
    drawReachingHand(poseHand([114, 58], 0, 'fist'), 3.4, 15),
    drawArrow([164, 84], [144, 36]),
    drawDimension([155, 208], [194, 208]),
    drawLabel([174, 233], '5–7 cm (2–3 in)', '', 'middle'),
    drawCaption([312, 112], 'knee'),
    drawRightLabel('Above the wound', 'not on a joint'),
  ];
}

export function drawTightenTourniquet(): Drawing {
  return [
    THIGH,
    DEEP_WOUND,
    STRAP,
    drawRod('M130 182v10h24v-10', 'metal', 3),
    drawWindlass(-35, 'metal'),
    drawSolid(getEllipsePath([142, 150], 9), 'gear'),
    drawReachingHand(poseHand([168, 130], 128, 'pinch')),
    drawArrow([92, 160], [136, 94], 36),
    drawLeftLabel('Twist the rod', 'until the bleeding stops'),
  ];
}

export function drawImproviseTourniquet(): Drawing {
  return [
    THIGH,
    DEEP_WOUND,
    drawSolid('M122 107H158Q152 154 160 201H122Q132 154 122 107Z', 'blueTop'),
    drawHairline('M134 110l6 30M148 110l-3 30M134 198l6-36M149 198l-4-36'),
    drawWindlass(-35, 'wood'),
    drawSolid('M142 150 122 132 134 124ZM142 150 166 166 154 176Z', 'blueTop'),
    drawSolid(getEllipsePath([142, 150], 10), 'blueTop'),
    drawReachingHand(poseHand([170, 129], 128, 'pinch')),
    drawArrow([92, 160], [136, 94], 36),
    drawLeftLabel('Cloth and a stick', 'twist, then tie it down'),
  ];
}

export function drawPackWound(): Drawing {
  return [
    drawSolid('M-5 134H138Q142 210 180 212T222 134H365V245H-5Z', 'lightSkin'),
    fillPath('M138 134Q142 210 180 212T222 134Z', 'blood'),
    [
      'M170 199H190',
      'M198 187H160',
      'M155 174H204',
      'M208 161H152',
      'M150 148H206Q240 140 252 110T300 92',
    ].map((path) => drawRod(path, 'dressing', 11)),
    applyTransform({ at: [308, 98], angleDeg: 70, scale: 1.2 }, BANDAGE_ROLL),
    drawReachingHand(poseHand([182, 150], 78, 'pointing'), 4),
    drawArrow([112, 70], [122, 120]),
    drawRightLabel('Fill it up', 'then press on top'),
  ];
}

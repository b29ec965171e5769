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

// Objects that stand on the ground have their origin at the centre of their base.

export const BACKDROP = fillPath(getEllipsePath([180, 122], 108), 'backdrop');

export const GROUND = fillPath(
  'M0 204Q90 196 180 200T360 198V240H0Z',
  'ground',
);

export const MAT = drawSolid(getBoxPath([184, 221], 300, 8, 4), 'blueTop');

export const ROCK = [
  drawSolid('M-20 0-22-10-12-23 5-26 18-16 22 0Z', 'metal'),
  drawHairline('M5-26 2-14 10-7M2-14-9-11'),
];

export const PINE = [
  drawSolid(getBoxPath([0, -8], 7, 16, 1), 'wood'),
  drawSolid(
    'M0-92 16-62H9L23-37H14L29-13H-29L-14-37H-23L-9-62H-16Z',
    'foliage',
  ),
];

export const BROADLEAF_TREE = [
  drawSolid('M-11 0Q-5-60-8-130H8Q6-60 12 0Z', 'wood'),
  drawSolid(
    'M-36-112C-70-114-66-156-40-156C-36-188 10-196 26-176C56-190 84-172 82-152C114-148 110-112 82-112Z',
    'foliage',
  ),
];

export const SUN = [
  strokePath(
    'M0-22v-7M0 22v7M-22 0h-7M22 0h7M16 16l5 5M-16 16l-5 5M16-16l5-5M-16-16l-5-5',
    'blanket',
    3,
  ),
  drawSolid(getEllipsePath([0, 0], 15), 'light'),
];

export const CLOUD = drawSolid(
  'M-34 14C-54 14-52-10-34-9C-32-28-4-32 4-16C16-26 34-18 32-6C52-8 54 14 34 14Z',
  'metal',
);

export const THUNDERCLOUD = [
  drawSolid('M-2 10H14L5 30H16L-10 66-3 40H-13Z', 'light'),
  CLOUD,
];

export const BACKPACK = [
  drawSolid(getBoxPath([0, -22], 30, 44, 9), 'blanket'),
  drawSolid(getBoxPath([0, -39], 32, 13, 6), 'blanket'),
  drawSolid(getBoxPath([0, -13], 18, 14), 'blanket'),
  strokePath('M-7-38v11M7-38v11', 'gear', 2.4),
];

/** Covers a figure from `poseLying` from the shoulders down. */
export const BLANKET = [
  drawSolid(
    'M102 217Q96 184 112 177Q140 171 180 178T286 182Q300 164 314 166Q330 170 330 217Z',
    'blanket',
  ),
  drawHairline(
    'M120 176q-8 20-4 41M160 176q-5 20-2 41M200 181q-4 18-2 36M240 185q-3 16-1 32M280 183q-2 18 1 34',
  ),
];

/** Water from `surfaceY` down, over whatever is submerged. */
export function drawWater(surfaceY: number): Drawing {
  const surfacePath = `M0 ${surfaceY}q15-6 30 0${'t30 0'.repeat(11)}`;
  return [
    fillPath(`${surfacePath}V240H0Z`, 'water', 0.68),
    drawHairline(surfacePath),
  ];
}

/** Wraps a figure from `poseSitting` whose hip is at `x`. */
export function drawSeatedBlanket(x: number): Drawing {
  return applyTransform(
    { at: [x, 0] },
    drawSolid(
      'M-10 106Q-28 114-27 160T-26 219H92Q84 160 54 140Q40 138 26 146Q26 122 10 112Z',
      'blanket',
    ),
    drawHairline('M26 146Q14 180 20 218M54 156q8 30 4 62'),
  );
}

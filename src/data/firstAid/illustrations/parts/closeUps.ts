import {
  applyTransform,
  drawHairline,
  drawOutline,
  drawRod,
  drawSolid,
  fillPath,
  mergeShapes,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import type {
  Point,
  Transform,
} from '../../../../domain/illustration/geometry';
import { getEllipsePath } from '../../../../domain/illustration/paths';
import { CASUALTY, type Character } from './characters';
import { DROP } from './equipment';
import { drawHand, poseHand } from './hand';
import { drawBlankFace } from './head';
import { BARE_FOOT_PATH, drawArm, drawLeg } from './limbs';
import { GROUND } from './scenery';

const FOREARM_SHAPE = fillPath(
  'M0 122Q70 116 130 126T240 135.5V164.5Q190 166 130 175T0 180Z',
  'lightSkin',
);

/** Lies along y = 150, with the wrist at x = 240. */
export const FOREARM = [
  drawOutline(FOREARM_SHAPE),
  drawHand(poseHand([267, 150], 0), 4.5, 'lightSkin'),
  FOREARM_SHAPE,
  drawSolid('M-5 114H30Q38 150 30 187H-5Z', 'yellowTop'),
];

/** Lies along y = 165, with the knee at x = 170 and the ankle at x = 305. */
export function drawLegCloseUp(character: Character = CASUALTY): Drawing {
  return [
    drawLeg(
      { at: [25, 165], character, scale: 3, bendSign: -1 },
      { knee: [170, 165], ankle: [305, 165] },
    ),
    drawSolid('M-5 126H18Q26 165 18 202H-5Z', character.top),
  ];
}

export const FOOT_TRANSFORM: Transform = { at: [150, 138], scale: 8 };

/** The outer side of a bare foot, in the coordinates of `BARE_FOOT_PATH`. */
export const BARE_FOOT = [
  mergeShapes(
    fillPath('M-6-22H5.5L4.3-5.5H-4.2Q-4.4-12-6-22Z', 'lightSkin'),
    fillPath(BARE_FOOT_PATH, 'lightSkin'),
  ),
  drawHairline(
    'M14.4 8.4q1.5-.4 .6-1.2l-1.6-.3M16.2 8.4q1.5-.7 .4-1.7l-2.2-.5M18 8.4q1.4-1 0-2.2l-2.4-.5M-2-.6q.3 2.2 2.4 1.7',
  ),
  drawSolid('M-7.5-30H7L6.4-13.5H-6.4Z', 'brownTrousers'),
];

export const FOOT = applyTransform(FOOT_TRANSFORM, BARE_FOOT);

/** Collarbones, chest and navel of a front view, in torso coordinates. */
export const CHEST_LANDMARKS = drawHairline(
  'M-13-54q6-1 10.5 1.5M13-54q-6-1-10.5 1.5M-14-37q5 4 11 1M14-37q-5 4-11 1M-9.5-39.5h.4M9.5-39.5h-.4M-.6-13q.6 1 1.2 0',
);

/** A face that fills the canvas. `features` are in head coordinates. */
export function drawFaceCloseUp(x: number, ...features: Drawing[]): Drawing {
  return applyTransform(
    { at: [x, 108], scale: 5.6 },
    drawSolid('M-5 8H5V24H-5Z', 'lightSkin'),
    drawSolid('M-22 26Q-20 19-6 17Q0 23 6 17Q20 19 22 26Z', 'yellowTop'),
    drawBlankFace(CASUALTY),
    features,
  );
}

/** An eye with its white and its brow, for `drawFaceCloseUp`. */
export function drawDetailedEye(
  at: Point,
  pupilRadius = 0.55,
  angleDeg = 0,
): Drawing {
  return applyTransform(
    { at, angleDeg },
    drawSolid('M-2.6 0Q0-2.9 2.6 0Q0 2.6-2.6 0Z', 'dressing'),
    fillPath(getEllipsePath([0, 0], 1.3), 'water'),
    fillPath(getEllipsePath([0, 0], pupilRadius), 'outline'),
    strokePath('M-2.4-3q2.4-1.1 4.8 0', 'outline', 0.5),
  );
}

/** Water that drips from `FOREARM`. */
export const RUNOFF = [
  applyTransform({ at: [140, 190] }, DROP),
  applyTransform({ at: [158, 200] }, DROP),
  applyTransform({ at: [146, 216] }, DROP),
];

/** A hand soaks beside a thermometer. */
export const HAND_IN_BASIN = [
  GROUND,
  drawSolid('M70 128H250L238 212Q236 220 226 220H94Q84 220 82 212Z', 'ice'),
  drawArm(
    { at: [-30, -10], character: CASUALTY, scale: 3.6, bendSign: -1 },
    poseHand([146, 156], 58),
    'underTorso',
  ),
  fillPath(
    'M72 144H248L238 212Q236 220 226 220H94Q84 220 82 212Z',
    'water',
    0.3,
  ),
  drawHairline('M72 144H248'),
  drawRod('M214 196 232 92', 'dressing', 9),
  strokePath('M214 196 225 132', 'blood', 4),
];

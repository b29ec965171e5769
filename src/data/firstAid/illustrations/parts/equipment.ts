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
  getAngleDeg,
  getDistance,
  transformPoint,
  type Point,
  type Transform,
} from '../../../../domain/illustration/geometry';
import {
  getBoxPath,
  getEllipsePath,
  getLinePath,
  getTaperPath,
} from '../../../../domain/illustration/paths';
import type { IllustrationColor } from '../../../../theme/firstAidColors';
import { drawReachingHand, poseHand } from './hand';

// A tool has its working end at the origin and its body along -y. Other objects are centred.

export const PHONE = [
  drawSolid(getBoxPath([0, 0], 15, 28), 'gear'),
  fillPath(getBoxPath([0, 0], 11.5, 23, 1.5), 'ice'),
  fillPath(getEllipsePath([0, 6], 3), 'greenTop'),
];

function drawBottle(liquid: IllustrationColor): Drawing {
  return [
    drawSolid(
      'M-6 0V-8Q-15-12-15-22V-66Q-15-72-9-72H9Q15-72 15-66V-22Q15-12 6-8V0Z',
      'ice',
    ),
    fillPath('M-12-20V-66Q-12-69-9-69H9Q12-69 12-66V-20Z', liquid),
    drawHairline('M-6-6H6'),
  ];
}

export const BOTTLE = drawBottle('water');

export const MUG = [
  drawRod('M9-6c12-2 12 13 0 11', 'blueTop', 3),
  drawSolid('M-11-12H11V8Q11 12 7 12H-7Q-11 12-11 8Z', 'blueTop'),
];

export const DROP = drawSolid(
  'M0-7Q5 0 4 3A4.2 4.2 0 0 1-4 3Q-5 0 0-7Z',
  'water',
);

export const STEAM = strokePath(
  'M-8 0q-4-5 0-9t0-9M1-2q-4-5 0-9t0-9M10 0q-4-5 0-9t0-9',
  'arrow',
  2,
);

export const GAUZE_PAD = [
  drawSolid(getBoxPath([0, 0], 62, 42, 5), 'dressing'),
  strokePath(getBoxPath([0, 0], 52, 32), 'bandage', 2),
];

export const BANDAGE_ROLL = [
  drawSolid(getBoxPath([0, 0], 34, 22, 5), 'bandage'),
  drawSolid(getEllipsePath([15, 0], 5, 11), 'dressing'),
  drawHairline(getEllipsePath([15, 0], 2, 5)),
];

export const COLD_PACK = [
  drawSolid(
    'M-42-26Q0-32 42-26Q46 0 42 27Q0 33-42 27Q-46 0-42-26Z',
    'dressing',
  ),
  drawSolid(getBoxPath([0, 0], 68, 42, 10), 'water'),
  strokePath('M-14-12v24M-24-6-4 6M-24 6-4-6', 'dressing', 2.5),
];

export const TWEEZERS = drawSolid(
  'M-1 0-9-30-4-90H4L9-30 1 0 4-30 0-72-4-30Z',
  'metal',
);

export const PEN = [
  drawSolid('M0 0-4-12H4Z', 'gear'),
  drawSolid(getBoxPath([0, -44], 10, 64), 'blueTop'),
];

export const INJECTOR = [
  drawSolid(getBoxPath([0, -10], 15, 20), 'blanket'),
  drawSolid(getBoxPath([0, -54], 21, 76, 6), 'light'),
  fillPath(getBoxPath([0, -28], 9, 12), 'dressing'),
];

export const DEFIBRILLATOR = [
  drawRod('M-14-24v-9h28v9', 'gear', 4),
  drawSolid(getBoxPath([0, 0], 64, 52, 9), 'greenTop'),
  fillPath('M0 18C-30-2-14-24 0-10C14-24 30-2 0 18Z', 'dressing'),
  fillPath('M3-9-6 3H-1L-3 12 6-1H1Z', 'blood'),
];

export const ELECTRODE_PAD = [
  drawSolid(getBoxPath([0, 0], 24, 32, 6), 'dressing'),
  fillPath('M3-10-6 2H-1L-3 11 6-2H1Z', 'blood'),
];

/** A bandage wound round a limb from `start` to `end`. */
export function drawBandage(
  start: Point,
  startRadius: number,
  end: Point,
  endRadius: number,
): Drawing {
  const length = getDistance(start, end);
  const turnCount = Math.round(length / 15);
  const turns = Array.from({ length: turnCount }, (_, index) => {
    const fraction = (index + 0.5) / turnCount;
    const radius = startRadius + (endRadius - startRadius) * fraction;
    return getLinePath(
      [length * fraction - 5, -radius],
      [length * fraction + 5, radius],
    );
  });
  return [
    drawSolid(getTaperPath(start, startRadius, end, endRadius), 'bandage'),
    applyTransform(
      { at: start, angleDeg: getAngleDeg(start, end) },
      drawHairline(turns.join('')),
    ),
  ];
}

/** The rescuer's hand pours from a bottle, whose mouth is at `mouth`, down to `targetY`. */
export function drawPouring(
  mouth: Point,
  targetY: number,
  liquid: IllustrationColor = 'water',
): Drawing {
  const [x, y] = mouth;
  const bottle: Transform = { at: mouth, angleDeg: 68, scale: 1.15 };
  return [
    drawRod(`M${x} ${y}Q${x - 18} ${y + 8} ${x - 20} ${targetY}`, liquid, 6),
    strokePath(
      `M${x - 30} ${targetY - 4}l-8-7M${x - 10} ${targetY - 4}l8-7`,
      liquid,
      3,
    ),
    applyTransform(bottle, drawBottle(liquid)),
    drawReachingHand(
      poseHand(transformPoint(bottle, [0, -48]), 200, 'fist'),
      3.2,
      175,
    ),
  ];
}

/** The loose end of a bandage, from the top of a limb at `start` up to its roll in the rescuer's hand. */
export function drawBandageEnd(start: Point): Drawing {
  return applyTransform(
    { at: start },
    drawSolid('M-13 2-2-46H24L13 4Z', 'bandage'),
    applyTransform({ at: [11, -48] }, BANDAGE_ROLL),
    drawReachingHand(poseHand([22, -50], 160, 'pinch')),
  );
}

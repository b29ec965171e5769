import { normalizeSignedAngle } from '../../../../domain/geodesy/angles';
import {
  applyTransform,
  CANVAS_WIDTH,
  drawSolid,
  fillPath,
  mergeShapes,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  movePoint,
  transformPoint,
  type Point,
  type Transform,
} from '../../../../domain/illustration/geometry';
import { getTaperPath } from '../../../../domain/illustration/paths';
import type { IllustrationColor } from '../../../../theme/firstAidColors';
import { RESCUER } from './characters';

const FINGER_WIDTH = 2.2;

/**
 * Each hand has its wrist at the origin and points along +x. `contact` is the
 * point that touches or holds something.
 */
const HANDS = {
  /** From the back, with the fingers spread. */
  open: {
    palm: 'M0-3.2H1Q3-4 5.5-6.2L8-4.8H11L11.8 0 10.5 4.8Q5 5.2 1 3.2H0A3.2 3.2 0 0 1 0-3.2Z',
    fingers:
      'M10-3.7 18.6-4.5M10-1.2 20-1.4M10 1.3 19 1.7M10 3.7 16.6 4.7M3-3 7.5-6.8 11.2-8.2',
    contact: [6, 0],
  },
  /** From the side, with the palm towards +y. */
  flat: {
    palm: 'M0-3.2H1Q7-3.4 11-1.8V3Q5 4.6 1 3.2H0A3.2 3.2 0 0 1 0-3.2Z',
    fingers: 'M10-.9 15.5-.3 19.6 1.2M10 1.5 15 2.1 18 3M3 2 8 3.6 11.5 4.4',
    contact: [6, 3.5],
  },
  /** Bent back at the wrist, with the fingers foreshortened towards the viewer. */
  pressing: {
    palm: 'M0-3.2L3.5-5.4H5V5.2H3.5L0 3.2A3.2 3.2 0 0 1 0-3.2Z',
    fingers: 'M4-4.1 8.4-4.4M4-1.4H9.2M4 1.3H9M4 4 7.8 4.4M2.5-4 5.5-7.6',
    contact: [7, 0],
  },
  fist: {
    palm: 'M0-3.2H1L5-4.8H10V4.8Q5 5.2 1 3.2H0A3.2 3.2 0 0 1 0-3.2Z',
    fingers: 'M9-3.7h4M9-1.2h4.7M9 1.3h4.3M9 3.750h3.2M3-3 7-6 10.8-6.2',
    contact: [10, 0],
  },
  pinch: {
    palm: 'M0-3.2H1L8-6.4Q12-6 11-2.5Q8-.5 9 3.8Q4 5 1 3.2H0A3.2 3.2 0 0 1 0-3.2Z',
    fingers:
      'M9.5-4 15-3.6 18.3-1M5 2.8 12 3.6 17.6 1.6M9-5.4 14.6-6.2 18.8-4M8-5.6 13-8.4 17.4-7.4',
    contact: [18.5, 0.4],
  },
  /** The index and middle fingers are extended. */
  pointing: {
    palm: 'M0-3.2H1L5-4.8H11L10.5 4.8Q5 5.2 1 3.2H0A3.2 3.2 0 0 1 0-3.2Z',
    fingers: 'M10-3.7H19M10-1.2H20M9 1.3h4.2M9 3.750h3.2M3-3 7-6 10.8-6.2',
    contact: [20.5, -2.4],
  },
} satisfies Record<string, { palm: string; fingers: string; contact: Point }>;

export interface HandPose {
  /** Where the hand's contact point goes. */
  target: Point;
  /** The direction from the wrist to the fingers. */
  angleDeg: number;
  shape: keyof typeof HANDS;
  /** A hand is drawn the same way up whether it points left or right. This turns it over. */
  isFlipped?: boolean;
}

export function poseHand(
  target: Point,
  angleDeg: number,
  shape: HandPose['shape'] = 'open',
): HandPose {
  return { target, angleDeg, shape };
}

/** The transform's `at` is the wrist. */
export function getHandTransform(
  { target, angleDeg, shape, isFlipped = false }: HandPose,
  size: number,
): Transform {
  const isPointingLeft = Math.abs(normalizeSignedAngle(angleDeg)) > 90;
  const scale: Point = [size, isPointingLeft === isFlipped ? size : -size];
  const [contactX, contactY] = HANDS[shape].contact;
  const at = transformPoint({ at: target, angleDeg, scale }, [
    -contactX,
    -contactY,
  ]);
  return { at, angleDeg, scale };
}

export function drawHand(
  pose: HandPose,
  size: number,
  skin: IllustrationColor,
): Drawing {
  const { palm, fingers } = HANDS[pose.shape];
  return applyTransform(
    getHandTransform(pose, size),
    mergeShapes(strokePath(fingers, skin, FINGER_WIDTH), fillPath(palm, skin)),
  );
}

/** The rescuer's hand in a close-up. Its sleeve leaves the canvas, opposite to `forearmAngleDeg`. */
export function drawReachingHand(
  pose: HandPose,
  size = 3.6,
  forearmAngleDeg = pose.angleDeg,
): Drawing {
  const wrist = getHandTransform(pose, size).at;
  const cuff = movePoint(wrist, forearmAngleDeg, -size);
  const cuffEnd = movePoint(wrist, forearmAngleDeg, -4 * size);
  const sleeveEnd = movePoint(wrist, forearmAngleDeg, -CANVAS_WIDTH);
  return [
    drawHand(pose, size, RESCUER.skin),
    drawSolid(
      getTaperPath(cuffEnd, 4.2 * size, cuff, 4 * size),
      RESCUER.trousers,
    ),
    drawSolid(
      getTaperPath(sleeveEnd, 8.5 * size, cuffEnd, 4.7 * size),
      RESCUER.top,
    ),
  ];
}

import {
  applyTransform,
  drawRod,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  transformPoint,
  type Point,
  type Transform,
} from '../../../../domain/illustration/geometry';
import { formatPoint } from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawHighlight,
  drawLabel,
  drawLeader,
  drawLeftLabel,
  drawRightLabel,
} from '../parts/annotations';
import { CASUALTY, RESCUER, type Character } from '../parts/characters';
import { CHEST_LANDMARKS } from '../parts/closeUps';
import { DEFIBRILLATOR, ELECTRODE_PAD } from '../parts/equipment';
import {
  drawFigure,
  drawPosedHead,
  getHeadPoint,
  getTorsoPoint,
  getTorsoTransform,
  type Pose,
} from '../parts/figure';
import { drawHand, drawReachingHand, poseHand } from '../parts/hand';
import {
  alignHead,
  poseLeaningOver,
  poseLying,
  posePortrait,
} from '../parts/poses';
import { GROUND } from '../parts/scenery';

const BARE_CHESTED: Character = { ...CASUALTY, top: 'lightSkin' };

export function drawHandPosition(): Drawing {
  const casualty = posePortrait(210, {
    character: BARE_CHESTED,
    view: 'front',
    expression: 'unconscious',
    scale: 2.7,
    hip: [210, 262],
  });
  const [x, y] = getTorsoPoint(casualty, [0, -38]);
  return [
    drawFigure(casualty),
    applyTransform(getTorsoTransform(casualty), CHEST_LANDMARKS),
    drawReachingHand(poseHand([x - 10, y], 194), 2.7),
    drawReachingHand(poseHand([x - 18, y + 2], 166, 'fist'), 2.7),
    drawHighlight([x, y], 15),
    drawLeftLabel('Heel of the hand', 'centre of the chest'),
    drawLeader([96, 58], [x - 10, y - 12]),
  ];
}

/** Straight arms and stacked hands, pressing down at `target`. */
export function drawTwoHandedPress(
  [x, y]: Point,
  ...content: Drawing[]
): Drawing {
  return drawFigure(
    poseLeaningOver(x, {
      hip: [x, y - 42],
      nearArm: {
        ...poseHand([x, y - 7], 90, 'pressing'),
        elbow: [x - 12, y - 53],
      },
      farArm: {
        ...poseHand([x + 1, y], 91, 'pressing'),
        elbow: [x + 13, y - 51],
      },
    }),
    content,
  );
}

export function drawCompressions(): Drawing {
  return [
    GROUND,
    drawTwoHandedPress([130, 180], drawFigure(poseLying())),
    drawArrow([196, 92], [196, 160]),
    drawLabel([216, 118], '5–6 cm', 'arms straight'),
  ];
}

/** One hand on the forehead and two fingers under the chin. */
export function drawChinLift(casualty: Pose, handSize: number): Drawing {
  return [
    GROUND,
    drawFigure(casualty),
    drawReachingHand(
      poseHand(getHeadPoint(casualty, [10, -14]), 92 + (casualty.nodDeg ?? 0)),
      handSize,
      55,
    ),
    drawReachingHand(
      poseHand(getHeadPoint(casualty, [8, 13.5]), 160, 'pointing'),
      handSize,
      145,
    ),
  ];
}

export function drawOpenAirway(): Drawing {
  return [
    drawChinLift(poseLying({ scale: 3.8, hip: [430, 166], nodDeg: -26 }), 3.4),
    drawArrow([44, 150], [58, 208], -16),
    drawArrow([176, 104], [166, 66]),
    drawLabel([170, 32], 'Tilt and lift', '', 'middle'),
  ];
}

/** The rescuer's mouth covers the casualty's. She pinches the nose, except a baby's. */
export function drawMouthToMouth(casualty: Pose, scale: number): Drawing {
  const { isBaby } = casualty.character;
  const mouth: Transform = {
    at: getHeadPoint(casualty, [10.5, isBaby ? 5 : 7.2]),
    scale,
  };
  const foreheadHand = isBaby
    ? poseHand(getHeadPoint(casualty, [-2, -16]), 40, 'flat')
    : poseHand(getHeadPoint(casualty, [11, 2.5]), -5, 'pinch');
  const hiddenLeg = {
    knee: transformPoint(mouth, [14, -10]),
    ankle: transformPoint(mouth, [14, -12]),
  };
  const rescuer: Pose = {
    character: RESCUER,
    hip: [0, 0],
    scale,
    view: 'front',
    headView: 'side',
    isMirrored: true,
    angleDeg: -12,
    nodDeg: 56,
    torsoLength: 0.5,
    nearLeg: hiddenLeg,
    farLeg: hiddenLeg,
    nearArm: {
      ...poseHand(getHeadPoint(casualty, [6, 13.5]), 178, 'pointing'),
      elbow: transformPoint(mouth, [50, -8]),
    },
    farArm: { ...foreheadHand, elbow: transformPoint(mouth, [-38, -8]) },
  };
  const alignedRescuer = alignHead(rescuer, [10.5, 7.2], mouth.at);
  return [
    drawFigure(alignedRescuer, drawFigure(casualty)),
    drawPosedHead(alignedRescuer),
    drawPosedHead(casualty),
    drawHand(foreheadHand, scale, RESCUER.skin),
  ];
}

const VENTILATED_ADULT = poseLying({ scale: 3, hip: [384, 186], nodDeg: -22 });

export function drawRescueBreaths(
  breathCount: number,
  casualty = VENTILATED_ADULT,
): Drawing {
  return [
    GROUND,
    drawMouthToMouth(casualty, 3),
    drawLeftLabel(
      `${breathCount} breaths`,
      casualty.character.isBaby ? 'over mouth and nose' : 'pinch the nose',
    ),
    drawRightLabel('1 second each', 'see the chest rise'),
  ];
}

export function drawCprCycle(): Drawing {
  return [
    GROUND,
    applyTransform(
      { at: [-26, 62], scale: 0.7 },
      drawTwoHandedPress([130, 180], drawFigure(poseLying())),
    ),
    drawMouthToMouth(
      poseLying({ scale: 1.3, hip: [362, 199], nodDeg: -22 }),
      1.3,
    ),
    drawLabel([72, 60], '30 pushes', '', 'middle'),
    drawLabel([284, 60], '2 breaths', '', 'middle'),
    drawArrow([132, 42], [226, 42], 28),
    drawArrow([226, 70], [132, 70], 28),
  ];
}

export function drawAedPads(): Drawing {
  const casualty = posePortrait(170, {
    character: BARE_CHESTED,
    view: 'front',
    expression: 'unconscious',
    scale: 2.7,
    hip: [170, 262],
    farArm: poseHand([300, 262], 60),
  });
  const upperPad = getTorsoPoint(casualty, [-9, -46]);
  const lowerPad = getTorsoPoint(casualty, [12.5, -29]);
  return [
    drawFigure(casualty),
    applyTransform(getTorsoTransform(casualty), CHEST_LANDMARKS),
    drawRod(
      `M${formatPoint(upperPad)}Q150 205 70 196M${formatPoint(lowerPad)}Q190 232 70 206`,
      'metal',
      1.5,
    ),
    applyTransform({ at: upperPad }, ELECTRODE_PAD),
    applyTransform({ at: lowerPad, angleDeg: 8 }, ELECTRODE_PAD),
    applyTransform({ at: [48, 196] }, DEFIBRILLATOR),
    drawLeftLabel('Their right', 'below collarbone'),
    drawLeader([80, 58], [upperPad[0] - 10, upperPad[1] - 14]),
    drawRightLabel('Their left', 'below the armpit'),
    drawLeader([296, 58], [lowerPad[0] + 10, lowerPad[1] - 8]),
  ];
}

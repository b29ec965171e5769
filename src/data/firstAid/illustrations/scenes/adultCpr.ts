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
  getHeadPoint,
  getTorsoPoint,
  getTorsoTransform,
  type Pose,
} from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import type { ArmPose, LegPose } from '../parts/limbs';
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
function drawTwoHandedPress([x, y]: Point, ...content: Drawing[]): Drawing {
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
    drawLabel([216, 118], '5–6 cm (2 in)', 'arms straight'),
    drawRightLabel('100–120 a minute'),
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

/** The rescuer's mouth covers the casualty's, and her fingers lift the chin. */
function drawMouthToMouth(casualty: Pose, scale: number): Drawing {
  const mouth: Transform = {
    at: getHeadPoint(casualty, [10.5, casualty.character.isBaby ? 5 : 7.2]),
    scale,
  };
  const leg: LegPose = {
    knee: transformPoint(mouth, [84, 12]),
    ankle: transformPoint(mouth, [128, 12]),
  };
  const chinHand: ArmPose = {
    ...poseHand(getHeadPoint(casualty, [8, 13.5]), 160, 'pointing'),
    elbow: transformPoint(mouth, [50, -13]),
  };
  const rescuer: Pose = {
    character: RESCUER,
    hip: [0, 0],
    scale,
    isMirrored: true,
    angleDeg: -100,
    nodDeg: -22,
    nearLeg: leg,
    farLeg: leg,
    nearArm: chinHand,
    farArm: chinHand,
  };
  return drawFigure(
    alignHead(rescuer, [11.5, 7.2], mouth.at),
    drawFigure(casualty),
  );
}

const VENTILATED_ADULT = poseLying({ scale: 3, hip: [384, 186], nodDeg: -22 });

export function drawRescueBreaths(
  breathCount: number,
  casualty = VENTILATED_ADULT,
): Drawing {
  const { isBaby } = casualty.character;
  const headHand = isBaby
    ? poseHand(getHeadPoint(casualty, [-4, -25]), 5)
    : {
        ...poseHand(getHeadPoint(casualty, [11.5, 3]), -12, 'pinch'),
        isFlipped: true,
      };
  return [
    GROUND,
    drawMouthToMouth(casualty, 3.2),
    drawReachingHand(headHand, 2.6, 10),
    drawHighlight(
      getHeadPoint(casualty, [11, isBaby ? 5 : 7.4]),
      isBaby ? 15 : 11,
    ),
    drawLeftLabel(
      `${breathCount} breaths`,
      isBaby ? 'over mouth and nose' : 'pinch the nose',
    ),
  ];
}

export function drawCprCycle(): Drawing {
  return [
    GROUND,
    applyTransform(
      { at: [-24, 74], scale: 0.65 },
      drawTwoHandedPress([130, 180], drawFigure(poseLying())),
    ),
    drawMouthToMouth(
      poseLying({ scale: 1.3, hip: [332, 199], nodDeg: -22 }),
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
  const lowerPad = getTorsoPoint(casualty, [15.5, -32]);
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

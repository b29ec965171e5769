import type { Drawing } from '../../../../domain/illustration/drawing';
import {
  drawArrow,
  drawCaption,
  drawHighlight,
  drawLeader,
  drawRightLabel,
  drawSpeech,
  drawWaves,
} from '../parts/annotations';
import { BABY, CASUALTY, RESCUER } from '../parts/characters';
import {
  drawFigure,
  getHeadPoint,
  getTorsoPoint,
  type Pose,
} from '../parts/figure';
import { drawHand, poseHand } from '../parts/hand';
import { drawArm, type ArmPose } from '../parts/limbs';
import { posePortrait, poseStanding } from '../parts/poses';

const STOOPED_CASUALTY = poseStanding(
  190,
  {
    character: CASUALTY,
    scale: 1.7,
    angleDeg: 58,
    nodDeg: -10,
    expression: 'shouting',
    nearArm: poseHand([262, 240], 90, 'flat'),
    farArm: poseHand([280, 236], 85, 'flat'),
  },
  345,
);

export function drawEncourageCough(): Drawing {
  const casualty = poseStanding(
    206,
    { character: CASUALTY, scale: 1.7, angleDeg: 20, expression: 'shouting' },
    385,
  );
  return [
    drawFigure(
      poseStanding(
        96,
        {
          scale: 1.7,
          angleDeg: 6,
          expression: 'shouting',
          farArm: poseHand([206, 136], -40),
        },
        385,
      ),
    ),
    drawFigure({
      ...casualty,
      nearArm: poseHand(getTorsoPoint(casualty, [9, -55]), -115),
    }),
    drawWaves(getHeadPoint(casualty, [14, 8]), 20),
    drawSpeech([176, 28], [136, 84], 'Cough!'),
  ];
}

export function drawBackBlows(): Drawing {
  const target = getTorsoPoint(STOOPED_CASUALTY, [-14, -42]);
  return [
    drawFigure(
      poseStanding(
        132,
        {
          scale: 1.7,
          angleDeg: 12,
          nodDeg: 14,
          nearArm: poseHand(target, -36, 'flat'),
          farArm: poseHand([244, 164], 20),
        },
        345,
      ),
      drawFigure(
        STOOPED_CASUALTY,
        drawHand(
          poseHand(getTorsoPoint(STOOPED_CASUALTY, [13, -32]), -110, 'fist'),
          1.7,
          'darkSkin',
        ),
      ),
    ),
    drawArrow([214, 58], [236, 104], 8),
    drawRightLabel('5 blows', 'heel of the hand'),
  ];
}

export function drawFistPosition(): Drawing {
  const casualty = posePortrait(120, {
    view: 'front',
    expression: 'pained',
    scale: 2.2,
    hip: [120, 228],
    nearArm: poseHand([16, 256], 115),
    farArm: poseHand([224, 256], 65),
  });
  const nearArm: ArmPose = {
    ...poseHand([121, 186], 0, 'fist'),
    elbow: [74, 184],
  };
  const farArm: ArmPose = { ...poseHand([150, 182], 180), elbow: [184, 184] };
  const root = { character: RESCUER, scale: 2.2, bendSign: 1 };
  return [
    drawFigure({
      ...casualty,
      character: RESCUER,
      expression: 'calm',
      hip: [124, 226],
      angleDeg: 11,
      nearArm,
      farArm,
    }),
    drawFigure(casualty),
    drawArm({ ...root, at: [78, 166] }, nearArm, 'forearm'),
    drawArm({ ...root, at: [182, 166] }, farArm, 'forearm'),
    drawHand(nearArm, 2.2, RESCUER.skin),
    drawHighlight([119, 185], 20),
    drawLeader([250, 211], [120, 211]),
    drawCaption([256, 215], 'navel', 'start'),
    drawRightLabel('Make a fist', 'just above the navel'),
  ];
}

export function drawAbdominalThrusts(): Drawing {
  const casualty = poseStanding(
    150,
    {
      character: CASUALTY,
      scale: 1.8,
      angleDeg: 24,
      expression: 'shouting',
      nearArm: { ...poseHand([218, 106], -140), elbow: [238, 152] },
      farArm: { ...poseHand([218, 106], -140), elbow: [244, 146] },
    },
    372,
  );
  const fist = getTorsoPoint(casualty, [14, -20]);
  return [
    drawFigure(
      poseStanding(
        98,
        { scale: 1.8, angleDeg: 14, nearArm: poseHand(fist, 5, 'fist') },
        372,
      ),
      drawFigure(casualty),
      drawHand(
        poseHand([fist[0] + 4, fist[1] - 4], -60, 'fist'),
        1.8,
        'darkSkin',
      ),
    ),
    drawArrow([244, 216], [204, 184], 16),
    drawRightLabel('In and up', '5 thrusts'),
  ];
}

export function drawChestThrusts(): Drawing {
  const casualty = poseStanding(
    150,
    { character: CASUALTY, scale: 1.8, angleDeg: 4, expression: 'shouting' },
    408,
  );
  const nearArm: ArmPose = {
    ...poseHand(getTorsoPoint(casualty, [-15, -36]), -55),
    elbow: [84, 178],
  };
  const farArm: ArmPose = {
    ...poseHand(getTorsoPoint(casualty, [14, -42]), -95, 'flat'),
    elbow: [232, 164],
  };
  return [
    drawFigure(
      poseStanding(
        140,
        { view: 'front', scale: 1.8, angleDeg: -8, nearArm, farArm },
        372,
      ),
    ),
    drawFigure(casualty),
    drawHand(nearArm, 1.8, RESCUER.skin),
    drawHand(farArm, 1.8, RESCUER.skin),
    drawArrow([270, 196], [200, 190]),
    drawRightLabel('5 thrusts', 'centre of the chest'),
  ];
}

/** The baby lies head down along the forearm of a seated rescuer. */
function drawBabyOnForearm(isFaceUp: boolean): Drawing {
  const baby: Pose = {
    character: BABY,
    scale: 0.85,
    hip: [150, 140],
    angleDeg: 108,
    isMirrored: isFaceUp,
    expression: 'pained',
    ...(!isFaceUp && {
      nearArm: poseHand([196, 190], 70),
      nearLeg: { ankle: [116, 164] },
    }),
  };
  const leg = { knee: [196, 216], ankle: [190, 310] } as const;
  return drawFigure(
    {
      character: RESCUER,
      scale: 2,
      hip: [84, 200],
      angleDeg: 14,
      nodDeg: 22,
      nearLeg: leg,
      farLeg: leg,
      farArm: { ...poseHand([206, 180], 14), elbow: [132, 158] },
      nearArm: {
        ...poseHand(
          getTorsoPoint(baby, [isFaceUp ? 12 : -12, -44]),
          -22,
          'flat',
        ),
        elbow: [134, 118],
      },
    },
    drawFigure(baby),
  );
}

export function drawBabyBackBlows(): Drawing {
  return [
    drawBabyOnForearm(false),
    drawArrow([216, 72], [198, 116]),
    drawRightLabel('5 back blows', 'face down, head low'),
  ];
}

export function drawBabyChestThrusts(): Drawing {
  return [
    drawBabyOnForearm(true),
    drawArrow([216, 72], [198, 116]),
    drawRightLabel('5 chest thrusts', 'face up, head low'),
  ];
}

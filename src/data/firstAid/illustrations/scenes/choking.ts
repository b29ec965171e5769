import {
  drawRod,
  drawSolid,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  getBoxPath,
  getEllipsePath,
} from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawCaption,
  drawHighlight,
  drawLeader,
  drawLeftLabel,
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
import { drawHand, drawReachingHand, poseHand } from '../parts/hand';
import { drawArm, type ArmPose } from '../parts/limbs';
import { posePortrait, poseStanding } from '../parts/poses';

const STOOPED_CASUALTY = poseStanding(
  178,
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
  const target = getTorsoPoint(STOOPED_CASUALTY, [-14, -46]);
  const supportingHand = poseHand(
    getTorsoPoint(STOOPED_CASUALTY, [12, -30]),
    -115,
    'fist',
  );
  return [
    drawFigure(
      poseStanding(
        146,
        {
          scale: 1.7,
          angleDeg: 6,
          nodDeg: 18,
          nearArm: poseHand(target, -34, 'flat'),
          farArm: supportingHand,
        },
        341,
      ),
      drawFigure(STOOPED_CASUALTY, drawHand(supportingHand, 1.7, RESCUER.skin)),
    ),
    drawArrow([214, 56], [228, 102], 8),
    drawRightLabel('5 blows', 'heel of the hand'),
  ];
}

export function drawFistPosition(): Drawing {
  const casualty = posePortrait(130, {
    view: 'front',
    expression: 'pained',
    scale: 2.2,
    hip: [130, 228],
    nearArm: { ...poseHand([110, 112], -25), elbow: [42, 148] },
    farArm: { ...poseHand([150, 112], -155), elbow: [218, 148] },
  });
  const nearArm: ArmPose = {
    ...poseHand([131, 186], 0, 'fist'),
    elbow: [76, 184],
  };
  const farArm: ArmPose = { ...poseHand([156, 184], 180), elbow: [190, 184] };
  const root = { character: RESCUER, scale: 2.2, bendSign: 1 };
  return [
    drawFigure({
      ...casualty,
      character: RESCUER,
      expression: 'calm',
      hip: [130, 226],
      angleDeg: 10,
      nearArm,
      farArm,
    }),
    drawFigure(casualty),
    drawArm({ ...root, at: [80, 178] }, nearArm, 'forearm'),
    drawArm({ ...root, at: [190, 176] }, farArm, 'forearm'),
    drawHand(nearArm, 2.2, RESCUER.skin),
    drawHighlight([129, 185], 20),
    drawLeader([250, 211], [130, 211]),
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
    elbow: [212, 186],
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
    drawArrow([272, 152], [206, 156]),
    drawRightLabel('5 thrusts', 'centre of the chest'),
  ];
}

export function drawSelfThrusts(): Drawing {
  const casualty = poseStanding(
    84,
    { character: CASUALTY, scale: 1.7, angleDeg: 50, expression: 'shouting' },
    322,
  );
  const [x, y] = getTorsoPoint(casualty, [20, -20]);
  return [
    drawSolid(getBoxPath([x, y + 60], 16, 120), 'wood'),
    drawFigure(
      {
        ...casualty,
        nearArm: poseHand([x + 74, y + 26], 85, 'flat'),
        farArm: poseHand([x + 90, y + 22], 80, 'flat'),
      },
      drawSolid(getEllipsePath([x, y], 17), 'wood'),
    ),
    drawHighlight([x, y], 22),
    drawArrow([52, 68], [84, 112]),
    drawRightLabel('Onto a rail or log', 'just above the navel'),
  ];
}

/** The baby lies head down along the forearm of a seated rescuer. */
function drawBabyOnForearm(isFaceUp: boolean): Drawing {
  const limbs: Partial<Pose> = isFaceUp
    ? { nearLeg: { ankle: [76, 112] }, farLeg: { ankle: [80, 102] } }
    : { nearArm: poseHand([206, 214], 70), nearLeg: { ankle: [82, 150] } };
  const baby: Pose = {
    character: BABY,
    scale: 1.35,
    hip: [140, 130],
    angleDeg: 108,
    isMirrored: isFaceUp,
    expression: 'pained',
    ...limbs,
  };
  return [
    drawRod('M-20 190 250 240 262 320', RESCUER.trousers, 54),
    drawReachingHand(
      isFaceUp ? poseHand([230, 186], 2) : poseHand([178, 180], 8),
      3,
      16,
    ),
    drawFigure(baby),
    drawReachingHand(
      poseHand(
        getTorsoPoint(baby, isFaceUp ? [10, -37] : [-10, -44]),
        104,
        'pressing',
      ),
      3,
      80,
    ),
  ];
}

export function drawBabyBackBlows(): Drawing {
  return [
    drawBabyOnForearm(false),
    drawArrow([189, 42], [197, 90]),
    drawLeftLabel('5 back blows', 'face down, head low'),
  ];
}

export function drawBabyChestThrusts(): Drawing {
  return [
    drawBabyOnForearm(true),
    drawArrow([184, 42], [192, 90]),
    drawLeftLabel('5 chest thrusts', 'face up, head low'),
  ];
}

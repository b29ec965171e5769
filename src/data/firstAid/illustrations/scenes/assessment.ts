import {
  applyTransform,
  drawSolid,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  drawArrow,
  drawCaption,
  drawDashedLine,
  drawDimension,
  drawLabel,
  drawLeftLabel,
  drawRightLabel,
  drawSpeech,
  drawTimer,
  drawWaves,
} from '../parts/annotations';
import { PHONE } from '../parts/equipment';
import {
  drawFigure,
  drawPosedHead,
  getHeadPoint,
  getTorsoPoint,
} from '../parts/figure';
import { poseHand } from '../parts/hand';
import type { LegPose } from '../parts/limbs';
import {
  poseKneeling,
  poseLeaningOver,
  poseLying,
  poseStanding,
} from '../parts/poses';
import { BACKPACK, BLANKET, GROUND, MAT, ROCK } from '../parts/scenery';

export function drawCheckDanger(): Drawing {
  return [
    GROUND,
    drawSolid('M365 20 330 34 318 80 326 120 304 165 300 208H365Z', 'metal'),
    applyTransform({ at: [296, 84], angleDeg: 30, scale: 0.5 }, ROCK),
    applyTransform({ at: [282, 128], angleDeg: -20, scale: 0.65 }, ROCK),
    strokePath('M304 62l4-12M282 102l4-12M292 106l3-9', 'dangerText', 2.4),
    drawFigure(poseLying({ scale: 0.85, hip: [216, 208] })),
    drawFigure(
      poseStanding(62, {
        nodDeg: -8,
        farArm: poseHand([80, 34], -165, 'flat'),
      }),
    ),
    drawDashedLine([104, 48], [268, 78]),
    drawLabel([188, 112], 'Safe to go in?', 'look up and around', 'middle'),
  ];
}

export function drawResponseCheck(casualty = poseLying()): Drawing {
  const [x, y] = getTorsoPoint(casualty, [3, -46]);
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        x + 46,
        {
          isMirrored: true,
          angleDeg: -52,
          nodDeg: -10,
          expression: 'shouting',
          nearArm: poseHand([x + 6, y - 3], 135),
          farArm: poseHand([x - 2, y - 12], 115),
        },
        208,
      ),
      drawFigure(casualty),
    ),
    drawSpeech([88, 34], [x - 26, 100], 'Are you OK?'),
  ];
}

export function drawCallForHelp(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        236,
        {
          isMirrored: true,
          angleDeg: -6,
          expression: 'shouting',
          nearArm: poseHand([218, 96], -130, 'fist'),
          farArm: poseHand([240, 172], 150, 'flat'),
        },
        208,
      ),
      drawFigure(poseLying({ expression: 'calm' })),
      applyTransform({ at: [214, 82], angleDeg: -15, scale: 1.15 }, PHONE),
    ),
    drawWaves([204, 66], -135),
    drawLeftLabel('Call on speaker', 'say where you are'),
  ];
}

/** The rescuer's cheek is over the mouth, and she looks along the chest. */
export function drawBreathingCheck(duration: string, caption: string): Drawing {
  const casualty = poseLying({ scale: 2.3, hip: [290, 196], nodDeg: -20 });
  const hiddenLeg: LegPose = { knee: [120, 190], ankle: [190, 196] };
  const rescuer = poseLeaningOver(100, {
    scale: 2.2,
    hip: [100, 188],
    angleDeg: 4,
    torsoLength: 0.55,
    headView: 'side',
    nodDeg: 24,
    nearLeg: hiddenLeg,
    farLeg: hiddenLeg,
    nearArm: {
      ...poseHand(getHeadPoint(casualty, [6, -14]), 20, 'flat'),
      elbow: [20, 160],
    },
    farArm: {
      ...poseHand(getHeadPoint(casualty, [9.5, 13]), 150, 'pointing'),
      elbow: [200, 128],
    },
  });
  return [
    GROUND,
    drawFigure(rescuer, drawFigure(casualty)),
    drawPosedHead(rescuer),
    drawArrow([238, 156], [238, 120]),
    drawCaption([252, 142], 'chest rising?', 'start'),
    drawTimer([292, 36], duration, caption),
    drawLeftLabel('Look, listen, feel'),
  ];
}

export function drawHeadToToe(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseLeaningOver(190, {
        nearArm: poseHand([160, 184], 110),
        farArm: poseHand([222, 190], 70),
      }),
      drawFigure(poseLying({ expression: 'calm' })),
    ),
    drawArrow([60, 229], [316, 229]),
    drawLeftLabel('Head to toe', 'look and feel'),
  ];
}

export function drawKeepWarm(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        180,
        {
          isMirrored: true,
          angleDeg: -46,
          nearArm: poseHand([120, 180], 140, 'fist'),
          farArm: poseHand([112, 172], 140, 'fist'),
        },
        208,
      ),
      MAT,
      drawFigure(poseLying({ expression: 'calm' })),
      BLANKET,
    ),
    drawArrow([216, 198], [160, 196]),
    drawRightLabel('Cover them', 'and insulate below'),
  ];
}

export function drawMonitor(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        150,
        {
          isMirrored: true,
          angleDeg: -24,
          nodDeg: 18,
          nearArm: poseHand([124, 176], 160, 'flat'),
          farArm: poseHand([160, 176], 140, 'flat'),
        },
        208,
      ),
      MAT,
      drawFigure(poseLying({ expression: 'calm' })),
    ),
    drawDashedLine([132, 90], [84, 172]),
    drawTimer([292, 40], 'Every 5 min', 'breathing? alert?'),
  ];
}

export function drawLayOnMat(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(
        176,
        {
          isMirrored: true,
          angleDeg: -40,
          nearArm: poseHand([174, 188], 100, 'pinch'),
          farArm: poseHand([104, 186], 135, 'pinch'),
        },
        208,
      ),
      MAT,
      drawFigure(poseLying({ expression: 'pained' })),
    ),
    drawRightLabel('Flat, on a mat', 'loosen collar and belt'),
  ];
}

export function drawRaiseLegs(): Drawing {
  return [
    GROUND,
    MAT,
    applyTransform({ at: [244, 197], angleDeg: 90, scale: 1.3 }, BACKPACK),
    drawFigure(
      poseLying({
        hip: [168, 200],
        expression: 'calm',
        nearLeg: { ankle: [290, 166] },
        farLeg: { ankle: [288, 161] },
      }),
    ),
    drawDimension([326, 170], [326, 216]),
    drawArrow([232, 146], [232, 108]),
    drawLabel([344, 66], '30 cm (12 in)', 'only if not injured', 'end'),
  ];
}

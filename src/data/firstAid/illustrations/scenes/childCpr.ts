import {
  applyTransform,
  drawHairline,
  drawOutline,
  drawSolid,
  fillPath,
  strokePath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import type { Transform } from '../../../../domain/illustration/geometry';
import { getEllipsePath } from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawHighlight,
  drawImpact,
  drawLabel,
  drawLeftLabel,
  drawRightLabel,
  drawTimer,
} from '../parts/annotations';
import { BABY, CHILD } from '../parts/characters';
import { ELECTRODE_PAD } from '../parts/equipment';
import {
  drawFigure,
  getHeadTransform,
  getTorsoPoint,
  getTorsoTransform,
  type Pose,
} from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseLeaningOver, poseLying, posePortrait } from '../parts/poses';
import { GROUND } from '../parts/scenery';
import { drawChinLift, drawRescueBreaths } from './adultCpr';
import { drawResponseCheck } from './assessment';

const LYING_CHILD = poseLying({ character: CHILD, scale: 1, hip: [170, 204] });
const LYING_BABY = poseLying({ character: BABY, scale: 1.5, hip: [206, 192] });
const CHILD_CLOSE_UP = poseLying({
  character: CHILD,
  scale: 2.3,
  hip: [326, 188],
  nodDeg: -18,
});

export function drawChildResponse(): Drawing {
  return drawResponseCheck(LYING_CHILD);
}

export function drawChildAirway(): Drawing {
  return [
    drawChinLift(CHILD_CLOSE_UP, 3),
    drawArrow([54, 160], [62, 210], -14),
    drawTimer([164, 36], '10 s', 'tilt, lift, look'),
  ];
}

export function drawChildBreaths(breathCount: number): Drawing {
  return drawRescueBreaths(breathCount, CHILD_CLOSE_UP);
}

export function drawChildCompressions(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseLeaningOver(108, {
        scale: 1.7,
        hip: [108, 134],
        nearArm: poseHand([66, 182], 95),
        farArm: { ...poseHand([136, 183], 90, 'pressing'), elbow: [137, 122] },
      }),
      drawFigure(poseLying({ character: CHILD, scale: 1.35, hip: [190, 200] })),
    ),
    drawArrow([186, 96], [186, 164]),
    drawLabel([206, 122], 'About 5 cm', 'heel of one hand'),
  ];
}

export function drawBabyResponse(): Drawing {
  return [
    GROUND,
    drawFigure({ ...LYING_BABY, scale: 1.7, hip: [186, 186] }),
    drawReachingHand(poseHand([292, 184], 130, 'pointing'), 3.2),
    drawImpact([280, 162], -110),
    drawLeftLabel('Tap the sole', 'and call to the baby'),
  ];
}

export function drawBabyAirway(): Drawing {
  return [
    drawChinLift({ ...LYING_BABY, scale: 1.8, hip: [268, 186] }, 3.2),
    drawTimer([158, 36], '10 s', 'head level'),
  ];
}

export function drawBabyBreaths(breathCount: number): Drawing {
  return drawRescueBreaths(breathCount, {
    ...LYING_BABY,
    scale: 1.3,
    hip: [246, 196],
  });
}

export function drawBabyCompressions(): Drawing {
  const baby: Pose = {
    character: { ...BABY, top: 'lightSkin' },
    view: 'front',
    expression: 'unconscious',
    scale: 1.6,
    hip: [180, 182],
    nearArm: { ...poseHand([112, 62], -95, 'fist'), elbow: [116, 100] },
    farArm: { ...poseHand([248, 62], -85, 'fist'), elbow: [244, 100] },
    nearLeg: { knee: [146, 216], ankle: [160, 254] },
    farLeg: { knee: [214, 216], ankle: [200, 254] },
  };
  const hand = drawReachingHand(poseHand([-40, 0], -12), 3.6, -25);
  const thumb = [
    drawOutline(strokePath('M-34 2-16-2-5-12', 'darkSkin', 10)),
    strokePath('M-46 4-16-2-5-12', 'darkSkin', 10),
  ];
  const sides: Transform[] = [
    { at: [180, 134] },
    { at: [180, 134], scale: [-1, 1] },
  ];
  return [
    sides.map((side) => applyTransform(side, hand)),
    drawFigure(baby),
    applyTransform(
      getTorsoTransform(baby),
      drawSolid('M-17-8H17V0Q6 2 4 12H-4Q-6 2-17 0Z', 'dressing'),
    ),
    drawHighlight([180, 122], 17),
    sides.map((side) => applyTransform(side, thumb)),
    drawLeftLabel('Two thumbs'),
    drawRightLabel('About 4 cm'),
  ];
}

export function drawChildAedPads(): Drawing {
  const front = posePortrait(96, {
    character: { ...CHILD, top: 'lightSkin' },
    view: 'front',
    expression: 'unconscious',
    scale: 1.9,
    hip: [96, 232],
  });
  const back: Pose = { ...front, hip: [264, 232] };
  return [
    drawFigure(front),
    drawFigure(back),
    applyTransform(
      getHeadTransform(back),
      fillPath(getEllipsePath([0, 9], 5.5), 'lightSkin'),
      drawSolid(
        'M-10.5-2C-13-20 13-20 10.5-2Q10 10 0 10T-10.5-2Z',
        'lightHair',
      ),
    ),
    applyTransform(
      getTorsoTransform(back),
      drawHairline('M-9-50q2 9-4 14M9-50q-2 9 4 14M0-30v18'),
    ),
    applyTransform({ at: getTorsoPoint(front, [0, -39]) }, ELECTRODE_PAD),
    applyTransform({ at: getTorsoPoint(back, [0, -42]) }, ELECTRODE_PAD),
    drawLabel([96, 28], 'Chest', '', 'middle'),
    drawLabel([264, 28], 'Back', '', 'middle'),
  ];
}

import {
  drawHairline,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  drawArrow,
  drawCaption,
  drawDashedLine,
  drawHighlight,
  drawLabel,
  drawLeader,
  drawLeftLabel,
  drawRightLabel,
} from '../parts/annotations';
import { HELPER } from '../parts/characters';
import { drawDetailedEye, drawFaceCloseUp } from '../parts/closeUps';
import { drawFigure, getHeadPoint } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import { poseKneeling, poseLeaningOver, poseLying } from '../parts/poses';
import { GROUND } from '../parts/scenery';

export function drawHoldHead(): Drawing {
  const casualty = poseLying({
    scale: 1.6,
    hip: [302, 197],
    expression: 'calm',
  });
  return [
    GROUND,
    drawFigure(
      poseKneeling(116, {
        scale: 1.6,
        angleDeg: 44,
        nearArm: poseHand([166, 198], 15),
        farArm: poseHand([166, 184], 15),
      }),
      drawFigure(casualty),
    ),
    drawRightLabel('A hand on each side', 'hold it as you found it'),
  ];
}

export function drawLiftJaw(): Drawing {
  const casualty = poseLying({ scale: 4, hip: [480, 164] });
  return [
    GROUND,
    drawFigure(casualty),
    drawReachingHand(
      poseHand(getHeadPoint(casualty, [-2.5, 10]), -14, 'pointing'),
      4,
      8,
    ),
    drawArrow([226, 104], [226, 58]),
    drawLeftLabel('Lift the jaw', 'keep the neck still'),
    drawCaption([180, 233], 'fingers behind the corners of the jaw'),
  ];
}

export function drawLogRoll(): Drawing {
  const casualty = poseLying({
    view: 'front',
    scale: 1.2,
    hip: [226, 192],
  });
  return [
    GROUND,
    drawFigure(
      poseKneeling(84, {
        character: HELPER,
        scale: 1.25,
        angleDeg: 36,
        nearArm: poseHand([122, 204], 0),
        farArm: { ...poseHand([126, 179], 5, 'flat'), isInFront: true },
      }),
      drawFigure(
        poseLeaningOver(204, {
          scale: 1.25,
          hip: [204, 146],
          nearArm: poseHand([168, 160], 100),
          farArm: poseHand([234, 172], 80),
        }),
        drawFigure(casualty),
      ),
    ),
    drawDashedLine([152, 192], [348, 192]),
    drawArrow([280, 120], [296, 166], 22),
    drawLeftLabel('Head, neck and body in line', 'onto their side'),
  ];
}

export function drawCheckPupils(): Drawing {
  return [
    drawFaceCloseUp(
      116,
      drawDetailedEye([-4.2, 0], 0.4),
      drawDetailedEye([4.2, 0], 1.1),
      drawHairline('M-2.6 9q2.6-1 5.2 0'),
    ),
    drawHighlight([140, 107], 23),
    drawLabel([208, 104], 'Unequal pupils', 'are an emergency'),
    drawLeader([202, 104], [163, 106]),
  ];
}

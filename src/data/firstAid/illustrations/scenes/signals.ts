import {
  applyTransform,
  drawRod,
  drawSolid,
  fillPath,
  type Drawing,
} from '../../../../domain/illustration/drawing';
import {
  transformPoint,
  type Transform,
} from '../../../../domain/illustration/geometry';
import {
  getBoxPath,
  getEllipsePath,
} from '../../../../domain/illustration/paths';
import {
  drawArrow,
  drawDashedLine,
  drawLabel,
  drawWaves,
} from '../parts/annotations';
import { RESCUER } from '../parts/characters';
import { drawFigure } from '../parts/figure';
import { poseHand } from '../parts/hand';
import { posePortrait, poseStanding } from '../parts/poses';
import { GROUND, PINE, SUN } from '../parts/scenery';

const WHISTLE = [
  drawSolid('M0-4H30A11 11 0 1 1 20 4H0Z', 'blanket'),
  fillPath('M14-4h6v4h-6Z', 'outline'),
];

const HELICOPTER = [
  drawRod('M-46-24H46M0-24v8M-24 24H20M-12 16v8M10 16v8M64-16v18', 'gear', 2),
  drawSolid(
    'M-30 6Q-28-16 0-16Q16-16 24-8L64-8V-3L22 6Q16 17-10 17Q-30 17-30 6Z',
    'blood',
  ),
  drawSolid('M-26 2Q-22-11-6-11V2Z', 'ice'),
];

/** Seen from the front. */
const AEROPLANE = [
  drawRod('M0-10V-34M-24-12H24M-10 12l-8 14M10 12l8 14', 'metal', 3),
  drawRod('M-92-8H92', 'dressing', 7),
  drawSolid(getEllipsePath([0, 2], 16), 'blood'),
  drawSolid('M-11-3Q0-16 11-3Z', 'ice'),
  drawRod('M-16 14 16 0', 'gear', 2),
];

function drawArmsRaised(x: number, scale: number): Drawing {
  const ground: Transform = { at: [x, 226], scale };
  return drawFigure(
    poseStanding(
      x,
      {
        view: 'front',
        scale,
        nearArm: poseHand(transformPoint(ground, [-58, -203]), -127),
        farArm: poseHand(transformPoint(ground, [58, -203]), -53),
      },
      226,
    ),
  );
}

function drawSignalPattern(signalCount: number, noun: string): Drawing {
  return [
    drawLabel(
      [262, 176],
      `${signalCount} ${noun}`,
      'pause, then repeat',
      'middle',
    ),
    Array.from({ length: signalCount }, (_, index) =>
      fillPath(
        getEllipsePath([262 + 24 * (index - (signalCount - 1) / 2), 214], 8),
        'arrow',
      ),
    ),
  ];
}

export function drawWhistleBlasts(blastCount: number): Drawing {
  return [
    drawFigure(
      posePortrait(86, {
        character: RESCUER,
        nearArm: poseHand([146, 94], -95, 'pinch'),
      }),
      applyTransform({ at: [116, 82] }, WHISTLE),
    ),
    applyTransform({ at: [166, 76], scale: 2 }, drawWaves([0, 0], -10)),
    drawSignalPattern(blastCount, 'blasts'),
  ];
}

export function drawLightFlashes(flashCount: number): Drawing {
  return [
    drawFigure(
      posePortrait(66, {
        character: RESCUER,
        nearArm: poseHand([156, 112], -80, 'fist'),
      }),
      applyTransform(
        { at: [160, 108], angleDeg: -14 },
        fillPath('M36-11 230-56V56L36 11Z', 'light', 0.6),
        drawSolid('M-28-7H20L36-12V12L20 7H-28Z', 'gear'),
      ),
    ),
    drawSignalPattern(flashCount, 'flashes'),
  ];
}

export function drawActivateBeacon(): Drawing {
  return [
    GROUND,
    drawRod('M96 130V48', 'gear', 4),
    drawSolid(getBoxPath([112, 172], 62, 96, 14), 'light'),
    drawSolid(getEllipsePath([112, 160], 15), 'blood'),
    drawSolid(getBoxPath([112, 198], 34, 10), 'gear'),
    drawWaves([96, 42], -90),
    drawArrow([200, 160], [150, 160]),
    drawLabel([344, 84], 'Switch on, leave on', 'aerial up, open sky', 'end'),
  ];
}

export function drawAimMirror(): Drawing {
  return [
    applyTransform({ at: [196, 34], scale: 0.8 }, SUN),
    fillPath('M98 110 300 56V90Z', 'light', 0.6),
    applyTransform({ at: [314, 74], scale: 0.55 }, HELICOPTER),
    drawFigure(
      posePortrait(52, {
        character: RESCUER,
        scale: 2,
        hip: [52, 264],
        nearArm: poseHand([98, 122], -90, 'pinch'),
        farArm: poseHand([186, 86], -70, 'pointing'),
      }),
    ),
    drawSolid(getEllipsePath([98, 110], 5, 14), 'ice'),
    drawDashedLine([176, 48], [104, 104]),
    drawLabel(
      [344, 184],
      'Light on your fingers',
      'fingers on the rescuer',
      'end',
    ),
  ];
}

export function drawGroundSymbols(): Drawing {
  return [
    fillPath('M0 56Q180 44 360 56V240H0Z', 'ground'),
    [24, 58, 300, 336].map((x) =>
      applyTransform({ at: [x, 60], scale: 0.5 }, PINE),
    ),
    [
      'M48 88 92 178',
      'M136 88 92 178',
      'M222 88 312 178',
      'M312 88 222 178',
    ].map((path) => drawRod(path, 'blanket', 13)),
    drawFigure(poseStanding(178, { view: 'front', scale: 0.34 }, 168)),
    drawLabel([92, 216], 'Need help', '', 'middle'),
    drawLabel([266, 216], 'Need medical help', '', 'middle'),
  ];
}

export function drawSignalHelicopter(): Drawing {
  return [
    GROUND,
    applyTransform({ at: [270, 54] }, HELICOPTER),
    drawArmsRaised(120, 0.98),
    drawLabel([344, 150], 'Y for yes', 'we need help', 'end'),
  ];
}

export function drawAircraftReply(): Drawing {
  return [
    GROUND,
    applyTransform({ at: [200, 76], angleDeg: -14 }, AEROPLANE),
    drawArrow([92, 76], [98, 130], -12),
    drawArrow([312, 72], [302, 20], -12),
    drawArmsRaised(50, 0.42),
    drawLabel([220, 160], 'Wings rock', 'message understood', 'middle'),
  ];
}

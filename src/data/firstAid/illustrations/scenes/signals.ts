import {
  applyTransform,
  drawRod,
  drawSolid,
  fillPath,
  strokePath,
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
  drawLabel,
  drawLeftLabel,
  drawRightLabel,
  drawSpeech,
  drawWaves,
} from '../parts/annotations';
import { HELPER, RESCUER } from '../parts/characters';
import { drawFigure } from '../parts/figure';
import { drawReachingHand, poseHand } from '../parts/hand';
import type { Expression } from '../parts/head';
import {
  poseKneeling,
  poseLying,
  posePortrait,
  poseStanding,
} from '../parts/poses';
import { GROUND, PINE } from '../parts/scenery';

/** Centred, with the talk button on its left. */
const RADIO = [
  drawRod('M16-48V-92', 'gear', 7),
  drawSolid(getBoxPath([-14, -52], 13, 14), 'metal'),
  drawSolid(getBoxPath([-30, -14], 10, 28), 'blanket'),
  drawSolid(getBoxPath([0, 0], 58, 98, 10), 'gear'),
  drawSolid(getBoxPath([0, -24], 42, 28), 'surface'),
  strokePath('M-16 4H16M-16 13H16M-16 22H16', 'metal', 2.5),
];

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

function drawRadioOperator(expression: Expression): Drawing {
  return drawFigure(
    posePortrait(52, {
      character: RESCUER,
      hip: [52, 290],
      expression,
      nearArm: poseHand([116, 146], -60, 'fist'),
    }),
    applyTransform({ at: [116, 128], scale: 0.55 }, RADIO),
  );
}

function drawTransmission(centreY: number, ...lines: string[]): Drawing {
  return [
    drawRadioOperator('shouting'),
    drawSpeech([252, centreY], [140, 116], ...lines),
  ];
}

export function drawPickChannel(): Drawing {
  return [
    applyTransform({ at: [190, 156], scale: 1.5 }, RADIO),
    drawLabel([190, 127], 'CH 16', '', 'middle'),
    drawReachingHand(poseHand([166, 74], 25, 'pinch'), 4),
    drawReachingHand(poseHand([218, 198], 185, 'fist'), 5, 200),
    drawRightLabel('Channel 16', 'on marine VHF'),
  ];
}

export function drawCallMayday(): Drawing {
  return [
    drawTransmission(
      92,
      'Mayday, Mayday,',
      'Mayday. This is',
      '(name, 3 times)',
    ),
    drawWaves([125, 72], -90),
    drawLabel([170, 196], 'Hold the button', 'while you speak'),
  ];
}

export function drawGivePosition(): Drawing {
  return [
    drawTransmission(
      56,
      'Mayday, (name).',
      'My position is',
      '(digit by digit)',
    ),
    drawSolid(getBoxPath([250, 176], 64, 112, 10), 'gear'),
    fillPath(getBoxPath([250, 176], 54, 98, 5), 'ice'),
    drawSolid('M250 168C228 142 238 134 250 134S272 142 250 168Z', 'blood'),
    strokePath('M230 180h10m6 0h24M230 191h17m6 0h17', 'outline', 4),
    drawReachingHand(poseHand([236, 220], -20, 'fist'), 3.6),
  ];
}

export function drawDescribeEmergency(): Drawing {
  return [
    GROUND,
    drawFigure(
      poseKneeling(250, {
        character: HELPER,
        scale: 0.8,
        isMirrored: true,
        nearArm: poseHand([230, 206], 140),
        farArm: poseHand([226, 204], 140),
      }),
      drawFigure(
        poseLying({ scale: 0.9, hip: [256, 216], expression: 'pained' }),
      ),
    ),
    drawTransmission(
      64,
      '(What happened.)',
      'We need (help).',
      'We are (number).',
      'Over.',
    ),
  ];
}

export function drawListenForReply(): Drawing {
  return [
    applyTransform({ at: [190, 156], scale: 1.5 }, RADIO),
    drawReachingHand(poseHand([104, 136], -10, 'pointing'), 4),
    drawArrow([134, 100], [92, 100]),
    applyTransform({ at: [240, 164], scale: 2 }, drawWaves([0, 0], 0)),
    drawLeftLabel('Let go to listen'),
  ];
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

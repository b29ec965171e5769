import type {
  KnotDiagram,
  Pole,
  RopePoint,
} from '../../../domain/knots/KnotDiagram';
import { parsePoints } from '../../../domain/knots/ropePoints';
import { clamp } from '../../../utils/numbers';
import { buildSteps, createPole, createViewport } from './buildSteps';
import { traceCloveHitch } from './traceCloveHitch';

const ROPE_WIDTH = 2.8;
const POLE_RADIUS = 6.5;
const HITCH_SIZE = {
  poleRadius: POLE_RADIUS,
  ropeWidth: ROPE_WIDTH,
  pitchRatio: 1.3,
};
const VIEW_ROTATION_RAD = 1.1;
/** The horizontal run of a spread leg per unit of height. */
const LEG_SLOPE = 0.42;

function createUprightPole(x: number): Pole {
  return createPole(`${x},-56 ${x},110`, POLE_RADIUS);
}

/** Turns the lashing to an oblique view, and slants the poles at `±outerX` in opposite directions. */
function spreadLegs(
  points: readonly RopePoint[],
  poles: readonly Pole[],
  outerX: number,
): Pick<KnotDiagram, 'ropes' | 'poles'> {
  function transformPoint({ x, y, depth }: RopePoint): RopePoint {
    const slope = LEG_SLOPE * clamp(x / (outerX - POLE_RADIUS), -1, 1);
    return {
      x:
        x * Math.cos(VIEW_ROTATION_RAD) -
        depth * Math.sin(VIEW_ROTATION_RAD) +
        slope * y,
      y,
      depth:
        x * Math.sin(VIEW_ROTATION_RAD) + depth * Math.cos(VIEW_ROTATION_RAD),
    };
  }

  return {
    ropes: [{ points: points.map(transformPoint), width: ROPE_WIDTH }],
    poles: poles.map(({ start, end, radius }) => ({
      start: transformPoint(start),
      end: transformPoint(end),
      radius,
    })),
  };
}

/** One turn around the wraps in the gap at `x`: up the front and down the back. */
function traceFrappingTurn(x: number, halfHeight: number): RopePoint[] {
  const y = halfHeight;
  return parsePoints(
    `${x},${y},3 ${x},${y - 3},11 ${x},0,12 ${x},${3 - y},11 ${x},${-y},2 ${x + 0.5},${3 - y},-11 ${x + 1},0,-12.5 ${x + 2},${y - 3},-11`,
  );
}

function traceShearWrap(y: number): RopePoint[] {
  return parsePoints(
    `0,${y},8 10,${y},8 18,${y + 0.7} 10,${y + 1.4},-8 -10,${y + 1.8},-8 -18,${y + 2.4} -10,${y + 3},8`,
  );
}

const SHEAR_POLES = [-10, 10].map(createUprightPole);
const SHEAR_PATHS = {
  start: [
    ...parsePoints('-25,-27,5'),
    ...traceCloveHitch({
      ...HITCH_SIZE,
      center: { x: -10, y: -25, depth: 0 },
      axisDeg: 90,
      wrapDeg: 0,
    }),
    ...parsePoints('3,-22,8'),
  ],
  wraps: [
    ...parsePoints(
      '11,-17,8 18,-11.5 10,-9,-8 -10,-8.7,-8 -18,-8.1 -10,-7.5,8',
    ),
    ...[-7.5, -4.5, -1.5, 1.5, 4.5].flatMap(traceShearWrap),
  ],
  fraps: [
    ...parsePoints('0,7.5,8 10,7.5,8 18,8.5 10,11,-8 1,14,-4'),
    ...traceFrappingTurn(-1.5, 15),
    ...traceFrappingTurn(1.5, 15),
    ...parsePoints('2,18,-4 0,22,1'),
  ],
  finish: [
    ...traceCloveHitch({
      ...HITCH_SIZE,
      center: { x: 10, y: 25, depth: 0 },
      axisDeg: 90,
      wrapDeg: 0,
    }),
    ...parsePoints('27,27,5'),
  ],
};

export const SHEAR_LASHING_STEPS = buildSteps(
  {
    ropeWidth: ROPE_WIDTH,
    viewport: createViewport(0, 0, 76),
    poles: SHEAR_POLES,
  },
  [
    {
      title: 'Tie a clove hitch',
      requiredKnotId: 'cloveHitch',
      text: 'Lay two poles side by side with their feet level. Tie a clove hitch near the top of one.',
      path: SHEAR_PATHS.start,
      viewport: createViewport(-4, -24, 54),
    },
    {
      title: 'Wrap both poles',
      text: 'Make six or more turns around both poles. Keep them snug, with a little room between the poles.',
      path: SHEAR_PATHS.wraps,
    },
    {
      title: 'Wind between the poles',
      text: 'Pass the rope between the poles and wind it twice around the wraps. Pull it tight.',
      path: SHEAR_PATHS.fraps,
    },
    {
      title: 'Finish on the other pole',
      requiredKnotId: 'cloveHitch',
      text: 'Tie a clove hitch on the second pole, close to the wraps.',
      path: SHEAR_PATHS.finish,
    },
    {
      title: 'Spread the legs',
      text: 'Open the poles like scissors. This tightens the lashing.',
      ...spreadLegs(Object.values(SHEAR_PATHS).flat(), SHEAR_POLES, 10),
      viewport: createViewport(0, 2, 116),
      arrows: ['-33,36 -46,31', '36,40 49,35'],
    },
  ],
);

/** One pass across the three poles and back, on alternate sides of each. */
function traceTripodWeave(y: number): RopePoint[] {
  return parsePoints(`-10,${y} 0,${y},-8 10,${y} 20,${y},8 28,${y + 1.7} 20,${y + 3.5},-8
    10,${y + 3.5} 0,${y + 3.5},8 -10,${y + 3.5} -20,${y + 3.5},-8 -28,${y + 5.2} -20,${y + 7},8`);
}

const TRIPOD_POLES = [-20, 0, 20].map(createUprightPole);
const TRIPOD_PATHS = {
  start: [
    ...parsePoints('-35,-34,5'),
    ...traceCloveHitch({
      ...HITCH_SIZE,
      center: { x: -20, y: -32, depth: 0 },
      axisDeg: 90,
      wrapDeg: 0,
    }),
    ...parsePoints('-9,-29,7'),
  ],
  firstWeave: [...parsePoints('-9,-22,5'), ...traceTripodWeave(-17.5)],
  weaves: [-10.5, -3.5, 3.5, 10.5].flatMap(traceTripodWeave),
  fraps: [
    ...parsePoints('-14,18,4 -12.8,19.5,-2'),
    ...[-11.5, -8.5].flatMap((x) => traceFrappingTurn(x, 22)),
    ...parsePoints('0,22,-9 7,23,-4'),
    ...[8.5, 11.5].flatMap((x) => traceFrappingTurn(x, 22)),
    ...parsePoints('12,25,-4 10,29,1'),
  ],
  finish: [
    ...traceCloveHitch({
      ...HITCH_SIZE,
      center: { x: 20, y: 32, depth: 0 },
      axisDeg: 90,
      wrapDeg: 0,
    }),
    ...parsePoints('36,34,5'),
  ],
};

export const TRIPOD_LASHING_STEPS = buildSteps(
  {
    ropeWidth: ROPE_WIDTH,
    viewport: createViewport(0, 0, 88),
    poles: TRIPOD_POLES,
  },
  [
    {
      title: 'Tie a clove hitch',
      requiredKnotId: 'cloveHitch',
      text: 'Lay three poles side by side with their feet level. Tie a clove hitch near the top of an outer one.',
      path: TRIPOD_PATHS.start,
      viewport: createViewport(-6, -26, 68),
    },
    {
      title: 'Weave across and back',
      text: 'Go under the middle pole and over the far one. Come back under the far pole, over the middle and under the first.',
      path: TRIPOD_PATHS.firstWeave,
      viewport: createViewport(-2, -20, 70),
    },
    {
      title: 'Weave five times',
      text: 'Repeat until each pole has five turns. Keep them snug, with a little room between the poles.',
      path: TRIPOD_PATHS.weaves,
    },
    {
      title: 'Wind in both gaps',
      text: 'Wind twice around the weave in the first gap, then twice in the second. Pull each turn tight.',
      path: TRIPOD_PATHS.fraps,
    },
    {
      title: 'Finish on the far pole',
      requiredKnotId: 'cloveHitch',
      text: 'Tie a clove hitch on the other outer pole.',
      path: TRIPOD_PATHS.finish,
    },
    {
      title: 'Stand it up',
      text: 'Raise the poles and cross the outer two. Swing the middle one away to make the third leg, so that its top rests in the cross.',
      ...spreadLegs(Object.values(TRIPOD_PATHS).flat(), TRIPOD_POLES, 20),
      viewport: createViewport(0, 2, 132),
      arrows: ['-41,38 -54,33', '43,44 56,39'],
    },
  ],
);

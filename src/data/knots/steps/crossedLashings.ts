import type { RopePoint } from '../../../domain/knots/KnotDiagram';
import { parsePoints } from '../../../domain/knots/ropePoints';
import { buildSteps, createPole, createViewport } from './buildSteps';
import { traceCloveHitch } from './traceCloveHitch';

const ROPE_WIDTH = 3;
const POLE_RADIUS = 8;
const HITCH_SIZE = {
  poleRadius: POLE_RADIUS,
  ropeWidth: ROPE_WIDTH,
  pitchRatio: 1.35,
};

/** Each turn lies outside the last on the crossbar, and inside it on the upright. */
function traceSquareWrap(turnIndex: number): RopePoint[] {
  const x = 10.5 + turnIndex * 3.1;
  const y = 16.7 - turnIndex * 3.1;
  return parsePoints(`${x},8,21 ${x},0,25.5 ${x},-8,21 ${x - 1.5},${1.5 - y},8 8,${-y},-5 0,${-y},-9.5 -8,${-y},-5
    ${1.5 - x},${1.5 - y},8 ${-x},-8,21 ${-x},0,25.5 ${-x},8,21 ${1.5 - x},${y - 1.5},8 -8,${y},-5 0,${y},-9.5 8,${y},-5 ${x + 1},${y - 2},5`);
}

export const SQUARE_LASHING_STEPS = buildSteps(
  {
    ropeWidth: ROPE_WIDTH,
    viewport: createViewport(0, 4, 84),
    poles: [
      createPole('0,-60 0,70', POLE_RADIUS),
      createPole('-60,0,16 70,0,16', POLE_RADIUS),
    ],
  },
  [
    {
      title: 'Tie a clove hitch',
      requiredKnotId: 'cloveHitch',
      text: 'Tie a clove hitch on the upright, just below the crossbar.',
      path: [
        ...parsePoints('-17,30,6'),
        ...traceCloveHitch({
          ...HITCH_SIZE,
          center: { x: 0, y: 28, depth: 0 },
          axisDeg: -90,
          wrapDeg: 0,
        }),
        ...parsePoints('12,25,8'),
      ],
      viewport: createViewport(0, 20, 56),
    },
    {
      title: 'Over and behind',
      text: 'Go up over the crossbar, behind the upright, down over the crossbar, and behind the upright again.',
      path: [...parsePoints('14,19,13'), ...traceSquareWrap(0)],
    },
    {
      title: 'Make three wraps',
      text: 'Follow the same path twice more. Lay each turn beside the last and pull it tight.',
      path: [1, 2].flatMap(traceSquareWrap),
    },
    {
      title: 'Wind between the poles',
      text: 'Wind twice around the wraps, behind the crossbar and in front of the upright. Pull as hard as you can.',
      path: `20,2,5 18,-8,8 11,-10,14 0,-10,12 -11,-10,14 -18,-8,8 -20,0,5 -18,8,8 -11,10,17 0,10,13 11,10,23 17,10,20 21,7,10
        23,0,5 20,-10,10 11,-13,18 0,-13,12 -11,-13,18 -20,-10,10 -23,0,5 -20,10,10 -11,13,18 0,13,13 11,13,20 20,13,17`,
    },
    {
      title: 'Finish on the crossbar',
      requiredKnotId: 'cloveHitch',
      text: 'Tie a clove hitch on the crossbar, close to the wraps.',
      path: [
        ...parsePoints('26,12,19'),
        ...traceCloveHitch({
          ...HITCH_SIZE,
          center: { x: 30, y: 0, depth: 16 },
          axisDeg: 0,
          wrapDeg: -90,
        }),
        ...parsePoints('32,-18,22'),
      ],
    },
    {
      title: 'Check it',
      text: 'Try to twist the crossbar. If it moves, retie the lashing tighter.',
      arrows: ['-35,-12 -32,-21 -26,-28'],
    },
  ],
);

/** One turn through the top and bottom angles, from the bottom, behind the poles first. */
function traceVerticalWrap(x: number): RopePoint[] {
  const y = 13 + Math.abs(x);
  return parsePoints(
    `${x - 1},${y - 2},-4 ${x - 0.5},0,-10 ${x},${2 - y},-4 ${x},${-y},8 ${x},${2 - y},20 ${x},0,26 ${x},${y - 2},20 ${x + 1},${y + 1},10`,
  );
}

/** One turn through the side angles, in front of the poles first. */
function traceHorizontalWrap(y: number): RopePoint[] {
  const x = 15 + Math.abs(y);
  return parsePoints(
    `${x},${y},8 ${x - 4},${y},23 0,${y},32 ${5 - x},${y},26 ${-x},${y},8 ${2 - x},${y - 1},-6 0,${y - 1.5},-15 ${x - 2},${y - 2},-6`,
  );
}

export const DIAGONAL_LASHING_STEPS = buildSteps(
  {
    ropeWidth: ROPE_WIDTH,
    viewport: createViewport(0, 0, 84),
    poles: [
      createPole('-56,-56 60,60', POLE_RADIUS),
      createPole('-56,56,16 60,-60,16', POLE_RADIUS),
    ],
  },
  [
    {
      title: 'Tie a timber hitch',
      requiredKnotId: 'timberHitch',
      text: 'Tie a timber hitch around both poles where they cross. Pull it until they touch.',
      path: `-11,-13,24 -7,-10.5,25 -5,-8.5,27 -3,-6.5,26 -5,-4.5,24 -7,-2.5,26 -5,-0.5,28 -3,1.5,26 -5,3.5,24 -7,5.5,26 -5,7.5,27 -2,10,24
        -1.5,15,21 -5,18,21 -8.5,15,21 -8,10,23 -5,7.5,23.5 -3,5.5,26 -5,3.5,28 -7,1.5,26 -5,-0.5,24 -3,-2.5,26 -5,-4.5,28 -7,-6.5,26 -5,-8.5,23
        -4,-14,20 -4,-17,8 -4,-14,-4 -4,0,-10 -5,14,-4 -5,16,8 -5,13.5,19 -5,16,25 -4.5,21,23`,
      viewport: createViewport(0, 2, 64),
    },
    {
      title: 'Wrap three times',
      text: 'Pull back against the hitch and make three tight turns around both poles, beside it.',
      path: [
        ...parsePoints('-3,23,14'),
        ...[0.5, 3.6, 6.7].flatMap(traceVerticalWrap),
      ],
    },
    {
      title: 'Wrap the other way',
      text: 'Make three more turns across the first ones, through the other two angles.',
      path: [
        ...parsePoints('10,21,-3 15,14,-10 19,7,-3'),
        ...[3.1, 0, -3.1].flatMap(traceHorizontalWrap),
        ...parsePoints('19,-4,2 18,-9,4'),
      ],
    },
    {
      title: 'Wind between the poles',
      text: 'Wind twice around the wraps, behind the near pole and in front of the far one. Pull as hard as you can.',
      path: `14,-13,6 3,-19,10 -11,-12,11 -18,0,10 -12,13,6 1,21,8 13,13,11 21,0,9
        16.5,-15,6 3,-22,10 -13,-14.3,11 -21,0,10 -14.3,15,6 1,24,8 15.3,15.2,11 24,2,10`,
    },
    {
      title: 'Tie a clove hitch',
      requiredKnotId: 'cloveHitch',
      text: 'Finish with a clove hitch on one pole, close to the wraps.',
      path: [
        ...parsePoints('28,-9,15'),
        ...traceCloveHitch({
          ...HITCH_SIZE,
          center: { x: 23, y: -23, depth: 16 },
          axisDeg: -45,
          wrapDeg: -135,
        }),
        ...parsePoints('13,-37,22'),
      ],
    },
    {
      title: 'Check it',
      text: 'Try to pull the poles apart. If a gap opens, retie the lashing tighter.',
      arrows: ['-33,-14 -36,0 -33,14'],
    },
  ],
);

import type { Rope, RopePoint } from '../../../domain/knots/KnotDiagram';
import { parsePoints } from '../../../domain/knots/ropePoints';
import { buildSteps, createRope, createViewport } from './buildSteps';

const CORD_WIDTH = 4;
const COIL_RADIUS = 6.5;
const MAIN_ROPE: Rope = {
  points: parsePoints('-60,0 60,0'),
  width: 8.5,
  isSecondary: true,
};

/** One half of the loop, from its lowest point up to the main rope. */
const LOOP_LEG = parsePoints(
  '-0.6,54 1,54 2,54 3,54 9.5,48 10,37 4,22,1 3,12,3',
);

function mirrorPoints(points: readonly RopePoint[]): RopePoint[] {
  return points.map((point) => ({ ...point, x: -point.x })).reverse();
}

/** One half of the coils, working outwards. The last turn ends behind the main rope. */
function traceCoils(turnCount: number, pitch: number): RopePoint[] {
  return Array.from({ length: 4 * turnCount - 1 }, (_, quarterIndex) => ({
    x: 2.4 + (pitch * quarterIndex) / 4,
    y: -COIL_RADIUS * Math.sin((quarterIndex * Math.PI) / 2),
    depth: COIL_RADIUS * Math.cos((quarterIndex * Math.PI) / 2),
  }));
}

/** Completes the symmetric cord. `active` ends on the axis of symmetry. */
function createCord(
  before: readonly RopePoint[],
  active: readonly RopePoint[],
): Rope {
  return createRope(CORD_WIDTH, {
    before,
    active: [...active, ...mirrorPoints(active).slice(1)],
    after: mirrorPoints(before),
  });
}

/** The last turn and the bridge that joins the outer coils are the moving part. */
function createWrappedCord(
  turnCount: number,
  pitch: number,
  bridgeY: number,
): Rope {
  const coils = traceCoils(turnCount, pitch);
  const outerX = 2.4 + pitch * (turnCount - 0.25);
  const bridge = [
    { x: outerX + 1.5, y: COIL_RADIUS + 1, depth: -1 },
    { x: outerX - 1, y: bridgeY - 2, depth: 5 },
    { x: 0, y: bridgeY, depth: 8 },
  ];
  return createCord(
    [...LOOP_LEG, ...coils.slice(0, -3)],
    [...coils.slice(-3), ...bridge],
  );
}

export const PRUSIK_STEPS = buildSteps(
  { ropeWidth: CORD_WIDTH, viewport: createViewport(0, 18, 88) },
  [
    {
      title: 'Lay the loop across',
      text: 'Use a closed loop of cord that is thinner than the rope. Lay a fold of it over the rope, keeping the cord’s own knot out of the fold.',
      ropes: [
        createCord(LOOP_LEG, parsePoints('4,0,6.5 7,-12,4 0,-20,3')),
        MAIN_ROPE,
      ],
      labels: [{ text: 'Fold', x: 17, y: -15 }],
    },
    {
      title: 'Pull it through itself',
      text: 'Take the fold down behind the rope. Pull the rest of the loop through it.',
      ropes: [createWrappedCord(1, 10, 18), MAIN_ROPE],
    },
    {
      title: 'Wrap again',
      text: 'Take the fold around the rope again, outside the first coils, and pull the loop through.',
      ropes: [createWrappedCord(2, 8, 18), MAIN_ROPE],
    },
    {
      title: 'Wrap a third time',
      text: 'Go around and through once more. Count six coils, none crossing another.',
      ropes: [createWrappedCord(3, 8, 18), MAIN_ROPE],
    },
    {
      title: 'Tighten and test',
      text: 'Push the coils together and pull the loop. Tug it along the rope to check that it grips.',
      ropes: [
        {
          ...createWrappedCord(3, CORD_WIDTH + 0.2, 11),
          activeRange: undefined,
        },
        MAIN_ROPE,
      ],
      viewport: createViewport(0, 23, 76),
      arrows: ['18,30 26,44'],
    },
  ],
);

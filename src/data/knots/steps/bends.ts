import type { Rope, RopePoint } from '../../../domain/knots/KnotDiagram';
import { parsePoints } from '../../../domain/knots/ropePoints';
import { buildSteps, createRope, createViewport } from './buildSteps';
import { getDressedRopes } from './getDressedRopes';

const REEF_WIDTH = 5.5;
const REEF_CROSSING = '-6,60 9,59,1 23,58,4';
const REEF_HALF_KNOT = '37,59 50,66,-4 63,72 74,68,2 78,58,4';

/** Rotates by 180° about the picture's vertical centre line. */
function flipPoints(path: string): RopePoint[] {
  return parsePoints(path).map(({ x, y, depth }) => ({
    x: 100 - x,
    y,
    depth: -depth,
  }));
}

/** Rotates by 180° about the picture's centre. */
function rotatePoints(path: string): RopePoint[] {
  return parsePoints(path).map(({ x, y, depth }) => ({
    x: 100 - x,
    y: 100 - y,
    depth,
  }));
}

function createReefRopes(before: string, active: string): Rope[] {
  return [
    createRope(REEF_WIDTH, { before, active }),
    {
      ...createRope(REEF_WIDTH, {
        before: flipPoints(before),
        active: flipPoints(active),
      }),
      isSecondary: true,
    },
  ];
}

export const REEF_STEPS = buildSteps({ ropeWidth: REEF_WIDTH }, [
  {
    title: 'Cross the ends',
    text: 'Lay end A over end B.',
    ropes: createReefRopes('-6,66 10,66', '32,64,2 50,55,4 64,43,2 73,30'),
    labels: [
      { text: 'A', x: 77, y: 23 },
      { text: 'B', x: 23, y: 23 },
    ],
  },
  {
    title: 'Tuck it under',
    text: 'Wrap A under B and up again, as you start a shoelace.',
    ropes: createReefRopes(REEF_CROSSING, `${REEF_HALF_KNOT} 79,46,3 79,36`),
    labels: [
      { text: 'A', x: 79, y: 29 },
      { text: 'B', x: 21, y: 29 },
    ],
  },
  {
    title: 'Cross them again',
    text: 'Bring the ends back together and lay A over B. The same end goes on top both times.',
    ropes: createReefRopes(
      `${REEF_CROSSING} ${REEF_HALF_KNOT}`,
      '75,46,4 64,38,4 50,32,4 33,22,2',
    ),
    labels: [
      { text: 'A', x: 26, y: 18 },
      { text: 'B', x: 74, y: 18 },
    ],
  },
  {
    title: 'Tuck it under again',
    text: 'Wrap A under B and out through the loop.',
    ropes: createReefRopes(
      `${REEF_CROSSING} ${REEF_HALF_KNOT} 78,42,4`,
      '74,32,2 63,28 50,34,-4 37,41 23,42,4 7,41,1',
    ),
    labels: [
      { text: 'A', x: 8, y: 34 },
      { text: 'B', x: 92, y: 34 },
    ],
  },
  {
    title: 'Tighten',
    text: 'Pull both sides. Each end must lie flat beside its own rope. If the ends stick out crosswise, retie it.',
    ropes: getDressedRopes('reef'),
    viewport: createViewport(0, 0, 68),
    arrows: ['-17,17 -29,17', '17,17 29,17'],
  },
]);

export const SHEET_BEND_STEPS = buildSteps(
  { ropeWidth: 4.6, secondaryRopeWidth: 6 },
  [
    {
      title: 'Fold the thick rope',
      text: 'Fold back the end of the thicker rope and hold the fold closed.',
      secondaryPath: '-6,60 20,60 45,62 68,63 80,50 68,37 45,38 26,40 10,40',
      labels: [{ text: 'Short end', x: 16, y: 32 }],
    },
    {
      title: 'Up through the fold',
      text: 'Bring the other rope up through the fold from behind.',
      path: '106,52 93,52,-2 80,52,-6 68,51,-1 57,50,6 47,47,6',
    },
    {
      title: 'Around the back',
      text: 'Take it over the short end first, then behind both sides of the fold.',
      path: '41,38,6 34,28 27,39,-6 27,50,-6 29,61,-6 38,74',
    },
    {
      title: 'Tuck under itself',
      text: 'Bring the end across the front and slide it under its own rope. It stays on top of the fold.',
      path: '50,63,6 57,50 60,37,6 62,20,2',
    },
    {
      title: 'Tighten',
      text: 'Hold the fold and pull the thinner rope. Check that both short ends are on the same side.',
      ropes: getDressedRopes('sheetBend'),
      viewport: createViewport(0, 0, 64),
      arrows: ['-16,17 -28,17', '16,17 28,17'],
    },
  ],
);

const FISHERMANS_WIDTH = 4.2;
const FISHERMANS_LEAD = '-14,47 20,47 50,47 82,47';
const FISHERMANS_FIRST_TURN =
  '90,48,3 93,55,6 93,63,5 89,69 85,61,-6 84,46,-6 81,37 77,46,6 76,61,6';
const FISHERMANS_SECOND_TURN = '73,69 69,61,-6 68,46,-6 63,37 57,45,6 57,54,5';
const FISHERMANS_TUCK = '62,59.5,2 70,60 86,60 103,60';
const FISHERMANS_DRESSED = `10,47.8 50,47.8 58,48,0.5 61.5,50.5,3.5 62,56,4.4 60.5,60.8 59.5,56,-4.4 59.5,48,-4.4 59,43.6 58,48,4.4
  56.5,56,4.4 55,60.8 54,56,-4.4 54,48,-4.4 53.5,43.6 52.5,48,4.4 52.4,53.5,3.8 56,56.3,0.3 64,56.5 75,57.5`;

export const DOUBLE_FISHERMANS_STEPS = buildSteps(
  { ropeWidth: FISHERMANS_WIDTH, viewport: createViewport(76, 52, 68) },
  [
    {
      title: 'Overlap the ends',
      text: 'Lay the two ropes side by side, pointing opposite ways, with a forearm’s length of overlap.',
      path: FISHERMANS_LEAD,
      secondaryPath: rotatePoints(FISHERMANS_LEAD),
      viewport: createViewport(50, 50, 100),
    },
    {
      title: 'Wrap twice',
      text: 'Wrap one end twice around both ropes, working back along its own rope.',
      path: `${FISHERMANS_FIRST_TURN} ${FISHERMANS_SECOND_TURN}`,
    },
    {
      title: 'Through both wraps',
      text: 'Push the end through both wraps, the way it first pointed.',
      path: FISHERMANS_TUCK,
    },
    {
      title: 'Repeat on the other end',
      text: 'Turn the ropes around and do the same with the other end: two wraps, then through both.',
      secondaryPath: rotatePoints(
        `${FISHERMANS_FIRST_TURN} ${FISHERMANS_SECOND_TURN} ${FISHERMANS_TUCK}`,
      ),
      viewport: createViewport(50, 50, 118),
    },
    {
      title: 'Slide together',
      text: 'Tighten each knot by its end. Then pull the long ropes until the two knots meet.',
      ropes: [
        createRope(FISHERMANS_WIDTH, { before: FISHERMANS_DRESSED }),
        {
          ...createRope(FISHERMANS_WIDTH, {
            before: rotatePoints(FISHERMANS_DRESSED),
          }),
          isSecondary: true,
        },
      ],
      viewport: createViewport(50, 50, 62),
      arrows: ['34,68 23,68', '66,68 77,68'],
    },
  ],
);

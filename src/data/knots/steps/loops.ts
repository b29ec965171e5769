import type { Rope } from '../../../domain/knots/KnotDiagram';
import { offsetPoints, parsePoints } from '../../../domain/knots/ropePoints';
import { buildSteps, createRope, createViewport } from './buildSteps';
import { getDressedRopes } from './getDressedRopes';

export const BOWLINE_STEPS = buildSteps({ ropeWidth: 5 }, [
  {
    title: 'Make a small loop',
    text: 'Twist a small loop into the rope. The part that leads to the end must lie on top of the standing part.',
    path: '40,-6 40,10,1 40,23,-1 41,38,-4 46,52 57,58,3 69,57,3 79,47 70,37,-3 56,35,-2 41,38,3 27,48,1 20,66 27,84 44,92',
    labels: [{ text: 'Standing part', x: 61, y: 10 }],
  },
  {
    title: 'Up through the loop',
    text: 'Take the end around whatever you are tying to. Bring it up through the small loop from behind.',
    path: '61,88 69,74,-1 69,57,-3 68,47 67,36,3 64,25,1',
  },
  {
    title: 'Around the back',
    text: 'Pass the end behind the standing part.',
    path: '54,14,-2 40,9,-4 30,12 30,20,3',
  },
  {
    title: 'Back down the loop',
    text: 'Feed the end back into the small loop, beside where it came up.',
    path: '40,23,4 51,27,4 56,35,4 57,47 57,58,-3 55,76',
  },
  {
    title: 'Tighten',
    text: 'Hold the end against the side of the big loop and pull the standing part. The end lies inside the loop.',
    ropes: getDressedRopes('bowline'),
    viewport: createViewport(0, 14, 84),
    arrows: ['-12,-13 -12,-24', '24,22 27,34'],
  },
]);

const DOUBLED_ROPE_WIDTH = 4.2;
const DOUBLED_CENTERLINE =
  parsePoints(`-8,50 4,50,2 15,50,4 29,53 40,62,-4 55,73,-1 71,68,2 77,50,4 73,31,1 59,26,-2
  49,38,-4 40,62,4 34,73,2 20,69,-1 15,50,-4 18,33,-1 29,25,1 41,29,3 49,38,4 62,48 77,50,-4`);
const STANDING_LEG = offsetPoints(DOUBLED_CENTERLINE, -2.3);
const TAIL_LEG = offsetPoints(DOUBLED_CENTERLINE, 2.3);

/** Both legs up to `endIndex`, exclusive, joined by `foldPath`. They move from `startIndex`. */
function createDoubledRope(
  startIndex: number,
  endIndex: number,
  foldPath: string,
): Rope {
  return createRope(DOUBLED_ROPE_WIDTH, {
    before: STANDING_LEG.slice(0, startIndex),
    active: [
      ...STANDING_LEG.slice(startIndex, endIndex),
      ...parsePoints(foldPath),
      ...TAIL_LEG.slice(startIndex, endIndex).reverse(),
    ],
    after: TAIL_LEG.slice(1, startIndex).reverse(),
  });
}

export const FIGURE_EIGHT_LOOP_STEPS = buildSteps(
  { ropeWidth: DOUBLED_ROPE_WIDTH, viewport: createViewport(51, 50, 106) },
  [
    {
      title: 'Fold the rope',
      text: 'Fold back an arm’s length of rope. From here on, use the fold as if it were the end.',
      ropes: [
        createRope(DOUBLED_ROPE_WIDTH, {
          before: '-8,47 20,47',
          active: '60,47 80,44 88,50 80,56 60,53',
          after: '20,53 10,53',
        }),
      ],
      labels: [
        { text: 'Standing part', x: 19, y: 40 },
        { text: 'Fold', x: 82, y: 37 },
      ],
    },
    {
      title: 'Make a loop',
      text: 'Curl the fold around and lay it over both strands.',
      ropes: [createDoubledRope(2, 13, '33,83,2 26,85,2 25,78,2')],
    },
    {
      title: 'Go behind',
      text: 'Pass the fold behind both strands.',
      ropes: [createDoubledRope(13, 16, '18,22 25,19 26,26')],
    },
    {
      title: 'Down the loop',
      text: 'Push the fold into the loop from the front and out at the back.',
      ropes: [
        createDoubledRope(16, 21, '85,46,-2 94,43 100,50 94,57 85,54,-2'),
      ],
    },
    {
      title: 'Tighten',
      text: 'Lay the strands side by side, with no twists, then pull each of the four tight. Check for a doubled 8.',
      ropes: getDressedRopes('figureEightLoop'),
      viewport: createViewport(8, 0, 84),
      arrows: ['-16,18 -30,18', '30,18 44,18'],
    },
  ],
);

const BUTTERFLY_WIDTH = 4.4;
const BUTTERFLY_ENTRY = '-6,70 16,70 36,68 50,61,3 63,54 67,44 62,35 50,28,-3';
const BUTTERFLY_EXIT = '50,28,3 38,35 33,44 37,54 50,61,-3 64,68 84,70 106,70';

export const ALPINE_BUTTERFLY_STEPS = buildSteps(
  { ropeWidth: BUTTERFLY_WIDTH },
  [
    {
      title: 'Twist a loop',
      text: 'Pick up a fold in the middle of the rope and give it half a turn.',
      ropes: [
        createRope(BUTTERFLY_WIDTH, {
          before: '-6,70 16,70',
          active: '36,68 50,61,3 65,44 65,22 50,12 35,22 35,44 50,61,-3 64,68',
          after: '84,70 106,70',
        }),
      ],
    },
    {
      title: 'Twist again',
      text: 'Give it another half turn the same way, to make an 8. Keep a finger in the lower opening.',
      ropes: [
        createRope(BUTTERFLY_WIDTH, {
          before: BUTTERFLY_ENTRY,
          active: '40,19 41,9 50,4.5 59,9 60,19',
          after: BUTTERFLY_EXIT,
        }),
      ],
      labels: [{ text: 'Opening', x: 50, y: 46 }],
    },
    {
      title: 'Fold the top down',
      text: 'Bring the top loop towards you and down, until it hangs below the rope.',
      ropes: [
        createRope(BUTTERFLY_WIDTH, {
          before: BUTTERFLY_ENTRY,
          active:
            '35,22 22,30,3 18,50,5 22,70,5 33,86,5 50,92,5 67,86,5 78,70,5 82,50,5 78,30,4 65,22,3',
          after: BUTTERFLY_EXIT,
        }),
      ],
      labels: [{ text: 'Opening', x: 50, y: 46 }],
    },
    {
      title: 'Up through the opening',
      text: 'Take that loop behind the rope, and bring it out through the opening towards you.',
      ropes: [
        createRope(BUTTERFLY_WIDTH, {
          before: `${BUTTERFLY_ENTRY} 35,22 22,30,3 18,50,5 22,70,5`,
          active: `31,82 41,78,-5 43,62,-8 43,46 43,29,8 40,14,5 50,5,4 60,14,5 57,29,8 57,46 57,62,-8 59,78,-5 69,82`,
          after: `78,70,5 82,50,5 78,30,4 65,22,3 ${BUTTERFLY_EXIT}`,
        }),
      ],
    },
    {
      title: 'Tighten',
      text: 'Pull the loop to the size you need, then pull the two sides of the rope apart.',
      ropes: getDressedRopes('alpineButterfly'),
      viewport: createViewport(0, -10, 64),
      arrows: ['-17,13 -28,13', '17,13 28,13'],
    },
  ],
);

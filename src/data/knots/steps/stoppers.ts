import { buildSteps, createRope, createViewport } from './buildSteps';
import { getDressedRopes } from './getDressedRopes';

const OVERHAND_WIDTH = 6.5;

export const OVERHAND_STEPS = buildSteps({ ropeWidth: OVERHAND_WIDTH }, [
  {
    title: 'Make a loop',
    text: 'Curl the end around and lay it over the standing part.',
    path: '-6,72 20,72,-2 48,68,-4 72,58,-2 78,40 66,26 48,22 30,28 23,43,1 31,58,3 48,68,4 66,79,2',
    labels: [{ text: 'Standing part', x: 18, y: 82 }],
  },
  {
    title: 'Tuck it through',
    text: 'Take the end behind the loop and bring it out through the middle, towards you.',
    ropes: [
      createRope(OVERHAND_WIDTH, {
        before:
          '-6,72 12,71,-1 27,62,-4 38,53 50,61,4 62,69 73,62,-4 79,45,-1 69,28 50,23 31,28 21,45,1 27,62,4',
        active: '38,69 50,61,-4 62,53 73,62,4 83,69,2 93,71',
      }),
    ],
  },
  {
    title: 'Tighten',
    text: 'Pull the end and the standing part away from each other.',
    ropes: getDressedRopes('overhand'),
    viewport: createViewport(0, 0, 66),
    arrows: ['-16,16 -28,16', '16,16 28,16'],
  },
]);

export const FIGURE_EIGHT_STEPS = buildSteps({ ropeWidth: 6 }, [
  {
    title: 'Make a loop',
    text: 'Curl the end around and lay it over the standing part.',
    path: '-6,49 16,49,4 31,52 43,60,-4 60,70,-1 75,65,2 80,50,4 76,34,1 63,30,-2 53,40,-4 43,60,4 31,71,2',
    labels: [{ text: 'Standing part', x: 18, y: 41 }],
  },
  {
    title: 'Go behind',
    text: 'Pass the end behind the standing part.',
    path: '19,64,-1 16,49,-4 21,34,-1 33,29,1',
  },
  {
    title: 'Down the loop',
    text: 'Push the end into the loop from the front and out at the back.',
    path: '44,32,3 53,40,4 65,48 80,50,-4 94,50,-2',
  },
  {
    title: 'Tighten',
    text: 'Pull both sides. The knot should look like the number 8.',
    ropes: getDressedRopes('figureEight'),
    viewport: createViewport(0, 0, 68),
    arrows: ['-17,17 -29,17', '17,17 29,17'],
  },
]);

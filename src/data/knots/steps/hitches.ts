import { parsePoints } from '../../../domain/knots/ropePoints';
import {
  buildSteps,
  createPole,
  createRope,
  createViewport,
} from './buildSteps';
import { getDressedRopes } from './getDressedRopes';
import { traceCloveHitch } from './traceCloveHitch';

const CLOVE_HITCH = {
  center: { x: 50, y: 48, depth: 0 },
  poleRadius: 13,
  ropeWidth: 6,
  axisDeg: 0,
  wrapDeg: -90,
};
const LOOSE_CLOVE_HITCH = traceCloveHitch({ ...CLOVE_HITCH, pitchRatio: 2.2 });

export const CLOVE_HITCH_STEPS = buildSteps(
  {
    ropeWidth: CLOVE_HITCH.ropeWidth,
    poles: [createPole('-20,48 130,48', CLOVE_HITCH.poleRadius)],
  },
  [
    {
      title: 'Around the pole',
      text: 'Pass the end over the pole and down behind it.',
      path: [
        ...parsePoints('44,106,10 43.5,80,10'),
        ...LOOSE_CLOVE_HITCH.slice(0, 6),
      ],
      labels: [{ text: 'Standing part', x: 65, y: 80 }],
    },
    {
      title: 'Cross over',
      text: 'Bring the end across the first turn to make an X, then go around the pole again.',
      path: LOOSE_CLOVE_HITCH.slice(6, 12),
    },
    {
      title: 'Tuck under the X',
      text: 'Slide the end under the strand that crosses over. It points away from the standing part.',
      path: [
        ...LOOSE_CLOVE_HITCH.slice(12),
        ...parsePoints('57,28,12 57,13,12'),
      ],
    },
    {
      title: 'Tighten',
      text: 'Push the turns together and pull both ways.',
      ropes: [
        createRope(CLOVE_HITCH.ropeWidth, {
          before: [
            ...parsePoints('47,96,10 47,76,10'),
            ...traceCloveHitch(CLOVE_HITCH),
            ...parsePoints('53,28,12 53,18,12'),
          ],
        }),
      ],
      viewport: createViewport(50, 48, 76),
      arrows: ['64,26 64,14', '36,71 36,83'],
    },
  ],
);

export const ROUND_TURN_STEPS = buildSteps(
  { ropeWidth: 4.6, poles: [createPole('-20,17 130,17', 8)] },
  [
    {
      title: 'Wrap twice',
      text: 'Take the end twice around the pole. These turns hold the strain while you tie the rest.',
      path: '40,106 40,81 40,69 40,56 40,44 40,31,6 41,17,10.5 43,6.5 46,17,-10.5 49,27.5 52,17,10.5 55,6.5 58,17,-10.5 61,30,-7 62,40,-5',
      labels: [{ text: 'Standing part', x: 20, y: 93 }],
    },
    {
      title: 'First half hitch',
      text: 'Pass the end over the standing part, around behind it, and out through the gap you just made.',
      path: '59,50,-4 51,56 40,57,5 30,51 40,44,-5 49,46,1 55,54,5 58,65,1',
    },
    {
      title: 'Second half hitch',
      text: 'Do the same again, further from the pole: over, behind and out through the gap.',
      path: '57,74,-3 50,81,-1 40,82,5 30,76 40,69,-5 48,71,1 55,77,4 70,85,3',
    },
    {
      title: 'Tighten',
      text: 'Pull the end tight and slide both hitches up against the pole.',
      ropes: getDressedRopes('roundTurn'),
      viewport: createViewport(48, 36, 70),
      arrows: ['34,55 34,67'],
    },
  ],
);

export const TIMBER_HITCH_STEPS = buildSteps(
  { ropeWidth: 4.4, poles: [createPole('50,42,-60 50,42,30', 20)] },
  [
    {
      title: 'Around the log',
      text: 'Pass the end all the way around the log.',
      path: '52,106 52,90 53,78 62,69 75.1,56.5 78.8,38.5 70.9,21.9 54.5,13.4 36.4,16.4 23.7,29.7 21.6,48 31,63.9 43,73,2',
      labels: [{ text: 'Standing part', x: 31, y: 95 }],
    },
    {
      title: 'Around the rope',
      text: 'Take the end over the standing part and back behind it.',
      path: '53,77,5 61,83 52,89,-5 39,83,-2',
    },
    {
      title: 'Tuck three times',
      text: 'Wind the end around its own side of the loop at least three times, working away from the standing part.',
      path: '26.6,68 26.2,58.6,-5 28.7,50.6 21.4,46.5,5 15.1,39.6 22.3,33.5,-5 30.1,30.5 28.8,22.2,5 30.4,13 39.6,14.9,-5 46.8,19.2 52.5,13.1,5 60.8,8.7 72,8',
    },
    {
      title: 'Tighten',
      text: 'Pull the standing part until the twists are pinched against the log. Keep the strain on.',
      ropes: getDressedRopes('timberHitch'),
      viewport: createViewport(50, 48, 86),
      arrows: ['63,75 63,87'],
    },
  ],
);

import {
  buildSteps,
  createPole,
  createRope,
  createViewport,
} from './buildSteps';
import { getDressedRopes } from './getDressedRopes';

export const TAUT_LINE_STEPS = buildSteps(
  { ropeWidth: 4, poles: [createPole('51,86,-60 51,86,30', 6)] },
  [
    {
      title: 'Around the stake',
      text: 'Lead the line from the tarp around the stake and back up beside itself.',
      path: '40,-6 40,14 40,26 40,40 40,52 40,64 41,78 44,90 52,94.5 60,89 68,72 68,54,-2',
      labels: [{ text: 'To the tarp', x: 22, y: 8 }],
    },
    {
      title: 'Wrap inside the loop',
      text: 'Pass the end over the line, around behind it, and into the loop.',
      path: '62,43,-3 52,38,-1 40,38,5 32,42 40,47,-5 47,50',
    },
    {
      title: 'Wrap again',
      text: 'Make a second turn the same way, closer to the stake.',
      path: '40,54,5 32,58 40,63,-5 51,61',
    },
    {
      title: 'One hitch outside',
      text: 'Bring the end out of the loop, towards the tarp. Go over the line, behind it, and out through the gap.',
      path: '57,51,4 58,40,4 57,26,-2 51,16,-1 40,14,5 31,20 40,26,-5 49,25,1 56,22,4 72,17,3',
    },
    {
      title: 'Tighten and slide',
      text: 'Pull the turns snug. Slide the hitch towards the tarp to tighten the line, then check that it grips.',
      ropes: getDressedRopes('tautLine'),
      poles: [createPole('7,40,-60 7,40,30', 5)],
      viewport: createViewport(4, 14, 78),
      arrows: ['-15,8 -15,-10'],
    },
  ],
);

const TRUCKERS_WIDTH = 4.2;
const TRUCKERS_TURN =
  '68,-12 68,2,-2 66,13,-4 58,22,2 48,27,3 41,36 48,45,-3 60,47,-3 73,42 79,29 75,18,3 66,13,3';
const TRUCKERS_BIGHT =
  '58,11 55,16,-3 57,23,-4 60,35 61,47,3 66,60 57,72 48,61 50,46,3 51,36 47,27,-3';
const TRUCKERS_FREE_PART = '39,21,-2 30,28 29,50 33,84 35,98';
const TRUCKERS_SNUG_EYE = `54,8 54.6,25.1,-0.3 54.8,29.1,-0.4 54.9,33.1,-0.5 55.1,37.1,-0.4 54.9,39.9,2.1
  52.3,42.5,3.5 49.5,45.3,3.7 47.9,48.5,2.1 48.4,50.1,-1.4 51.4,49,-3.6 54.6,46.6,-4
  57.5,43.9,-3.8 58.9,41,-1.4 59.3,38.3,1.4 56.9,36.2,3.5 53,36.2,3.3 50.8,38.5,1.1
  52,41.6,-0.8 58,48,1 66,60 57,72 48,61 52,48,1 45.6,46.8,-2 37,84`;
const TRUCKERS_ANCHOR = '38,120 41,137 49,144 57,137 57,120 57,108 57,97 57,86';
const TRUCKERS_PURCHASE = '57,72,-5 58,63 66,59,5 75,66,1 77,82,-3';
const TRUCKERS_HITCHES = `74,92,-4 67,97 57,98,5 48,92 57,86,-5 65,88,1 71,95,5 74,105,1
  73,113,-3 66,119,-1 57,120,5 48,114 57,108,-5 64,110,1 71,116,4 86,123,3`;
const TRUCKERS_LOOP_VIEWPORT = createViewport(55, 40, 96);

export const TRUCKERS_HITCH_STEPS = buildSteps(
  {
    ropeWidth: TRUCKERS_WIDTH,
    poles: [createPole('49,136,-60 49,136,30', 5.5)],
    viewport: createViewport(57, 86, 128),
  },
  [
    {
      title: 'Twist a loop',
      text: 'Tie off the far end of the rope. Well short of your anchor, twist a small loop with the free part on top.',
      ropes: [
        createRope(TRUCKERS_WIDTH, {
          active: `${TRUCKERS_TURN} 48,11 33,21 28,48 32,78`,
        }),
      ],
      viewport: TRUCKERS_LOOP_VIEWPORT,
      labels: [{ text: 'To the load', x: 86, y: 0 }],
    },
    {
      title: 'Pull a fold through',
      text: 'Push a fold of the free part through the loop from behind. Pull it snug to make an eye.',
      ropes: [
        createRope(TRUCKERS_WIDTH, {
          before: TRUCKERS_TURN,
          active: TRUCKERS_BIGHT,
          after: TRUCKERS_FREE_PART,
        }),
      ],
      viewport: TRUCKERS_LOOP_VIEWPORT,
      labels: [{ text: 'Eye', x: 76, y: 66 }],
    },
    {
      title: 'Around the anchor',
      text: 'Take the end around a tree, stake or hook, and back towards the eye.',
      ropes: [
        createRope(TRUCKERS_WIDTH, {
          before: TRUCKERS_SNUG_EYE,
          active: TRUCKERS_ANCHOR,
        }),
      ],
    },
    {
      title: 'Through the eye',
      text: 'Pass the end through the eye. Haul it towards the anchor until the line is tight.',
      ropes: [
        createRope(TRUCKERS_WIDTH, {
          before: `${TRUCKERS_SNUG_EYE} ${TRUCKERS_ANCHOR}`,
          active: `${TRUCKERS_PURCHASE} 77,104`,
        }),
      ],
      arrows: ['87,84 87,106'],
    },
    {
      title: 'Two half hitches',
      text: 'Pinch the rope at the eye. Pass the end over the tight strand, behind it and out through the gap. Do it twice.',
      viewport: createViewport(60, 91, 84),
      ropes: [
        createRope(TRUCKERS_WIDTH, {
          before: `${TRUCKERS_SNUG_EYE} ${TRUCKERS_ANCHOR} ${TRUCKERS_PURCHASE}`,
          active: TRUCKERS_HITCHES,
        }),
      ],
    },
    {
      title: 'Tighten',
      text: 'Pull both hitches tight against the eye before you let go.',
      ropes: getDressedRopes('truckersHitch'),
      viewport: createViewport(55, 88, 122),
      arrows: ['83,104 98,109'],
    },
  ],
);

import type { FirstAidGuide } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

export const BLISTERS_GUIDE: FirstAidGuide = {
  title: 'Blisters',
  summary: 'Tape hot spots early',
  thumbnail: 'padBlister',
  keywords: [
    'blister',
    'hot spot',
    'sore feet',
    'heel',
    'boots rubbing',
    'moleskin',
  ],
  signs: ['A hot, rubbed patch of skin, then a bubble of fluid.'],
  procedure: {
    steps: [
      {
        title: 'Tape a hot spot',
        text: 'Stop as soon as you feel rubbing. Dry the skin and tape it smoothly.',
        illustration: 'tapeHotSpot',
      },
      {
        title: 'Drain only if needed',
        text: 'Leave a blister whole if you can. If it is going to burst, wash it, prick its edge with a sterilized needle and press the fluid out.',
        illustration: 'drainBlister',
      },
      {
        title: 'Pad around it',
        text: 'Cut a hole the size of the blister in moleskin or foam, and stick the ring around it.',
        illustration: 'padBlister',
      },
      {
        title: 'Cover and check',
        text: 'Tape over the pad. Look twice a day for redness, warmth, swelling or red streaks.',
        illustration: 'coverBlister',
      },
    ],
  },
  doNot: [
    'peel off the skin.',
    'drain a blister that is filled with blood or comes from a burn or frostbite.',
    'drain one if they have diabetes or poor circulation.',
  ],
  evacuate: [
    'Spreading redness, red streaks or fever.',
    'They can no longer walk.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'Step Outdoors: Blister Care',
    'Midwestern State University: Blisters',
  ],
};

import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';

const BEACON_STEP: GuideStep = {
  title: 'Set off any beacon',
  text: 'If a life is at risk and you carry a locator beacon, set it off now. Put it under open sky with the aerial upright, and leave it on.',
  illustration: 'activateBeacon',
};

const MIRROR_STEP: GuideStep = {
  title: 'Flash a mirror',
  text: 'In sunshine, hold a mirror or foil by your eye. Sight the rescuer between two fingers at arm’s length, and flick the spot of light across them.',
  illustration: 'aimMirror',
};

const GROUND_STEP: GuideStep = {
  title: 'Mark the ground',
  text: 'In the open, lay out a V for help or an X for medical help. Make it at least 2.5 m (8 ft) long, in anything that stands out.',
  illustration: 'groundSymbols',
};

const HELICOPTER_STEP: GuideStep = {
  title: 'Make a Y',
  text: 'To a helicopter, stand still with both arms up. It means “Yes, we need help”.',
  illustration: 'signalHelicopter',
};

const REPLY_STEP: GuideStep = {
  title: 'Watch for a reply',
  text: 'An aircraft that has understood rocks its wings, or flashes its lights twice at night.',
  illustration: 'aircraftReply',
};

export const DISTRESS_SIGNALS_GUIDE: FirstAidGuide = {
  title: 'Distress signals',
  summary: 'Be heard, and be seen from the air',
  thumbnail: 'signalHelicopter',
  keywords: [
    'lost',
    'whistle',
    'mirror',
    'beacon',
    'signal for help',
    'helicopter',
    'aircraft',
    'plane',
    'ground to air',
    'rescue',
    'stranded',
    'attract attention',
  ],
  signs: [
    'You need rescue and cannot call, or rescuers are searching for you.',
  ],
  procedure: {
    question: 'Where are you?',
    options: [
      {
        label: 'UK or the Alps',
        detail: 'Six signals mean distress',
        steps: [
          BEACON_STEP,
          {
            title: 'Whistle six times',
            text: 'Give 6 blasts in a minute, wait a minute, and repeat. Three blasts is the reply.',
            illustration: 'sixBlasts',
          },
          {
            title: 'Flash six times',
            text: 'In the dark, flash a light in the same pattern.',
            illustration: 'sixFlashes',
          },
          MIRROR_STEP,
          GROUND_STEP,
          HELICOPTER_STEP,
          REPLY_STEP,
        ],
      },
      {
        label: 'North America or elsewhere',
        detail: 'Three signals mean distress',
        steps: [
          BEACON_STEP,
          {
            title: 'Whistle three times',
            text: 'Give 3 blasts, stop to listen, and repeat.',
            illustration: 'threeBlasts',
          },
          {
            title: 'Flash three times',
            text: 'In the dark, flash a light in the same pattern.',
            illustration: 'threeFlashes',
          },
          MIRROR_STEP,
          GROUND_STEP,
          HELICOPTER_STEP,
          REPLY_STEP,
        ],
      },
    ],
  },
  doNot: [
    'stop signalling when you get a reply. Rescuers still have to find you.',
    'hold one arm up and one down to a helicopter. That means no help is needed.',
    'shine a light straight at a helicopter at night.',
  ],
  evacuate: [],
  sources: [
    'Wilderness magazine: PLB one-two-three',
    'GORP: Ground-to-Air Signals',
    'ICAO Annex 12: search and rescue signals',
    'Wikipedia: Alpine distress signal',
  ],
};

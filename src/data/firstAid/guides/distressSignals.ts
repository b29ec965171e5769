import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';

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
          GROUND_STEP,
          HELICOPTER_STEP,
          REPLY_STEP,
        ],
      },
      {
        label: 'North America or elsewhere',
        detail: 'Three signals mean distress',
        steps: [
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
  ],
  evacuate: [],
  sources: [
    'ICAO Annex 12: search and rescue signals',
    'Wikipedia: Alpine distress signal',
  ],
};

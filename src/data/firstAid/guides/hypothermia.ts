import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const HYPOTHERMIA_GUIDE: FirstAidGuide = {
  title: 'Hypothermia',
  summary: 'Cold, clumsy or confused',
  thumbnail: 'warmDrink',
  keywords: [
    'freezing',
    'cold',
    'too cold',
    'shivering',
    'exposure',
    'wet and cold',
    'chilled',
    'warm up',
    'snow',
  ],
  signs: [
    'Mild: alert and shivering, but clumsy.',
    'Moderate: awake but confused or drowsy. Shivering may have stopped.',
    'Severe: unconscious, with signs of life that are hard to find.',
  ],
  procedure: {
    steps: [
      {
        title: 'Check and call',
        text: 'Alert? Go on. Confused, drowsy or unconscious? Call for help. If unconscious, look for breathing or movement for a full minute. If there is none, start CPR and keep going: very cold people can survive a long time.',
        illustration: 'checkSignsOfLife',
        control: 'getHelp',
        relatedGuideIds: ['adultCpr', 'childCpr'],
      },
      {
        title: 'Get into shelter',
        text: 'Get them out of wind and rain, and off the ground. Move them gently. If they are not alert, keep them lying flat.',
        illustration: 'shelter',
      },
      {
        title: 'Remove wet clothes',
        text: 'Once in shelter, take off or cut off wet clothes. Put on dry layers and a hat.',
        illustration: 'changeClothes',
      },
      {
        title: 'Warm the chest',
        text: 'Put heat packs or warm bottles on the chest and at the armpits. Wrap them first, so that they never touch bare skin.',
        illustration: 'warmChest',
      },
      {
        title: 'Wrap them up',
        text: 'Use pads underneath, then sleeping bags, then a waterproof layer all round. Cover the head but leave the face clear. Keep watching their breathing.',
        illustration: 'wrapLayers',
      },
      {
        title: 'Feed only if alert',
        text: 'If they are fully alert, give sweet drinks and high-energy food. Keep them sitting or lying for at least 30 minutes.',
        illustration: 'warmDrink',
      },
    ],
  },
  doNot: [
    'rub or heat their arms and legs, or put them in a warm bath.',
    'give alcohol.',
    'give food or drink to someone who is not alert, or let them walk.',
  ],
  evacuate: [
    'Urgently: anyone confused, drowsy or unconscious.',
    'A mild case that is no better after 30 minutes.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'Outdoor Ed: summary of the Wilderness Medical Society hypothermia guidelines (2019)',
    'Reuters Health: the Cold Card',
  ],
};

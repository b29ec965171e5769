import type { FirstAidGuide } from '../FirstAidGuide';
import { MONITOR_STEP } from './sharedSteps';
import { IFRC_2025_SOURCE } from './sources';

export const POISONING_GUIDE: FirstAidGuide = {
  title: 'Poisoning',
  summary: 'Poisonous plants, mushrooms and animals',
  thumbnail: 'keepSample',
  keywords: [
    'poison',
    'poisonous plants',
    'mushroom',
    'toadstool',
    'berries',
    'ate',
    'swallowed',
    'toxic',
    'poison ivy',
    'poison oak',
    'hogweed',
    'rash',
    'sap',
    'death cap',
  ],
  signs: [
    'Eaten: vomiting, cramps, a burning mouth, drowsiness or seizures.',
    'The deadliest mushrooms cause nothing for 6 to 24 hours, and seem to wear off before the liver fails.',
    'Touched: a rash or blisters, up to 3 days later.',
  ],
  procedure: {
    question: 'Was it eaten or touched?',
    options: [
      {
        label: 'Eaten',
        detail: 'A plant, berry, mushroom or animal',
        steps: [
          {
            title: 'Clear the mouth',
            text: 'Have them spit out what is left, rinse and spit again.',
            illustration: 'rinseMouth',
          },
          {
            title: 'Call now',
            text: 'Do not wait for symptoms. Call the emergency number or a poison centre: 1-800-222-1222 in the US, 13 11 26 in Australia.',
            illustration: 'callForHelp',
            control: 'getHelp',
          },
          {
            title: 'Keep a sample',
            text: 'Take a photo, or bag a piece without touching it, and keep any vomit. Note how much they ate, and when.',
            illustration: 'keepSample',
          },
          MONITOR_STEP,
        ],
        doNot: [
          'make them vomit.',
          'give drinks or remedies unless you are told to.',
        ],
      },
      {
        label: 'Touched',
        detail: 'Poison ivy, hogweed, other sap or hairs',
        steps: [
          {
            title: 'Wash it off',
            text: 'Wash the skin at once with soap and cold water. Wash clothes and gear too.',
            illustration: 'washSkin',
          },
          {
            title: 'Keep the sun off',
            text: 'After hogweed or wild parsnip, keep the skin covered from sunlight for at least 48 hours.',
            illustration: 'coverFromSun',
          },
          {
            title: 'Flush an eye',
            text: 'If sap got in an eye, pour clean water across it for 15 minutes.',
            illustration: 'flushEye',
          },
        ],
        doNot: ['rub the skin or eyes.', 'burn the plant.'],
      },
    ],
  },
  doNot: [
    'eat anything wild on the word of an app, a taste test or a folk rule. Cooking does not make it safe.',
  ],
  evacuate: [
    'Anyone who ate an unknown mushroom or a poisonous plant, even if they feel well.',
    'Trouble breathing or swallowing.',
    'Sap in an eye, or a rash on the face, the genitals or most of the body.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'New Zealand National Poisons Centre: First Aid',
    'NSW Health: Wild mushroom poisoning',
    'St John Ambulance: Swallowed poisons',
    'Government of New Brunswick: giant hogweed',
  ],
};

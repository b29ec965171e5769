import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';
import {
  BANDAGE_BITE_STEP,
  BANDAGE_LIMB_STEP,
  KEEP_STILL_STEP,
  MONITOR_STEP,
  REMOVE_RINGS_STEP,
  SPLINT_BITE_STEP,
} from './sharedSteps';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

const BACK_AWAY_STEP: GuideStep = {
  title: 'Get out of its reach',
  text: 'Move just far enough that the snake cannot strike again. Leave it alone.',
  illustration: 'backAway',
};

const WALKING_WARNING =
  'let them walk, unless there is no other way to get help.';

export const SNAKEBITE_GUIDE: FirstAidGuide = {
  title: 'Snakebite',
  summary: 'Treatment depends on where you are',
  thumbnail: 'backAway',
  keywords: [
    'snake',
    'snake bite',
    'bitten',
    'venom',
    'rattlesnake',
    'adder',
    'viper',
    'copperhead',
    'cottonmouth',
    'brown snake',
    'taipan',
    'cobra',
  ],
  signs: [
    'Fang marks, pain or swelling. A dangerous bite can be hard to see.',
    'Vomiting, tingling, blurred sight or hard breathing.',
  ],
  procedure: {
    question: 'Where did the bite happen?',
    options: [
      {
        label: 'North America',
        detail: 'Rattlesnake, copperhead, cottonmouth',
        steps: [
          BACK_AWAY_STEP,
          KEEP_STILL_STEP,
          REMOVE_RINGS_STEP,
          {
            title: 'Wash and cover',
            text: 'Wash the bite gently and cover it with a clean, loose dressing. Rest the limb in a natural position. For a coral snake, ask the dispatcher what to do.',
            illustration: 'washBite',
          },
          {
            title: 'Mark the swelling',
            text: 'Draw round the edge of the swelling and write the time beside it. Repeat as it spreads.',
            illustration: 'markSwelling',
          },
          MONITOR_STEP,
        ],
        doNot: [
          'put on a pressure bandage, unless the dispatcher tells you to.',
          WALKING_WARNING,
        ],
      },
      {
        label: 'UK or Europe',
        detail: 'Adder and other vipers',
        steps: [
          BACK_AWAY_STEP,
          KEEP_STILL_STEP,
          REMOVE_RINGS_STEP,
          {
            title: 'Support the limb',
            text: 'Keep it still with a loose sling or splint. Give paracetamol for pain, as the packet says.',
            illustration: 'armSling',
          },
          MONITOR_STEP,
        ],
        doNot: ['put anything tight round the limb.', WALKING_WARNING],
      },
      {
        label: 'Australia',
        detail: 'Any snake, including sea snakes',
        steps: [
          BACK_AWAY_STEP,
          KEEP_STILL_STEP,
          BANDAGE_BITE_STEP,
          BANDAGE_LIMB_STEP,
          SPLINT_BITE_STEP,
          MONITOR_STEP,
        ],
        doNot: ['wash the bite.', 'let them walk, or loosen the bandage.'],
      },
      {
        label: 'Somewhere else',
        detail: 'Only the steps that apply everywhere',
        steps: [
          BACK_AWAY_STEP,
          KEEP_STILL_STEP,
          REMOVE_RINGS_STEP,
          {
            title: 'Ask about bandaging',
            text: 'A pressure bandage helps with some snakes and harms with others. Ask the dispatcher which applies here. If you cannot ask, use only a loose sling or splint.',
            illustration: 'callForHelp',
            control: 'getHelp',
          },
          MONITOR_STEP,
        ],
        doNot: [WALKING_WARNING],
      },
    ],
  },
  doNot: [
    'cut, suck or ice the bite, or use a tourniquet.',
    'give alcohol, aspirin or ibuprofen.',
    'handle the snake, even a dead one.',
  ],
  evacuate: ['Every bite, urgently, even with no symptoms.'],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'CDC NIOSH: Venomous Snakes, Symptoms and First Aid',
    'NHS 111 Wales: Snake bites',
    'Australian Red Cross: First aid for a snake bite',
    'NSW Agency for Clinical Innovation: Pressure immobilisation',
  ],
};

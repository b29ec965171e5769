import type { FirstAidGuide } from '../FirstAidGuide';
import { MONITOR_STEP, SHADE_STEP } from './sharedSteps';

export const HEAT_ILLNESS_GUIDE: FirstAidGuide = {
  title: 'Heat illness',
  summary: 'Heat exhaustion and heat stroke',
  thumbnail: 'restInShade',
  keywords: [
    'heat stroke',
    'heatstroke',
    'heat exhaustion',
    'sunstroke',
    'overheating',
    'too hot',
    'hyperthermia',
    'sun',
  ],
  signs: [
    'Heat exhaustion: thirsty, weak and feeling ill, but thinking clearly.',
    'Heat stroke: hot, with confusion, a seizure or collapse. The skin can be wet or dry.',
  ],
  procedure: {
    question: 'Are they thinking clearly?',
    options: [
      {
        label: 'Confused, or you are not sure',
        detail: 'Heat stroke: cool them now',
        steps: [
          {
            title: 'Into cold water',
            text: 'Have someone call. If it is safe, put them in cold water up to the neck. Hold their head clear of the water the whole time. Cool for 20 minutes or until they think clearly, before you evacuate them.',
            illustration: 'immerse',
            control: 'getHelp',
          },
          {
            title: 'Or soak and fan',
            text: 'If you cannot put them in water, keep drenching them, cover them with cold wet cloths and fan hard.',
            illustration: 'soakAndFan',
          },
          MONITOR_STEP,
        ],
      },
      {
        label: 'Thinking clearly',
        detail: 'Heat exhaustion',
        steps: [
          SHADE_STEP,
          {
            title: 'Wet and fan',
            text: 'Wet their skin and fan them.',
            illustration: 'soakAndFan',
          },
          {
            title: 'Give drinks',
            text: 'Give water or a rehydration drink. If they become confused, treat it as heat stroke at once.',
            illustration: 'sipDrink',
            relatedGuideIds: ['dehydration'],
          },
        ],
      },
    ],
  },
  doNot: [
    'wait for sweating to stop before you cool them.',
    'give aspirin, other fever medicine or alcohol.',
    'force them to drink.',
  ],
  evacuate: [
    'Urgently: all heat stroke, even after they recover.',
    'Heat exhaustion that is no better after 30 minutes.',
  ],
  sources: [
    'American Red Cross: Heat Stroke',
    'Outdoor Ed: summary of the Wilderness Medical Society heat illness guidelines (2019)',
    'A report of the Korey Stringer Institute consensus on heat stroke',
  ],
};

import type { FirstAidGuide } from '../FirstAidGuide';
import { MONITOR_STEP, SHADE_STEP } from './sharedSteps';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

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
            text: 'Put them in cold, still, shallow water up to the neck, with outer clothes off. Hold their head clear throughout. Call on speaker while you cool them. Take them out after 15 minutes, or sooner if they think clearly.',
            illustration: 'immerse',
            control: 'getHelp',
          },
          {
            title: 'Or soak and fan',
            text: 'With no such water, or if they are still hot and confused: get them into shade, keep drenching them, cover them with cold wet cloths and fan hard.',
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
            text: 'Give water or a rehydration drink, unless they have already drunk a lot and are not thirsty. If they become confused, treat it as heat stroke at once.',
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
    'Urgently: all heat stroke, even after they recover. Cool them before you move them.',
    'Heat exhaustion that is no better after 30 minutes.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'Outdoor Ed: summary of the Wilderness Medical Society heat illness guidelines (2019)',
  ],
};

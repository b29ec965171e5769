import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const SPRAINS_GUIDE: FirstAidGuide = {
  title: 'Sprains',
  summary: 'Rest, cool, wrap and raise',
  thumbnail: 'wrapAnkle',
  keywords: [
    'twisted ankle',
    'rolled ankle',
    'sprained',
    'swollen ankle',
    'knee',
    'wrist',
    'strain',
    'RICE',
    'limping',
  ],
  signs: ['Pain, swelling, bruising and stiffness after a twist.'],
  procedure: {
    steps: [
      {
        title: 'Rest and check it',
        text: 'Press the tip and back edge of both ankle bones, and both sides of the midfoot. If bone is tender, or they cannot take 4 steps, treat it as broken.',
        illustration: 'checkAnkle',
        relatedGuideIds: ['fractures'],
      },
      {
        title: 'Cool it',
        text: 'Hold something cold on it, over a cloth, for 10 to 20 minutes. Repeat every 1 to 2 hours.',
        illustration: 'coolAnkle',
      },
      {
        title: 'Wrap it',
        text: 'Wind an elastic bandage round the foot and ankle in a figure of eight, snug but not tight. Loosen it at night.',
        illustration: 'wrapAnkle',
      },
      {
        title: 'Raise it',
        text: 'Rest it above the level of the heart.',
        illustration: 'raiseAnkle',
      },
    ],
  },
  doNot: ['put ice on bare skin.', 'wrap it so tightly that it tingles.'],
  evacuate: [
    'They cannot take 4 steps, or bone is tender.',
    'You cannot tell it from a break.',
  ],
  sources: [AHA_2024_SOURCE, IFRC_2025_SOURCE, 'MDCalc: Ottawa Ankle Rule'],
};

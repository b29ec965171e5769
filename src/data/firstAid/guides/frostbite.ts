import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const FROSTBITE_GUIDE: FirstAidGuide = {
  title: 'Frostbite',
  summary: 'Numb, pale or hard skin',
  thumbnail: 'thawInWater',
  keywords: [
    'frostnip',
    'frozen fingers',
    'frozen toes',
    'numb fingers',
    'numb toes',
    'white fingers',
    'frostbitten',
  ],
  signs: [
    'Frostnip: numb, pale skin that recovers quickly when warmed.',
    'Frostbite: hard, pale skin with no feeling.',
  ],
  procedure: {
    steps: [
      {
        title: 'Warm the person first',
        text: 'Get into shelter and treat hypothermia first. Take off rings and wet clothing.',
        illustration: 'removeRing',
        relatedGuideIds: ['hypothermia'],
      },
      {
        title: 'Thaw if it is safe',
        text: 'Thaw only if care is over 2 hours away and the part cannot freeze again. Keep it in water at 37 to 39 °C (99 to 102 °F) until soft, about 30 minutes. To unhurt skin the water feels just warm.',
        illustration: 'thawInWater',
      },
      {
        title: 'Or use body heat',
        text: 'For frostnip, or with no warm water, hold the part against warm skin, such as an armpit.',
        illustration: 'warmInArmpit',
      },
      {
        title: 'Dress it loosely',
        text: 'Let it dry in the air. Pad between the fingers or toes, dress it loosely and raise it. Give drinks, and ibuprofen as the packet says if they can take it.',
        illustration: 'bulkyDressing',
      },
    ],
  },
  doNot: [
    'let a thawed part freeze again.',
    'rub it or put snow on it.',
    'heat it at a fire or stove.',
    'burst blisters, or walk on a thawed foot unless you have to.',
  ],
  evacuate: ['All frostbite needs prompt medical care.'],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'Outdoor Ed: summary of the Wilderness Medical Society frostbite guidelines (2019)',
  ],
};

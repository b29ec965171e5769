import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const BURNS_GUIDE: FirstAidGuide = {
  title: 'Burns',
  summary: 'Cool with water for 20 minutes',
  thumbnail: 'coolBurn',
  keywords: [
    'burn',
    'burnt',
    'scald',
    'boiling water',
    'stove',
    'fire',
    'campfire',
    'sunburn',
  ],
  signs: [
    'Red, painful or blistered skin.',
    'A deep burn is white or charred.',
  ],
  procedure: {
    steps: [
      {
        title: 'Cool for 20 minutes',
        text: 'Put out flames and get away from the heat. Pour cool water over the burn for 20 minutes. Short of water? Catch it and pour it again. Cooling still helps up to 3 hours later.',
        illustration: 'coolBurn',
      },
      {
        title: 'Remove tight things',
        text: 'While you cool it, take off rings, watches and clothing near the burn. Leave anything that is stuck.',
        illustration: 'removeRing',
      },
      {
        title: 'Cover it loosely',
        text: 'Lay cling film or a clean cloth over the burn. Never wrap film round a limb or put it on the face.',
        illustration: 'coverBurn',
      },
      {
        title: 'Keep the body warm',
        text: 'Cover the rest of the body and raise the burnt part. Give paracetamol (acetaminophen) or ibuprofen as the packet says.',
        illustration: 'raiseBurn',
      },
    ],
  },
  doNot: ['use ice, butter, oil or creams.', 'burst blisters.'],
  evacuate: [
    'Urgently: larger than their palm, white or charred, on the face or all round a limb.',
    'Urgently: electrical or chemical burns, or smoke breathed in (hoarseness, soot at the nose or mouth).',
    'For a medical check: any burn on a child, on the hands, feet or groin, or over 3 cm (1 in) across.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'North Bristol NHS Trust: First aid for burns',
    'NHS Greater Glasgow and Clyde: Burns and scalds',
  ],
};

import type { FirstAidGuide } from '../FirstAidGuide';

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
        text: 'Stop the burning. Pour cool water over the burn for 20 minutes. It still helps up to 3 hours later.',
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
    'Urgently: larger than their hand, white or charred, on the face or all round a limb.',
    'Urgently: electrical or chemical burns, or they breathed in smoke.',
    'For a medical check: any burn on a child, on the hands or groin, or over 3 cm (1 in) across.',
  ],
  sources: [
    'North Bristol NHS Trust: First aid for burns',
    'NHS Greater Glasgow and Clyde: Burns and scalds',
    'Mayo Clinic Health Information Library: Burns, first aid',
  ],
};

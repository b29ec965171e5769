import type { FirstAidGuide } from '../FirstAidGuide';

export const SEVERE_BLEEDING_GUIDE: FirstAidGuide = {
  title: 'Severe bleeding',
  summary: 'Pressure, tourniquet and packing',
  thumbnail: 'pressWound',
  keywords: [
    'bleeding',
    'blood',
    'bleed',
    'tourniquet',
    'haemorrhage',
    'hemorrhage',
    'artery',
    'spurting',
    'deep cut',
    'stab',
    'gunshot',
    'amputation',
  ],
  signs: [
    'Blood that spurts or flows steadily.',
    'About half a drink can of blood lost; less in a small child.',
    'Pale, cold, damp skin, or faintness.',
  ],
  procedure: {
    steps: [
      {
        title: 'Press hard',
        text: 'Uncover the wound and press on it hard with both hands, over a cloth. Have someone call. Hold for at least 10 minutes, but if an arm or leg is spurting or pouring, add a tourniquet now.',
        illustration: 'pressWound',
        control: 'getHelp',
      },
      {
        title: 'Place a tourniquet',
        text: 'Arms and legs only. Put it 5 to 7 cm (2 to 3 in) above the wound, towards the body. If that is on a joint, go above the joint. Pull the strap tight.',
        illustration: 'placeTourniquet',
      },
      {
        title: 'Twist until it stops',
        text: 'Turn the rod until the bleeding stops, then lock it. It will hurt. Still bleeding? Add a second one above the first.',
        illustration: 'tightenTourniquet',
        control: 'tourniquet',
      },
      {
        title: 'Or improvise one',
        text: 'Tie on cloth at least 5 cm (2 in) wide. Knot a strong stick on top, twist until the bleeding stops, and tie the stick down.',
        illustration: 'improviseTourniquet',
        control: 'tourniquet',
      },
      {
        title: 'Or pack the wound',
        text: 'For the neck, shoulder or groin, or with no tourniquet: push gauze or clean cloth deep into the wound until it is full. Then keep pressing.',
        illustration: 'packWound',
      },
      {
        title: 'Keep them warm',
        text: 'Lay them on insulation and cover them. Keep checking that the bleeding has not started again.',
        illustration: 'keepWarm',
        relatedGuideIds: ['shock'],
      },
    ],
  },
  doNot: [
    'loosen or remove a tourniquet.',
    'make one from wire or laces, or put one round the neck.',
    'pull out an object that is stuck in the wound. Press around it.',
    'pack a wound in the chest or belly.',
    'leave a dressing on a chest wound if breathing gets worse.',
  ],
  evacuate: [
    'Always, by the fastest means.',
    'Tell rescuers when the tourniquet went on. Ask for medical advice if they are over 2 hours away.',
  ],
  sources: [
    'American Red Cross: Life-threatening external bleeding',
    'American Heart Association: Top Things to Know, 2024 Guidelines for First Aid',
    'Binghamton University: How to Apply a Tourniquet; How to Pack a Wound',
    'Combat casualty care course text: tourniquets',
  ],
};

import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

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
        text: 'Uncover the wound and press hard with both hands, over a cloth. Have someone call, or call on speaker. Arm or leg spurting or pouring? Add a tourniquet now. Otherwise hold for at least 10 minutes without lifting the cloth.',
        illustration: 'pressWound',
        control: 'getHelp',
      },
      {
        title: 'Place a tourniquet',
        text: 'Arms and legs only. Put it 5 to 7 cm (2 to 3 in) above the wound, towards the body. If that is on a joint, go above the joint. Pull the strap tight. No tourniquet? Make one in step 4.',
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
        text: 'Tie cloth at least 5 cm (2 in) wide round the limb, above the wound. Knot a strong stick on top, twist until the bleeding stops, and tie the stick down.',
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
        text: 'Lay them on insulation and cover them. If blood soaks through, add cloth and press harder. If they stop responding and are not breathing normally, start CPR.',
        illustration: 'keepWarm',
        relatedGuideIds: ['shock', 'adultCpr', 'childCpr'],
      },
    ],
  },
  doNot: [
    'loosen or remove a tourniquet.',
    'make one from wire or laces, or put one round the neck.',
    'pull out an object that is stuck in the wound. Press around it.',
    'pack a wound in the chest or belly.',
    'seal a hole in the chest. Lift any dressing if breathing gets worse.',
  ],
  evacuate: [
    'Always, by the fastest means.',
    'Tell rescuers when the tourniquet went on. Ask for medical advice if they are over 2 hours away.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'American Red Cross: Life-threatening external bleeding',
    'Binghamton University: How to Apply a Tourniquet; How to Pack a Wound',
  ],
};

import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';

const COUGH_STEP: GuideStep = {
  title: 'Tell them to cough',
  text: 'If they can cough hard, let them keep coughing. If they cannot, have someone call for help and go on at once.',
  illustration: 'encourageCough',
  control: 'getHelp',
};

const BACK_BLOWS_STEP: GuideStep = {
  title: 'Give 5 back blows',
  text: 'Lean them forward and support the chest. Strike hard between the shoulder blades with the heel of your hand, up to 5 times.',
  illustration: 'backBlows',
};

const COLLAPSE_STEP: GuideStep = {
  title: 'If they collapse',
  text: 'Lower them to the ground and start CPR. Look in the mouth before breaths, and take out only what you can see.',
  illustration: 'cprCycle',
  relatedGuideIds: ['adultCpr', 'childCpr'],
};

export const CHOKING_GUIDE: FirstAidGuide = {
  title: 'Choking',
  summary: 'Cannot speak, cough or breathe',
  thumbnail: 'backBlows',
  keywords: [
    'heimlich',
    'food stuck',
    'something in throat',
    'can’t breathe',
    'blocked airway',
    'back blows',
    'gagging',
    'baby choking',
  ],
  signs: [
    'Mild: they can speak, cry or cough hard.',
    'Severe: they cannot speak, cry or breathe, their cough is weak or silent, or they turn blue.',
  ],
  procedure: {
    question: 'Who is choking?',
    options: [
      {
        label: 'Adult or child',
        detail: 'Over 1 year, outside Australia',
        steps: [
          COUGH_STEP,
          BACK_BLOWS_STEP,
          {
            title: 'Place your fist',
            text: 'Still stuck? Stand behind them. Put a fist just above the navel and grip it with your other hand. If they are pregnant or too large to reach around, use the centre of the chest.',
            illustration: 'fistPosition',
          },
          {
            title: 'Give 5 thrusts',
            text: 'Pull sharply in and up (straight in, on the chest), up to 5 times. Keep repeating 5 back blows and 5 thrusts until it clears.',
            illustration: 'abdominalThrusts',
          },
          COLLAPSE_STEP,
        ],
      },
      {
        label: 'Baby',
        detail: 'Under 1 year',
        steps: [
          {
            title: 'Give 5 back blows',
            text: 'If the baby cannot cry or cough hard, have someone call for help. Lay the baby face down along your forearm, head low and jaw supported. Strike between the shoulder blades up to 5 times.',
            illustration: 'babyBackBlows',
            control: 'getHelp',
          },
          {
            title: 'Give 5 chest thrusts',
            text: 'Turn the baby face up, head low. Push sharply on the centre of the chest with the heel of one hand, up to 5 times. Keep repeating blows and thrusts until it clears.',
            illustration: 'babyChestThrusts',
          },
          {
            title: 'If limp, start CPR',
            text: 'If the baby stops responding, start CPR. Look in the mouth before breaths, and take out only what you can see.',
            illustration: 'babyCompressions',
            relatedGuideIds: ['childCpr'],
          },
        ],
        doNot: ['squeeze a baby’s belly.'],
      },
      {
        label: 'Adult or child in Australia',
        detail: 'Over 1 year',
        steps: [
          COUGH_STEP,
          BACK_BLOWS_STEP,
          {
            title: 'Give 5 chest thrusts',
            text: 'Support their back with one hand. Push sharply on the centre of the chest with the heel of the other, up to 5 times. Keep repeating blows and thrusts until it clears.',
            illustration: 'chestThrusts',
          },
          COLLAPSE_STEP,
        ],
      },
    ],
  },
  doNot: ['feel in the mouth for something that you cannot see.'],
  evacuate: [
    'After any thrusts, for a medical check.',
    'Trouble swallowing, or a feeling that something is still stuck.',
  ],
  sources: [
    'epocrates: AHA updates CPR guidelines with new choking protocols (2025)',
    'Australian Red Cross: First aid for someone who is choking',
    'InformationNOW: Choking',
    'HealthCommunities: Signs and Symptoms of Choking',
  ],
};

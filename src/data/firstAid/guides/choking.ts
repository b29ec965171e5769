import type { FirstAidGuide } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

export const CHOKING_GUIDE: FirstAidGuide = {
  title: 'Choking',
  summary: 'Cannot speak, cough or breathe',
  thumbnail: 'backBlows',
  keywords: [
    'heimlich',
    'food stuck',
    'something in throat',
    'can’t breathe',
    'trouble breathing',
    'difficulty breathing',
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
        detail: 'Over 1 year',
        steps: [
          {
            title: 'Can they cough?',
            text: 'If not, start back blows now. If they can cough hard, keep them coughing. Have someone call, or call on speaker.',
            illustration: 'encourageCough',
            control: 'getHelp',
          },
          {
            title: 'Give 5 back blows',
            text: 'Lean them forward and support the chest. Strike hard between the shoulder blades with the heel of your hand, up to 5 times.',
            illustration: 'backBlows',
          },
          {
            title: 'Place your fist',
            text: 'Still stuck? Stand behind them, or kneel for a child. Put a fist just above the navel and grip it with your other hand. If they are pregnant or too large to reach around, use the centre of the chest.',
            illustration: 'fistPosition',
            regions: ['default', 'europe'],
          },
          {
            title: 'Give 5 thrusts',
            text: 'Pull sharply in and up (straight in, on the chest), up to 5 times. Keep repeating 5 back blows and 5 thrusts until it clears.',
            illustration: 'abdominalThrusts',
            regions: ['default', 'europe'],
          },
          {
            title: 'Give 5 chest thrusts',
            text: 'Still stuck? Support their back with one hand. Push sharply on the centre of the chest with the heel of the other, up to 5 times. Keep repeating blows and thrusts until it clears.',
            illustration: 'chestThrusts',
            regions: ['australasia'],
          },
          {
            title: 'If they collapse',
            text: 'Lower them to the ground and start CPR: 30 chest pushes, then 2 breaths. Look in the mouth before the breaths, and take out only what you can see.',
            illustration: 'cprCycle',
            control: 'metronome',
            relatedGuideIds: ['adultCpr', 'childCpr'],
          },
        ],
      },
      {
        label: 'Baby',
        detail: 'Under 1 year',
        steps: [
          {
            title: 'Give 5 back blows',
            text: 'Cannot cry or cough hard? Lay the baby face down along your forearm, head low. Hold the jaw, keeping the mouth clear. Strike between the shoulder blades up to 5 times. Have someone call, or call on speaker.',
            illustration: 'babyBackBlows',
            control: 'getHelp',
          },
          {
            title: 'Give 5 chest thrusts',
            text: 'Turn the baby face up, head low. Push sharply on the centre of the chest with the heel of one hand or both thumbs, up to 5 times. Keep repeating blows and thrusts until it clears.',
            illustration: 'babyChestThrusts',
          },
          {
            title: 'If limp, start CPR',
            text: 'If the baby stops responding, start CPR: 30 chest pushes, then 2 gentle puffs. Look in the mouth before the puffs, and take out only what you can see.',
            illustration: 'babyCompressions',
            control: 'metronome',
            relatedGuideIds: ['childCpr'],
          },
        ],
        doNot: ['squeeze a baby’s belly.'],
      },
      {
        label: 'You, alone',
        detail: 'Clear it yourself',
        steps: [
          {
            title: 'Thrust on your belly',
            text: 'Cough hard if you can. If not, put a fist just above your navel, grip it and pull sharply in and up. Or drive your belly down onto a rail or log. Repeat until it clears.',
            illustration: 'selfThrusts',
            control: 'getHelp',
          },
        ],
      },
    ],
  },
  doNot: ['feel in the mouth for something that you cannot see.'],
  evacuate: [
    'After any severe choking, for a medical check.',
    'A lasting cough, trouble swallowing, or a feeling that something is still stuck.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'epocrates: AHA updates CPR guidelines with new choking protocols (2025)',
    'Australian Red Cross: First aid for someone who is choking',
  ],
};

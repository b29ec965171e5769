import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';

const BABY_RESPONSE_STEP: GuideStep = {
  title: 'Tap the foot and call',
  text: 'Call to the baby and tap the sole of a foot. No response? Call the emergency number on speaker.',
  illustration: 'babyResponse',
  control: 'getHelp',
};

const BABY_AIRWAY_STEP: GuideStep = {
  title: 'Check breathing',
  text: 'Lay the baby on a firm surface. Keep the head level and lift the chin. No normal breathing within 10 seconds: go on.',
  illustration: 'babyAirway',
};

const BABY_COMPRESSIONS_STEP: GuideStep = {
  title: 'Push 30 times',
  text: 'Circle the chest with your hands. Press its centre with both thumbs, a third of its depth: about 4 cm (1.5 in). Or use the heel of one hand.',
  illustration: 'babyCompressions',
  control: 'metronome',
};

const BABY_BREATHS_STEP: GuideStep = {
  title: 'Give 2 breaths',
  text: 'Seal your mouth over their mouth and nose, and give 2 gentle puffs. Keep repeating 30 pushes and 2 breaths.',
  illustration: 'babyTwoBreaths',
  control: 'metronome',
};

const CHILD_RESPONSE_STEP: GuideStep = {
  title: 'Shout, tap and call',
  text: 'Tap their shoulder and shout. No response? Call the emergency number on speaker.',
  illustration: 'childResponse',
  control: 'getHelp',
};

const CHILD_AIRWAY_STEP: GuideStep = {
  title: 'Check breathing',
  text: 'Lay them face up on firm ground. Tilt the head back and lift the chin. No normal breathing within 10 seconds: go on.',
  illustration: 'childAirway',
};

const CHILD_COMPRESSIONS_STEP: GuideStep = {
  title: 'Push 30 times',
  text: 'Press the centre of the chest with the heel of one hand, a third of its depth: about 5 cm (2 in). Use both hands if you need to.',
  illustration: 'childCompressions',
  control: 'metronome',
};

const CHILD_BREATHS_STEP: GuideStep = {
  title: 'Give 2 breaths',
  text: 'Pinch the nose and give 2 breaths that lift the chest. Keep repeating 30 pushes and 2 breaths.',
  illustration: 'childTwoBreaths',
  control: 'metronome',
};

const AED_STEP: GuideStep = {
  title: 'Use an AED',
  text: 'If one arrives, switch it on and do as it says. Under 8 years, use child pads or child mode if it has them; otherwise use adult pads. If the pads could touch, put one on the chest and one on the back.',
  illustration: 'childAedPads',
  control: 'metronome',
};

export const CHILD_CPR_GUIDE: FirstAidGuide = {
  title: 'Child and baby CPR',
  summary: 'A child who is not breathing normally',
  thumbnail: 'childCompressions',
  keywords: [
    'baby not breathing',
    'child not breathing',
    'infant',
    'toddler',
    'kid',
    'paediatric',
    'pediatric',
    'resuscitation',
    'floppy',
  ],
  signs: [
    'No response to your voice or a tap.',
    'No normal breathing within 10 seconds.',
  ],
  procedure: {
    question: 'How old are they, and where are you?',
    options: [
      {
        label: 'Baby, outside Europe',
        detail: 'Under 1 year',
        steps: [
          BABY_RESPONSE_STEP,
          BABY_AIRWAY_STEP,
          BABY_COMPRESSIONS_STEP,
          BABY_BREATHS_STEP,
          AED_STEP,
        ],
      },
      {
        label: 'Child, outside Europe',
        detail: '1 year to puberty',
        steps: [
          CHILD_RESPONSE_STEP,
          CHILD_AIRWAY_STEP,
          CHILD_COMPRESSIONS_STEP,
          CHILD_BREATHS_STEP,
          AED_STEP,
        ],
      },
      {
        label: 'Baby, UK or Europe',
        detail: 'Under 1 year',
        steps: [
          BABY_RESPONSE_STEP,
          BABY_AIRWAY_STEP,
          {
            title: 'Give 5 breaths',
            text: 'Seal your mouth over their mouth and nose. Give 5 gentle puffs of 1 second, just enough to lift the chest.',
            illustration: 'babyFiveBreaths',
          },
          BABY_COMPRESSIONS_STEP,
          BABY_BREATHS_STEP,
          AED_STEP,
        ],
      },
      {
        label: 'Child, UK or Europe',
        detail: '1 year to puberty',
        steps: [
          CHILD_RESPONSE_STEP,
          CHILD_AIRWAY_STEP,
          {
            title: 'Give 5 breaths',
            text: 'Pinch the nose and seal your mouth over theirs. Give 5 breaths of 1 second, just enough to lift the chest.',
            illustration: 'childFiveBreaths',
          },
          CHILD_COMPRESSIONS_STEP,
          CHILD_BREATHS_STEP,
          AED_STEP,
        ],
      },
    ],
  },
  doNot: [
    'leave out the breaths if you can give them. Children need them most.',
    'leave to fetch help before giving 1 to 2 minutes of CPR.',
  ],
  evacuate: ['Always, by the fastest means, even if they recover.'],
  sources: [
    'St John Ambulance: How to do CPR on a child',
    'KidsHealth New Zealand: Emergencies, CPR',
    'ProTrainings: the 2025 guideline updates',
    'UW Health: AED use for children and infants',
  ],
};

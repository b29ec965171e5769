import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';

const REACH_STEP: GuideStep = {
  title: 'Reach or throw',
  text: 'Stay on land and keep low. Hold out a branch or pole, or throw a rope or something that floats. Have someone call.',
  illustration: 'reachFromBank',
  control: 'getHelp',
};

const BREATHING_STEP: GuideStep = {
  title: 'Check breathing',
  text: 'No response? Lay them face up, tilt the head back and watch the chest for up to 10 seconds. No normal breathing: go on.',
  illustration: 'checkBreathing',
  relatedGuideIds: ['recoveryPosition'],
};

const CPR_STEP: GuideStep = {
  title: 'Give CPR',
  text: 'Push the centre of the chest 30 times, then give 2 breaths, and keep repeating. For a child, press a third of the depth of the chest. Dry the chest before using an AED.',
  illustration: 'compressions',
  control: 'metronome',
  relatedGuideIds: ['adultCpr', 'childCpr'],
};

const RECOVERY_STEP: GuideStep = {
  title: 'Once they breathe',
  text: 'Roll them onto their side and keep them warm. Expect vomiting. Watch their breathing all the time.',
  illustration: 'recoveryPosition',
  relatedGuideIds: ['hypothermia'],
};

export const DROWNING_GUIDE: FirstAidGuide = {
  title: 'Drowning',
  summary: 'Rescue from land, then breaths first',
  thumbnail: 'reachFromBank',
  keywords: [
    'drowned',
    'water rescue',
    'river',
    'lake',
    'sea',
    'swimming',
    'underwater',
    'fell in water',
    'capsized',
  ],
  signs: [
    'Struggling, silent or face down in the water.',
    'Once out: no response and no normal breathing means CPR.',
  ],
  procedure: {
    question: 'Where are you?',
    options: [
      {
        label: 'Outside Europe',
        detail: 'CPR starts with 2 breaths',
        steps: [
          REACH_STEP,
          BREATHING_STEP,
          {
            title: 'Give 2 breaths',
            text: 'Tilt the head back, pinch the nose and give 2 breaths that lift the chest.',
            illustration: 'twoBreaths',
          },
          CPR_STEP,
          RECOVERY_STEP,
        ],
      },
      {
        label: 'UK or Europe',
        detail: 'CPR starts with 5 breaths',
        steps: [
          REACH_STEP,
          BREATHING_STEP,
          {
            title: 'Give 5 breaths',
            text: 'Tilt the head back, pinch the nose and give 5 breaths that lift the chest.',
            illustration: 'fiveBreaths',
          },
          CPR_STEP,
          RECOVERY_STEP,
        ],
      },
    ],
  },
  doNot: [
    'go into the water unless you are trained. Reach or throw.',
    'try to drain the lungs or press on the belly.',
    'leave out the breaths if you can give them.',
  ],
  evacuate: [
    'Anyone who needed breaths or CPR.',
    'A cough that goes on, breathlessness, froth or confusion.',
  ],
  sources: [
    'epocrates: AHA and AAP guidelines for resuscitating drowning victims (2024)',
    'Saudi Ministry of Health: Drowning First Aid Steps',
    'Wilderness Medical Society: Submersion Injuries',
  ],
};

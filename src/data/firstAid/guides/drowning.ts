import type { FirstAidGuide } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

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
    steps: [
      {
        title: 'Reach or throw',
        text: 'Stay on land and keep low. Hold out a branch or pole, or throw a rope or something that floats. Have someone call, or call on speaker. Already out? Go on.',
        illustration: 'reachFromBank',
        control: 'getHelp',
      },
      {
        title: 'Check breathing',
        text: 'No response? Lay them face up, tilt the head back and watch for up to 10 seconds. No breathing, or only gasps: go on now. Breathing normally: use the recovery position.',
        illustration: 'checkBreathing',
        relatedGuideIds: ['recoveryPosition'],
      },
      {
        title: 'Give 2 breaths',
        text: 'Tilt the head back, pinch the nose and give 2 breaths that lift the chest. For a baby, keep the head level and puff gently over mouth and nose.',
        illustration: 'twoBreaths',
        regions: ['default', 'australasia'],
      },
      {
        title: 'Give 5 breaths',
        text: 'Tilt the head back, pinch the nose and give 5 breaths that lift the chest. For a baby, keep the head level and puff gently over mouth and nose.',
        illustration: 'fiveBreaths',
        regions: ['europe'],
      },
      {
        title: 'Give CPR',
        text: 'Push the centre of the chest 30 times at 100 to 120 a minute, give 2 breaths, and repeat. Go 5 to 6 cm (2 to 2.4 in) deep, or a third of a child’s chest. If they vomit, roll them to clear it, then go on. Dry the chest for an AED.',
        illustration: 'cprCycle',
        control: 'metronome',
        relatedGuideIds: ['adultCpr', 'childCpr'],
      },
      {
        title: 'Once they breathe',
        text: 'Roll them onto their side and keep them warm. Expect vomiting. Watch their breathing all the time.',
        illustration: 'recoveryPosition',
        relatedGuideIds: ['hypothermia'],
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
    'A cough that goes on, breathlessness, froth or confusion. Watch everyone else for 8 hours.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'epocrates: AHA and AAP guidelines for resuscitating drowning victims (2024)',
    'Wilderness Medical Society: Submersion Injuries',
  ],
};

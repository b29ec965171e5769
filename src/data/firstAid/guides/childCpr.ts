import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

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
    'No breathing, or only gasps.',
    'If you are unsure, start CPR.',
  ],
  procedure: {
    question: 'How old are they?',
    options: [
      {
        label: 'Baby',
        detail: 'Under 1 year',
        steps: [
          {
            title: 'Tap the foot and call',
            text: 'Call to the baby and tap the sole of a foot. No response? Call the emergency number on speaker, and send someone for a defibrillator (AED).',
            illustration: 'babyResponse',
            control: 'getHelp',
          },
          {
            title: 'Check breathing',
            text: 'Lay the baby face up on a firm surface, head level and chin lifted. Watch for up to 10 seconds. No breathing, or only gasps: go on now. Breathing normally: hold them on their side.',
            illustration: 'babyAirway',
          },
          {
            title: 'Give 5 breaths',
            text: 'Seal your mouth over their mouth and nose. Give 5 gentle puffs of 1 second, just enough to lift the chest.',
            illustration: 'babyFiveBreaths',
            regions: ['europe'],
          },
          {
            title: 'Push 30 times',
            text: 'Circle the chest with your hands and press its centre with both thumbs, or use the heel of one hand. Go a third of its depth, about 4 cm (1.5 in), at 100 to 120 a minute.',
            illustration: 'babyCompressions',
            control: 'metronome',
          },
          {
            title: 'Give 2 breaths',
            text: 'With the head level, seal your mouth over their mouth and nose, and give 2 gentle puffs. Repeat 30 pushes and 2 breaths until they breathe normally or help takes over.',
            illustration: 'babyTwoBreaths',
            control: 'metronome',
          },
          AED_STEP,
        ],
      },
      {
        label: 'Child',
        detail: '1 year to puberty',
        steps: [
          {
            title: 'Shout, tap and call',
            text: 'Tap their shoulder and shout. No response? Call the emergency number on speaker, and send someone for a defibrillator (AED).',
            illustration: 'childResponse',
            control: 'getHelp',
          },
          {
            title: 'Check breathing',
            text: 'Lay them face up on firm ground. Tilt the head back, lift the chin and watch for up to 10 seconds. No breathing, or only gasps: go on now. Breathing normally: use the recovery position.',
            illustration: 'childAirway',
            relatedGuideIds: ['recoveryPosition'],
          },
          {
            title: 'Give 5 breaths',
            text: 'Pinch the nose and seal your mouth over theirs. Give 5 breaths of 1 second, just enough to lift the chest.',
            illustration: 'childFiveBreaths',
            regions: ['europe'],
          },
          {
            title: 'Push 30 times',
            text: 'Press the centre of the chest with the heel of one hand, or both if you need to. Go a third of its depth, about 5 cm (2 in), at 100 to 120 a minute.',
            illustration: 'childCompressions',
            control: 'metronome',
          },
          {
            title: 'Give 2 breaths',
            text: 'Tilt the head back, pinch the nose and give 2 breaths that lift the chest. Repeat 30 pushes and 2 breaths until they breathe normally or help takes over.',
            illustration: 'childTwoBreaths',
            control: 'metronome',
          },
          AED_STEP,
        ],
      },
    ],
  },
  doNot: [
    'leave out the breaths if you can give them. If you cannot, push without a break.',
    'leave to fetch help before giving at least 1 minute of CPR.',
  ],
  evacuate: ['Always, by the fastest means, even if they recover.'],
  sources: [
    IFRC_2025_SOURCE,
    'Resuscitation Council UK: Paediatric basic life support guidelines (2021)',
    'NHS: How to resuscitate a child',
    'ProTrainings: the 2025 guideline updates',
    'UW Health: AED use for children and infants',
  ],
};

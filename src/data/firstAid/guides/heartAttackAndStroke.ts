import type { FirstAidGuide } from '../FirstAidGuide';
import { CALL_STEP, MONITOR_STEP } from './sharedSteps';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const HEART_ATTACK_AND_STROKE_GUIDE: FirstAidGuide = {
  title: 'Heart attack, stroke',
  summary: 'Chest pain, drooping face or slurred speech',
  thumbnail: 'sitSupported',
  keywords: [
    'chest pain',
    'heart attack',
    'angina',
    'aspirin',
    'stroke',
    'FAST',
    'face drooping',
    'slurred speech',
    'weak arm',
    'tight chest',
    'short of breath',
    'shortness of breath',
  ],
  signs: [
    'Heart attack: chest pressure that may spread to the arm, neck, jaw or back, with sweating, nausea or breathlessness.',
    'Stroke: a drooping face, a weak arm or trouble speaking. Also sudden loss of balance or sight, or a sudden severe headache.',
  ],
  procedure: {
    question: 'What do you see?',
    options: [
      {
        label: 'Chest pain',
        detail: 'Possible heart attack',
        steps: [
          CALL_STEP,
          {
            title: 'Sit them down',
            text: 'Let them rest sitting comfortably, with their back supported and knees bent. Help with their own angina medicine.',
            illustration: 'sitSupported',
          },
          {
            title: 'Offer aspirin',
            text: 'Have an alert adult chew one 300 or 325 mg aspirin. Skip it after an injury, with stroke signs, an aspirin allergy or a bleeding problem, or if they were told to avoid it. On blood thinners? Ask the dispatcher first.',
            illustration: 'giveAspirin',
          },
          MONITOR_STEP,
        ],
        doNot: [
          'give angina spray or tablets if they feel faint or have taken sildenafil (Viagra) or a similar drug in the last 48 hours.',
          'let them walk or carry a load.',
        ],
      },
      {
        label: 'Face, arm or speech trouble',
        detail: 'Possible stroke',
        steps: [
          {
            title: 'Check the face',
            text: 'Ask them to smile. Does one side droop?',
            illustration: 'faceDroop',
          },
          {
            title: 'Check the arms',
            text: 'Ask them to hold both arms up. Does one drift down?',
            illustration: 'armDrift',
          },
          {
            title: 'Check their speech',
            text: 'Ask them to repeat a simple sentence. Is it slurred or muddled?',
            illustration: 'checkSpeech',
          },
          {
            title: 'Call at any one sign',
            text: 'Call the emergency number and say “stroke”. Note when the signs began.',
            illustration: 'callForHelp',
            control: 'getHelp',
          },
          {
            title: 'Let them rest',
            text: 'Raise the head and shoulders a little. If they vomit, roll them onto their side.',
            illustration: 'raiseShoulders',
            relatedGuideIds: ['recoveryPosition'],
          },
        ],
        doNot: ['give aspirin, food or drink.'],
      },
    ],
  },
  doNot: ['wait to see whether it passes.'],
  evacuate: ['Always, by the fastest means, even if the signs go away.'],
  sources: [AHA_2024_SOURCE, IFRC_2025_SOURCE, 'UNM Health: Stroke Symptoms'],
};

import type { FirstAidGuide } from '../FirstAidGuide';
import { CALL_STEP, MONITOR_STEP } from './sharedSteps';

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
            text: 'Let them rest sitting comfortably, with their back supported and knees bent.',
            illustration: 'sitSupported',
          },
          {
            title: 'Offer aspirin',
            text: 'Only for an alert adult with no injury, no aspirin allergy and no advice to avoid it: chew one 300 or 325 mg tablet. If they take blood thinners, ask the dispatcher first. Help with their own angina medicine.',
            illustration: 'giveAspirin',
          },
          MONITOR_STEP,
        ],
        doNot: [
          'give angina spray or tablets if they feel faint or have taken sildenafil (Viagra) in the last 24 hours.',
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
  sources: [
    'American Heart Association: Top Things to Know, 2024 Guidelines for First Aid',
    'CHRISTUS Health: heart health questions',
    'UNM Health: Stroke Symptoms',
  ],
};

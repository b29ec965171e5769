import type { FirstAidGuide } from '../FirstAidGuide';
import { MONITOR_STEP } from './sharedSteps';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const SHOCK_GUIDE: FirstAidGuide = {
  title: 'Shock',
  summary: 'Pale, cold and faint after injury or illness',
  thumbnail: 'raiseLegs',
  keywords: [
    'pale',
    'clammy',
    'faint',
    'weak pulse',
    'blood loss',
    'cold sweat',
    'light-headed',
  ],
  signs: [
    'Cold, pale, damp skin.',
    'A fast, weak pulse and shallow breathing.',
    'Faintness or nausea.',
  ],
  procedure: {
    steps: [
      {
        title: 'Treat the cause',
        text: 'Stop any bleeding first, and call for help.',
        illustration: 'pressWound',
        control: 'getHelp',
        relatedGuideIds: ['severeBleeding', 'anaphylaxis'],
      },
      {
        title: 'Lay them down',
        text: 'Lay them on their back on a mat or dry clothes. Loosen anything tight. Let them sit up if breathing is hard.',
        illustration: 'layOnMat',
      },
      {
        title: 'Raise legs if unhurt',
        text: 'Only if they are awake and have no injury, you can raise the legs about 30 cm (12 in). Lower them if it hurts.',
        illustration: 'raiseLegs',
      },
      {
        title: 'Keep them warm',
        text: 'Cover them with a sleeping bag or spare clothes.',
        illustration: 'keepWarm',
      },
      MONITOR_STEP,
    ],
  },
  doNot: [
    'give food or drink.',
    'put direct heat on them.',
    'leave them alone.',
  ],
  evacuate: ['Always, by the fastest means. Do not wait for it to get worse.'],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'University of Glasgow: Managing shock',
    'A.D.A.M. Medical Encyclopedia: Shock',
  ],
};

import type { FirstAidGuide } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

export const RECOVERY_POSITION_GUIDE: FirstAidGuide = {
  title: 'Recovery position',
  summary: 'Unconscious but breathing normally',
  thumbnail: 'recoveryPosition',
  keywords: [
    'unconscious',
    'passed out',
    'fainted',
    'won’t wake up',
    'blacked out',
    'on their side',
    'drunk',
    'drowsy',
  ],
  signs: [
    'They do not respond properly, but are breathing normally.',
    'After a fall or a crash, leave them as they lie unless their airway is at risk.',
  ],
  procedure: {
    steps: [
      {
        title: 'Near arm out',
        text: 'Kneel beside them, on their left if they are pregnant. Lay the nearer arm out at a right angle, elbow bent and palm up. After a fall, use the spine injury guide instead.',
        illustration: 'recoveryArm',
        relatedGuideIds: ['headAndSpineInjury'],
      },
      {
        title: 'Far hand to cheek',
        text: 'Bring the far arm across the chest. Hold the back of that hand against the nearer cheek.',
        illustration: 'recoveryHand',
      },
      {
        title: 'Bend the knee, roll',
        text: 'Bend the far knee until the foot is flat. Pull on that knee to roll them towards you.',
        illustration: 'recoveryRoll',
      },
      {
        title: 'Open the airway',
        text: 'Set the top leg at a right angle. Tilt the head back and lift the chin. Call for help. If their breathing stops being normal, start CPR. Change sides every 30 minutes.',
        illustration: 'recoveryPosition',
        control: 'getHelp',
        relatedGuideIds: ['adultCpr', 'childCpr'],
      },
    ],
  },
  doNot: [
    'use it for someone who is only gasping. They need CPR.',
    'leave them alone.',
  ],
  evacuate: ['Anyone who needed this position.'],
  sources: [
    IFRC_2025_SOURCE,
    'Resuscitation Council UK: Adult basic life support guidelines (2021)',
    'Healthify: Recovery position',
    'First Aid for Life: Spinal recovery position',
  ],
};

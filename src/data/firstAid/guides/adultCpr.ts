import type { FirstAidGuide } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

export const ADULT_CPR_GUIDE: FirstAidGuide = {
  title: 'Adult CPR',
  summary: 'No response and not breathing normally',
  thumbnail: 'compressions',
  keywords: [
    'not breathing',
    'unconscious and not breathing',
    'not responding',
    'stopped breathing',
    'no pulse',
    'cardiac arrest',
    'heart stopped',
    'resuscitation',
    'chest compressions',
    'mouth to mouth',
    'AED',
    'defibrillator',
    'gasping',
    'unresponsive',
  ],
  signs: [
    'No response to a shout or a tap.',
    'No breathing, or only gasps. There may be brief jerks.',
    'If you are unsure, start CPR.',
  ],
  procedure: {
    steps: [
      {
        title: 'Shout, tap and call',
        text: 'No response? Call the emergency number on speaker. Send someone for a defibrillator (AED) if one is near. No signal? Go straight on.',
        illustration: 'checkResponse',
        control: 'getHelp',
        relatedGuideIds: ['childCpr', 'drowning'],
      },
      {
        title: 'Check breathing',
        text: 'Lay them face up on firm ground. Tilt the head back and watch the chest for up to 10 seconds. No breathing, or only gasps: start CPR now. Breathing normally: use the recovery position.',
        illustration: 'checkBreathing',
        relatedGuideIds: ['recoveryPosition'],
      },
      {
        title: 'Place your hands',
        text: 'Kneel beside them. Set the heel of one hand in the middle of the chest, and your other hand on top.',
        illustration: 'handPosition',
      },
      {
        title: 'Push hard and fast',
        text: 'With straight arms, press down 5 to 6 cm (2 to 2.4 in), 30 times, at 100 to 120 a minute. Let the chest rise fully each time.',
        illustration: 'compressions',
        control: 'metronome',
      },
      {
        title: 'Open the airway',
        text: 'Tilt the head back and lift the chin. If you cannot give breaths, keep pushing without a break instead.',
        illustration: 'openAirway',
        control: 'metronome',
      },
      {
        title: 'Give 2 breaths',
        text: 'Pinch the nose and seal your mouth over theirs. Blow for 1 second, until the chest rises. Be pushing again within 10 seconds.',
        illustration: 'twoBreaths',
        control: 'metronome',
      },
      {
        title: 'Keep going',
        text: 'Repeat 30 pushes and 2 breaths. Swap with a helper every 2 minutes. Stop only if they breathe normally, rescuers take over, or you are exhausted or in danger.',
        illustration: 'cprCycle',
        control: 'metronome',
      },
      {
        title: 'Use an AED',
        text: 'Switch it on as soon as it arrives and do as it says. On bare, dry skin, stick one pad below their right collarbone and one below their left armpit. Nobody touches them while it checks or shocks. Then go straight back to CPR.',
        illustration: 'aedPads',
        control: 'metronome',
      },
    ],
  },
  doNot: [
    'spend time feeling for a pulse.',
    'mistake gasping for breathing.',
    'stop because a rib cracks.',
  ],
  evacuate: [
    'Always, by the fastest means, even if they recover.',
    'After hypothermia, drowning or lightning, keep going for longer and get medical advice before you stop.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'Aid Training: What’s New in the 2025 UK Adult Basic Life Support Guidelines?',
    'ProTrainings: the 2025 guideline updates',
  ],
};

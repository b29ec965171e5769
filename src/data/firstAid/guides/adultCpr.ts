import type { FirstAidGuide } from '../FirstAidGuide';

export const ADULT_CPR_GUIDE: FirstAidGuide = {
  title: 'Adult CPR',
  summary: 'No response and not breathing normally',
  thumbnail: 'compressions',
  keywords: [
    'not breathing',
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
        text: 'No response? Call the emergency number on speaker. Send someone for a defibrillator (AED) if one is near.',
        illustration: 'checkResponse',
        control: 'getHelp',
      },
      {
        title: 'Check breathing',
        text: 'Tilt the head back and watch the chest for up to 10 seconds. No breathing, or only gasps: start CPR now. Breathing normally: use the recovery position.',
        illustration: 'checkBreathing',
        relatedGuideIds: ['recoveryPosition', 'childCpr', 'drowning'],
      },
      {
        title: 'Place your hands',
        text: 'Lay them face up on firm ground. Put the heel of one hand on the centre of the chest, and your other hand on top.',
        illustration: 'handPosition',
      },
      {
        title: 'Push hard and fast',
        text: 'With straight arms, press down 5 to 6 cm (2 to 2.4 in), 30 times. Let the chest rise fully each time.',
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
        text: 'As soon as one arrives, switch it on and do as it says. Stick the pads on bare, dry skin. Nobody touches them while it checks or shocks. Then go straight back to CPR.',
        illustration: 'aedPads',
        control: 'metronome',
      },
    ],
  },
  doNot: ['spend time feeling for a pulse.', 'mistake gasping for breathing.'],
  evacuate: [
    'Always, by the fastest means, even if they recover.',
    'After hypothermia, drowning or lightning, keep going for longer and get medical advice before you stop.',
  ],
  sources: [
    'Aid Training: What’s New in the 2025 UK Adult Basic Life Support Guidelines?',
    'Richland County EMS: Basic Adult CPR',
    'ProTrainings: the 2025 guideline updates',
    'ICAR: Termination of CPR in Mountain Rescue',
  ],
};

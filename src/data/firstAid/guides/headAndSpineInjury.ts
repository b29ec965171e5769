import type { FirstAidGuide } from '../FirstAidGuide';
import { CALL_STEP } from './sharedSteps';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const HEAD_AND_SPINE_INJURY_GUIDE: FirstAidGuide = {
  title: 'Head and spine injury',
  summary: 'After a fall, a dive or a blow',
  thumbnail: 'holdHead',
  keywords: [
    'concussion',
    'hit head',
    'knocked out',
    'neck pain',
    'back injury',
    'broken neck',
    'broken back',
    'fall',
    'skull',
    'paralysed',
    'can’t move legs',
    'can’t feel legs',
    'spinal',
  ],
  signs: [
    'Head: headache, dizziness, nausea, a memory gap or seeming dazed.',
    'Spine: neck or back pain, tingling, numbness or weakness.',
    'Suspect both after a fall from above standing height, a dive or a crash.',
  ],
  procedure: {
    steps: [
      {
        title: 'Keep the head still',
        text: 'Ask an alert person to stay still. If they are not alert, support the head gently as you found it.',
        illustration: 'holdHead',
      },
      CALL_STEP,
      {
        title: 'Keep the airway open',
        text: 'If they do not respond, lift the corners of the jaw without moving the neck. If that fails, tilt the head: breathing comes first. No normal breathing? Start CPR.',
        illustration: 'liftJaw',
        relatedGuideIds: ['adultCpr', 'childCpr'],
      },
      {
        title: 'Roll if they vomit',
        text: 'If they vomit, roll them onto their side with head, neck and body in line. If you have help, one person holds the head.',
        illustration: 'logRoll',
      },
      {
        title: 'Watch for changes',
        text: 'Stay with them and keep them warm. Look for unequal pupils, drowsiness, vomiting and growing confusion.',
        illustration: 'checkPupils',
      },
    ],
  },
  doNot: [
    'move them unless you have to.',
    'fit a neck collar or strap the head down.',
    'let them carry on with the activity after a concussion.',
  ],
  evacuate: [
    'Call rescue for any possible spine injury.',
    'At once: any blackout, seizure, unequal pupils, drowsiness, confusion, slurring, weakness, repeated vomiting or worsening headache.',
    'At once: clear fluid from the nose or ear, bruising behind the ears or round the eyes, a dent in the skull, or they take blood thinners.',
    'Any concussion needs a medical check.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'CDC: Concussion Danger Signs',
    'Health and Care Portsmouth: Head injury',
    'First Aid for Life: Spinal recovery position',
  ],
};

import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const SEIZURE_GUIDE: FirstAidGuide = {
  title: 'Seizure',
  summary: 'Protect them and time it',
  thumbnail: 'cushionHead',
  keywords: [
    'fit',
    'fitting',
    'epilepsy',
    'convulsion',
    'jerking',
    'shaking',
    'twitching',
  ],
  signs: [
    'A collapse with stiffening and jerking, usually over within a few minutes.',
  ],
  procedure: {
    steps: [
      {
        title: 'Clear the area',
        text: 'Note the time. Move rocks, stoves and anything sharp away from them.',
        illustration: 'clearHazards',
      },
      {
        title: 'Cushion the head',
        text: 'Put something soft under the head. Take off their glasses and loosen the collar. Call for help if it reaches 5 minutes, is their first, or you are unsure.',
        illustration: 'cushionHead',
        control: 'getHelp',
      },
      {
        title: 'Check breathing',
        text: 'When the jerking ends, watch the chest for up to 10 seconds. No response and no normal breathing: start CPR.',
        illustration: 'checkBreathing',
        relatedGuideIds: ['adultCpr', 'childCpr'],
      },
      {
        title: 'Roll onto the side',
        text: 'Turn them gently onto their side. Stay until they are fully awake, and look for a medical ID. If they are overheated, treat it as heat stroke.',
        illustration: 'recoveryPosition',
        relatedGuideIds: ['recoveryPosition', 'heatIllness'],
      },
    ],
  },
  doNot: [
    'hold them down.',
    'put anything in their mouth.',
    'give food or drink until they are fully alert.',
  ],
  evacuate: [
    'It lasts over 5 minutes, happens again or is their first.',
    'It happened in water, or they are injured, pregnant or diabetic.',
    'They have trouble breathing or waking afterwards.',
  ],
  sources: [AHA_2024_SOURCE, IFRC_2025_SOURCE, 'CDC: Get Seizure Smart'],
};

import type { FirstAidGuide } from '../FirstAidGuide';
import { CALL_STEP } from './sharedSteps';

export const LIGHTNING_GUIDE: FirstAidGuide = {
  title: 'Lightning',
  summary: 'Avoid a strike, or treat one',
  thumbnail: 'lightningShelter',
  keywords: [
    'thunder',
    'thunderstorm',
    'struck by lightning',
    'storm',
    'electrocuted',
  ],
  signs: ['If you can hear thunder, you are close enough to be struck.'],
  procedure: {
    question: 'What has happened?',
    options: [
      {
        label: 'Someone was struck',
        detail: 'You can touch them: they hold no charge',
        steps: [
          CALL_STEP,
          {
            title: 'Lifeless people first',
            text: 'Go first to anyone who does not respond and is not breathing normally. Give CPR: 30 chest pushes, then 2 breaths. Use an AED if there is one.',
            illustration: 'cprCycle',
            control: 'metronome',
            relatedGuideIds: ['adultCpr', 'childCpr'],
          },
          {
            title: 'Look for injuries',
            text: 'Check everyone for burns, broken bones and loss of hearing or sight. Lightning can strike again, so get off exposed ground as soon as you can.',
            illustration: 'headToToe',
            relatedGuideIds: ['burns', 'fractures'],
          },
        ],
      },
      {
        label: 'A storm is near',
        detail: 'Get to a safer place',
        steps: [
          {
            title: 'Get inside',
            text: 'Go to a closed building or a vehicle with a metal roof. Stay there until 30 minutes after the last thunder.',
            illustration: 'lightningShelter',
          },
          {
            title: 'Or get lower',
            text: 'Nowhere outdoors is safe. Leave ridges, open ground and water. Keep away from lone trees, overhangs and fences.',
            illustration: 'leaveRidge',
          },
          {
            title: 'Spread out',
            text: 'Keep well apart, so that one strike cannot hit everyone, and keep moving towards shelter.',
            illustration: 'spreadOut',
          },
        ],
      },
    ],
  },
  doNot: ['lie flat on the ground to shelter.', 'count a tent as shelter.'],
  evacuate: ['Everyone who was struck, even if they seem well.'],
  sources: [
    'Backcountry Lightning Risk Management',
    'Lehigh Valley Health Network: Lightning Safety 101',
    'Ophea: Lightning first aid',
  ],
};

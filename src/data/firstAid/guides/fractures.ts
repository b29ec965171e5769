import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const FRACTURES_GUIDE: FirstAidGuide = {
  title: 'Broken bones',
  summary: 'Splint it as you find it',
  thumbnail: 'tieSplint',
  keywords: [
    'fracture',
    'broken leg',
    'broken arm',
    'broken wrist',
    'broken ankle',
    'splint',
    'sling',
    'dislocated',
    'bone',
    'snapped',
  ],
  signs: [
    'Strong pain and swelling, or they cannot use the limb.',
    'A bend in the wrong place, a crack that was heard, or visible bone.',
  ],
  procedure: {
    steps: [
      {
        title: 'Check beyond it',
        text: 'Treat bleeding first and cover any wound. Take off rings. Then check the fingers or toes for warmth, colour, feeling and movement. Call now if they are pale or blue, or for a thigh, hip or pelvis.',
        illustration: 'checkCirculation',
        control: 'getHelp',
        relatedGuideIds: ['severeBleeding', 'shock'],
      },
      {
        title: 'Pad the limb',
        text: 'Leave it as you found it. Pad it with clothes, and lay poles or sticks along both sides, past the joints above and below.',
        illustration: 'padSplint',
      },
      {
        title: 'Tie the splint',
        text: 'Tie above and below the break, never over it. Keep checking the fingers or toes. Loosen the ties if they go numb, pale or blue.',
        illustration: 'tieSplint',
      },
      {
        title: 'Sling an arm',
        text: 'Rest a splinted arm across the chest in a sling, with the fingers showing.',
        illustration: 'armSling',
      },
    ],
  },
  doNot: [
    'straighten the limb or push bone back in.',
    'move someone who may have broken their hip or pelvis, unless you have to.',
  ],
  evacuate: [
    'Every broken bone needs medical care.',
    'Urgently: bone through the skin; a broken thigh, hip or pelvis; or fingers or toes that are cold, numb or cannot move.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'St John Ambulance: Broken bones and fractures',
    'US Army course text: splinting',
    'Backpacker: When to Evacuate',
  ],
};

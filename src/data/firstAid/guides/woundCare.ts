import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const WOUND_CARE_GUIDE: FirstAidGuide = {
  title: 'Cuts and wounds',
  summary: 'Clean, cover and watch for infection',
  thumbnail: 'flushWound',
  keywords: [
    'cut',
    'graze',
    'scrape',
    'gash',
    'laceration',
    'puncture',
    'infection',
    'infected',
    'dog bite',
    'animal bite',
    'rabies',
    'dressing',
    'bandage',
    'knife',
  ],
  signs: ['A cut, graze or bite whose bleeding stops with pressure.'],
  procedure: {
    steps: [
      {
        title: 'Stop the bleeding',
        text: 'Clean your hands or put on gloves. Press on the wound with a clean pad until the bleeding stops.',
        illustration: 'pressCut',
        relatedGuideIds: ['severeBleeding'],
      },
      {
        title: 'Flush it hard',
        text: 'Squirt at least 1 litre (1 quart) of drinking water into it with a syringe or bottle. Wash an animal bite with soap and water for 15 minutes.',
        illustration: 'flushWound',
      },
      {
        title: 'Pick out the dirt',
        text: 'Lift out loose grit with clean tweezers. Leave anything that is stuck deep.',
        illustration: 'removeDebris',
      },
      {
        title: 'Cover it',
        text: 'Put on a clean dressing that keeps the wound moist, and bandage it in place.',
        illustration: 'dressWound',
      },
      {
        title: 'Check it daily',
        text: 'Change the dressing. Look for spreading redness, red streaks, pus or fever.',
        illustration: 'checkInfection',
      },
    ],
  },
  doNot: [
    'pour alcohol or hydrogen peroxide into it.',
    'tape shut a bite, a puncture or a dirty wound.',
    'take the dressing off a severe bleed to clean it.',
  ],
  evacuate: [
    'Urgently: a bite or scratch from a mammal, or any contact with a bat, because of rabies.',
    'Urgently: spreading redness, red streaks, pus or fever.',
    'It gapes, is deep, shows fat or bone, or has cost feeling or movement.',
    'It is on the face, a hand, a joint or the genitals.',
    'It is dirty and their last tetanus shot was over 5 years ago.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'Wilderness Medical Society magazine: water for wound irrigation',
    'Global Alliance for Rabies Control: First aid after a bite',
  ],
};

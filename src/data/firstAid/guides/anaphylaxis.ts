import type { FirstAidGuide } from '../FirstAidGuide';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

export const ANAPHYLAXIS_GUIDE: FirstAidGuide = {
  title: 'Severe allergy',
  summary: 'Anaphylaxis: give adrenaline at once',
  thumbnail: 'injectThigh',
  keywords: [
    'anaphylaxis',
    'anaphylactic',
    'epipen',
    'epi pen',
    'adrenaline',
    'epinephrine',
    'auto-injector',
    'allergic reaction',
    'swollen throat',
    'swollen tongue',
    'peanut',
    'nuts',
    'hives',
    'wheezing',
    'can’t breathe',
    'hard to breathe',
    'trouble breathing',
    'difficulty breathing',
    'short of breath',
  ],
  signs: [
    'Any one of these is enough. There may be no rash.',
    'Hard or noisy breathing, wheeze or a cough that will not stop.',
    'Swollen tongue, tight throat or a hoarse voice.',
    'Lasting dizziness, collapse, or a pale, floppy child.',
    'Vomiting or belly pain after an insect sting.',
  ],
  procedure: {
    steps: [
      {
        title: 'Lay them down',
        text: 'Get their adrenaline (epinephrine) now. Lay them flat. If breathing is hard, let them sit with legs straight out. If unconscious or pregnant, lay them on their left side.',
        illustration: 'allergyPositions',
      },
      {
        title: 'Ready the injector',
        text: 'If unsure, give it. Hold an EpiPen in your fist, fingers off both ends, and pull off the blue cap. For another brand or a nose spray, follow the label. No adrenaline? Call for help now.',
        illustration: 'readyInjector',
        control: 'getHelp',
      },
      {
        title: 'Inject the thigh',
        text: 'Push the needle end (orange on an EpiPen) into the outer thigh until it clicks, through clothes if needed. Hold an EpiPen for 3 seconds; for other brands, follow the label.',
        illustration: 'injectThigh',
        control: 'adrenaline',
      },
      {
        title: 'Call for help',
        text: 'Call the emergency number and say “anaphylaxis”. Keep them down.',
        illustration: 'callForHelp',
        control: 'getHelp',
      },
      {
        title: 'Repeat if no better',
        text: 'No better after 5 minutes? Give a second dose with a new device. If they stop responding and are not breathing normally, start CPR.',
        illustration: 'secondDose',
        control: 'adrenaline',
        relatedGuideIds: ['adultCpr', 'childCpr'],
      },
    ],
  },
  doNot: [
    'let them stand or walk, even if they feel better.',
    'rely on antihistamines, or use an asthma inhaler before adrenaline.',
  ],
  evacuate: [
    'Always. They need at least 4 hours in hospital, even if they recover.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'ASCIA: First Aid Plan for Anaphylaxis',
    'Anaphylaxis UK: What to do in an emergency',
    'Allergy & Anaphylaxis Australia: In an emergency',
  ],
};

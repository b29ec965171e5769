import type { FirstAidGuide } from '../FirstAidGuide';
import { MONITOR_STEP, SHADE_STEP } from './sharedSteps';
import { IFRC_2025_SOURCE } from './sources';

export const DEHYDRATION_GUIDE: FirstAidGuide = {
  title: 'Dehydration',
  summary: 'Too little water, or far too much',
  thumbnail: 'sipDrink',
  keywords: [
    'thirsty',
    'dehydrated',
    'no water',
    'diarrhoea',
    'diarrhea',
    'vomiting',
    'rehydration',
    'electrolytes',
    'hyponatraemia',
    'hyponatremia',
    'low sodium',
    'dizzy',
  ],
  signs: [
    'Dehydration: thirst, a dry mouth and dizziness.',
    'Low sodium: headache, nausea and weakness after drinking a lot, often with no thirst.',
  ],
  procedure: {
    question: 'How much have they drunk?',
    options: [
      {
        label: 'Drank little, and thirsty',
        detail: 'Dehydration',
        steps: [
          SHADE_STEP,
          {
            title: 'Mix a drink',
            text: 'Stir 6 level teaspoons of sugar and half a level teaspoon of salt into 1 litre (1 quart) of clean water. Use it within 24 hours. With no sugar or salt, give plain water.',
            illustration: 'mixDrink',
          },
          {
            title: 'Give frequent sips',
            text: 'If they are fully alert, let them sip little and often. If they are hot and confused, treat it as heat stroke.',
            illustration: 'sipDrink',
            relatedGuideIds: ['heatIllness'],
          },
        ],
        doNot: ['add extra salt to the drink.'],
      },
      {
        label: 'Drank a lot, and getting worse',
        detail: 'Low sodium (hyponatraemia)',
        steps: [
          {
            title: 'Stop the drinks',
            text: 'Let them rest. Give no water or other thin drinks.',
            illustration: 'stopDrinks',
          },
          {
            title: 'Give salty food',
            text: 'If they are fully alert, give salty snacks. If they are hot and confused, treat it as heat stroke.',
            illustration: 'saltyFood',
            relatedGuideIds: ['heatIllness'],
          },
          MONITOR_STEP,
        ],
        doNot: ['give ibuprofen or similar painkillers.'],
      },
    ],
  },
  doNot: ['drink to a timetable. Drink when thirsty.'],
  evacuate: [
    'At once: confusion, drowsiness or a seizure.',
    'They cannot keep fluids down, have bloody diarrhoea or pass almost no urine.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'Pathway: summary of the Wilderness Medical Society hyponatremia guidelines (2020)',
    'Wilderness & Environmental Medicine: Exercise-Associated Hyponatremia',
    'familydoctor.org: Vomiting and Diarrhea',
  ],
};

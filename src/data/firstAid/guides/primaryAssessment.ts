import type { FirstAidGuide } from '../FirstAidGuide';
import { IFRC_2025_SOURCE } from './sources';

export const PRIMARY_ASSESSMENT_GUIDE: FirstAidGuide = {
  title: 'Check a casualty',
  summary: 'Start here if you are not sure what is wrong',
  thumbnail: 'checkResponse',
  keywords: [
    'accident',
    'hurt',
    'injured',
    'collapsed',
    'fell',
    'what to do',
    'assessment',
    'ABC',
    'emergency',
  ],
  signs: ['Anyone who is hurt, has collapsed or is suddenly ill.'],
  procedure: {
    steps: [
      {
        title: 'Look for danger',
        text: 'Stop and look for falling rock, edges, avalanche and weather. Go in only if it is safe. Put on gloves if you have them.',
        illustration: 'checkDanger',
      },
      {
        title: 'Stop heavy bleeding',
        text: 'If blood is spurting or pouring, press hard on the wound now, before any other check.',
        illustration: 'pressWound',
        relatedGuideIds: ['severeBleeding'],
      },
      {
        title: 'Shout and tap',
        text: 'Tap their shoulders and shout. No response? Call the emergency number on speaker and go on while it connects.',
        illustration: 'checkResponse',
        control: 'getHelp',
      },
      {
        title: 'Check breathing',
        text: 'No response? Tilt the head back and watch the chest for up to 10 seconds. Not breathing, or gasping: start CPR. Breathing normally: use the recovery position, or after a fall treat it as a spine injury.',
        illustration: 'checkBreathing',
        relatedGuideIds: [
          'adultCpr',
          'childCpr',
          'recoveryPosition',
          'headAndSpineInjury',
        ],
      },
      {
        title: 'Check head to toe',
        text: 'Look and feel gently for wounds, swelling and pain. Ask what happened, and about allergies, medicines and illnesses.',
        illustration: 'headToToe',
        relatedGuideIds: ['headAndSpineInjury'],
      },
      {
        title: 'Shelter and recheck',
        text: 'Put insulation under them and cover them. Keep checking breathing and alertness, and write down what you find with the time.',
        illustration: 'keepWarm',
      },
    ],
  },
  doNot: [
    'put yourself in danger.',
    'move a badly hurt person, except away from danger, to keep them breathing or to reach shelter.',
  ],
  evacuate: [
    'Confusion, drowsiness, fainting or growing weakness.',
    'Unexplained chest pain, or belly pain that lasts.',
    'They cannot keep fluids down.',
    'If in doubt, ask for rescue early.',
  ],
  sources: [
    IFRC_2025_SOURCE,
    'NOLS: Scene size-up in five steps',
    'Aid Training: What’s New in the 2025 UK Adult Basic Life Support Guidelines?',
    'Survival Med: primary and secondary assessment',
    'Maine Medical Center: Wilderness Evacuation',
  ],
};

import type { GuideStep } from '../FirstAidGuide';

export const CALL_STEP: GuideStep = {
  title: 'Call for help',
  text: 'Call the emergency number on speaker, or have someone else call. Give your position first.',
  illustration: 'callForHelp',
  control: 'getHelp',
};

export const MONITOR_STEP: GuideStep = {
  title: 'Stay and watch',
  text: 'Keep watching their breathing, and check alertness at least every 5 minutes. Drowsy or vomiting? Roll them onto their side. No response and no normal breathing? Start CPR.',
  illustration: 'monitor',
  relatedGuideIds: ['adultCpr', 'childCpr', 'recoveryPosition'],
};

export const REMOVE_RINGS_STEP: GuideStep = {
  title: 'Remove tight things',
  text: 'Take off rings, watches and anything else tight before the swelling starts.',
  illustration: 'removeRing',
};

export const SHADE_STEP: GuideStep = {
  title: 'Rest in the shade',
  text: 'Stop. Lay them down somewhere cool and loosen their clothing.',
  illustration: 'restInShade',
};

export const KEEP_STILL_STEP: GuideStep = {
  title: 'Keep still and call',
  text: 'Lay them down and keep them calm, with the limb still. Call now: do not wait for symptoms. No signal? Do the next steps, and send someone for help.',
  illustration: 'keepStill',
  control: 'getHelp',
};

export const BANDAGE_BITE_STEP: GuideStep = {
  title: 'Bandage the bite',
  text: 'Wrap an elastic bandage 10 to 15 cm (4 to 6 in) wide over the bite, as firmly as for a sprain. It should be hard to slide a finger under it. No bandage? Use strips of clothing.',
  illustration: 'bandageBite',
};

export const BANDAGE_LIMB_STEP: GuideStep = {
  title: 'Bandage the limb',
  text: 'Take off rings. Start a second bandage at the toes or fingers, leaving the tips showing. Wrap firmly up the whole limb, over clothing.',
  illustration: 'bandageLimb',
};

export const SPLINT_BITE_STEP: GuideStep = {
  title: 'Splint and mark',
  text: 'Splint the limb so that it cannot bend. Mark the place of the bite on the bandage. Help must come to them.',
  illustration: 'splintBite',
};

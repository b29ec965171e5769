import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';
import {
  BANDAGE_BITE_STEP,
  BANDAGE_LIMB_STEP,
  CALL_STEP,
  KEEP_STILL_STEP,
  MONITOR_STEP,
  SPLINT_BITE_STEP,
} from './sharedSteps';

const WASH_STEP: GuideStep = {
  title: 'Wash the skin',
  text: 'Wash the bite and your hands with soap and water.',
  illustration: 'washSkin',
};

const COLD_PACK_STEP: GuideStep = {
  title: 'Cool it',
  text: 'Hold something cold on it, wrapped in a cloth.',
  illustration: 'coolSting',
};

const ALLERGY_STEP: GuideStep = {
  title: 'Watch for allergy',
  text: 'A swollen tongue, a tight throat, hard breathing or faintness needs adrenaline at once.',
  illustration: 'allergySigns',
  relatedGuideIds: ['anaphylaxis'],
};

export const TICKS_AND_STINGS_GUIDE: FirstAidGuide = {
  title: 'Ticks and stings',
  summary: 'Ticks, bees, spiders and jellyfish',
  thumbnail: 'graspTick',
  keywords: [
    'tick',
    'lyme',
    'bee',
    'wasp',
    'hornet',
    'sting',
    'stung',
    'spider bite',
    'scorpion',
    'insect bite',
    'bug bite',
    'ant',
    'jellyfish',
    'funnel-web',
    'black widow',
  ],
  signs: [
    'An attached tick, or sudden pain, redness and swelling.',
    'Hard breathing, a swollen tongue or collapse is a severe allergy: give adrenaline.',
  ],
  procedure: {
    question: 'What was it?',
    options: [
      {
        label: 'Bee, wasp or ant',
        detail: 'Anywhere',
        steps: [
          {
            title: 'Get the sting out',
            text: 'If a sting is left in the skin, scrape or pinch it out at once. Speed matters more than method.',
            illustration: 'scrapeSting',
          },
          COLD_PACK_STEP,
          ALLERGY_STEP,
        ],
      },
      {
        label: 'Tick, outside Australia',
        detail: 'Pull it out',
        steps: [
          {
            title: 'Grip at the skin',
            text: 'Grip the tick with fine tweezers, as close to the skin as you can.',
            illustration: 'graspTick',
          },
          {
            title: 'Pull straight up',
            text: 'Pull slowly and steadily, without twisting.',
            illustration: 'pullTick',
          },
          WASH_STEP,
          {
            title: 'Watch for 30 days',
            text: 'See a doctor for a rash, fever, aches or swollen joints. Where Lyme disease occurs, ask within 72 hours if the tick was on for 36 hours or more.',
            illustration: 'tickRash',
          },
        ],
        doNot: ['use heat, petroleum jelly or nail polish on a tick.'],
      },
      {
        label: 'Tick, in Australia',
        detail: 'Kill it where it is',
        steps: [
          {
            title: 'Leave it in place',
            text: 'Disturbing the tick can cause a severe allergic reaction. With a known tick allergy, get the adrenaline ready and have the tick dealt with in hospital.',
            illustration: 'leaveTick',
          },
          {
            title: 'Freeze it',
            text: 'With no known tick allergy, spray an adult tick with ether freezing spray and let it drop off. Dab tiny ticks with permethrin cream. With neither, leave it and get medical help.',
            illustration: 'freezeTick',
          },
          ALLERGY_STEP,
        ],
        doNot: ['squeeze the tick or pull it with household tweezers.'],
      },
      {
        label: 'Funnel-web spider',
        detail: 'Australia; also blue-ringed octopus and cone snail',
        steps: [
          KEEP_STILL_STEP,
          BANDAGE_BITE_STEP,
          BANDAGE_LIMB_STEP,
          SPLINT_BITE_STEP,
          MONITOR_STEP,
        ],
        doNot: ['let them walk, or loosen the bandage.'],
      },
      {
        label: 'Other spider, or scorpion',
        detail: 'Widow, redback, recluse',
        steps: [
          WASH_STEP,
          COLD_PACK_STEP,
          {
            title: 'Get advice',
            text: 'Call a poison centre. Call the emergency number for a child, or for cramps, twitching or hard breathing.',
            illustration: 'callForHelp',
            control: 'getHelp',
          },
        ],
        doNot: ['put on a pressure bandage.'],
      },
      {
        label: 'Box jellyfish',
        detail: 'Tropical seas',
        steps: [
          {
            title: 'Pour on vinegar',
            text: 'Get them out of the water. Flood the stings with vinegar, then pick off the tentacles.',
            illustration: 'pourVinegar',
          },
          CALL_STEP,
          MONITOR_STEP,
        ],
      },
    ],
  },
  doNot: ['wait to give adrenaline if there are signs of a severe allergy.'],
  evacuate: [
    'Urgently: any sign of a severe allergy, or a sting in the mouth.',
    'Urgently: funnel-web spider, blue-ringed octopus, cone snail or box jellyfish.',
    'Any illness after a tick or spider bite.',
  ],
  sources: [
    'Town of Nantucket: Tick Removal',
    'ASCIA: How to safely remove ticks',
    'Visscher and others: Removing bee stings',
    'NSW Poisons Information Centre: Marine animals',
    'NSW Agency for Clinical Innovation: Pressure immobilisation',
    'HealthyChildren.org: Spider Bites',
  ],
};

import type { FirstAidGuide, GuideStep } from '../FirstAidGuide';
import {
  BANDAGE_BITE_STEP,
  BANDAGE_LIMB_STEP,
  CALL_STEP,
  KEEP_STILL_STEP,
  MONITOR_STEP,
  SPLINT_BITE_STEP,
} from './sharedSteps';
import { AHA_2024_SOURCE, IFRC_2025_SOURCE } from './sources';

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

const HOT_WATER_STEP: GuideStep = {
  title: 'Soak in hot water',
  text: 'Soak it for 20 minutes in water no hotter than 45 °C (113 °F). Test the water with your own hand first: it must not scald.',
  illustration: 'soakSting',
};

export const TICKS_AND_STINGS_GUIDE: FirstAidGuide = {
  title: 'Ticks and stings',
  summary: 'Ticks, bees, spiders and sea life',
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
    'bluebottle',
    'stingray',
    'stonefish',
    'sea urchin',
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
        detail: 'Also other insects',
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
            text: 'See a doctor for a rash, fever, aches or swollen joints. Where Lyme disease occurs, see one within 72 hours if the tick was swollen or on for 36 hours or more.',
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
        detail:
          'Any big, black spider in Australia; also blue-ringed octopus and cone snail',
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
        detail: 'Widow, redback, recluse; also centipede',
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
        detail: 'Or any unknown jellyfish in tropical seas',
        steps: [
          {
            title: 'Pour on vinegar',
            text: 'Get them out of the water. No response and no normal breathing? Start CPR first. Flood the stings with vinegar for 30 seconds, then pick off the tentacles. No vinegar? Rinse with seawater.',
            illustration: 'pourVinegar',
            relatedGuideIds: ['adultCpr', 'childCpr'],
          },
          CALL_STEP,
          MONITOR_STEP,
        ],
        doNot: ['rub the stings, or rinse them with fresh water.'],
      },
      {
        label: 'Other jellyfish',
        detail: 'Bluebottle, or any jellyfish in cooler seas',
        steps: [
          {
            title: 'Rinse with seawater',
            text: 'Get them out of the water. Lift off the tentacles without touching them, and rinse with seawater.',
            illustration: 'pourSeawater',
          },
          HOT_WATER_STEP,
          ALLERGY_STEP,
        ],
        doNot: ['rub the stings.'],
      },
      {
        label: 'Stingray or fish spine',
        detail: 'Stonefish, lionfish; also sea urchin',
        steps: [
          {
            title: 'Stop the bleeding',
            text: 'Get them out of the water and call for help. Press on any bleeding. Leave a deep barb where it is, and press around it.',
            illustration: 'pressCut',
            control: 'getHelp',
            relatedGuideIds: ['severeBleeding'],
          },
          HOT_WATER_STEP,
          MONITOR_STEP,
        ],
        doNot: ['bandage the whole limb as for a snakebite.'],
      },
    ],
  },
  doNot: ['wait to give adrenaline if there are signs of a severe allergy.'],
  evacuate: [
    'Urgently: any sign of a severe allergy, or a sting in the mouth.',
    'Urgently: funnel-web spider, blue-ringed octopus, cone snail or box jellyfish.',
    'Urgently: a stonefish sting, or a barb in the chest or belly.',
    'Many stings, or any illness after a tick or spider bite.',
  ],
  sources: [
    AHA_2024_SOURCE,
    IFRC_2025_SOURCE,
    'ANZCOR Guideline 9.4.5: Marine Envenomation',
    'ASCIA: How to safely remove ticks',
    'NSW Poisons Information Centre: Marine animals',
    'NSW Agency for Clinical Innovation: Pressure immobilisation',
  ],
};

import type { FirstAidGuideId } from '../../src/data/firstAid/FirstAidGuideId';
import { MS_PER_MINUTE } from '../../src/utils/timeConstants';
import type { Scenario } from './Scenario';

function createGuideScenario(
  name: string,
  guideId: FirstAidGuideId,
  ...steps: NonNullable<Scenario['steps']>
): Scenario {
  return {
    name: `firstAidGuide/${name}`,
    route: 'FirstAidGuide',
    params: { guideId },
    steps,
  };
}

const NEXT = { press: 'Next' };

export const FIRST_AID_SCENARIOS: Scenario[] = [
  { name: 'firstAid/list', route: 'FirstAid', isPro: false },
  {
    name: 'firstAid/treatmentTimes',
    route: 'FirstAid',
    async run({ services, stores }) {
      stores.treatmentTimes.recordTreatment('adrenaline');
      await services.clock.advanceBy(6 * MS_PER_MINUTE);
      stores.treatmentTimes.recordTreatment('adrenaline');
    },
  },
  {
    name: 'firstAid/search',
    route: 'FirstAid',
    isKeyboardOpen: true,
    steps: [{ fill: 'Search first aid', text: 'bleading' }],
  },
  {
    name: 'firstAid/noResults',
    route: 'FirstAid',
    steps: [{ fill: 'Search first aid', text: 'xylophone' }],
  },
  {
    name: 'firstAid/help',
    route: 'FirstAid',
    steps: [{ press: 'About First Aid' }],
  },
  createGuideScenario('firstStep', 'adultCpr'),
  createGuideScenario('compressions', 'adultCpr', NEXT, NEXT, NEXT),
  createGuideScenario('tourniquet', 'severeBleeding', NEXT, NEXT, {
    press: 'Record tourniquet time',
  }),
  createGuideScenario('lastStep', 'burns', NEXT, NEXT, NEXT),
  createGuideScenario('question', 'snakebite'),
  createGuideScenario(
    'region',
    'snakebite',
    { press: 'Australia' },
    NEXT,
    NEXT,
  ),
  createGuideScenario('age', 'choking'),
  createGuideScenario('localeRegion', 'choking', { press: 'Adult or child' }),
  createGuideScenario('regionPicker', 'drowning', { press: 'Change from US' }),
  createGuideScenario('longStep', 'heatIllness', { press: 'Confused' }),
  createGuideScenario('list', 'hypothermia', { press: 'Show as a list' }),
  createGuideScenario(
    'sources',
    'hypothermia',
    { press: 'Show as a list' },
    { scrollToText: 'Sources' },
  ),
];

import type { KnotId } from '../../src/data/knots/Knot';
import { seedSettings } from '../sampleData/seedRecords';
import type { Scenario } from './Scenario';

function createGuideScenario(
  name: string,
  knotId: KnotId,
  stepIndex: number,
): Scenario {
  return {
    name,
    route: 'KnotGuide',
    params: { knotId },
    steps: Array.from({ length: stepIndex }, () => ({ press: 'Next' })),
  };
}

export const KNOT_SCENARIOS: Scenario[] = [
  { name: 'knots/list', route: 'Knots', isPro: false },
  { name: 'knots/help', route: 'Knots', steps: [{ press: 'About Knots' }] },
  createGuideScenario('knots/firstStep', 'sheetBend', 0),
  createGuideScenario('knots/step', 'bowline', 3),
  createGuideScenario('knots/finished', 'reef', 4),
  createGuideScenario('knots/longName', 'roundTurn', 2),
  createGuideScenario('knots/lashing', 'squareLashing', 3),
  {
    ...createGuideScenario('knots/leftHanded', 'bowline', 0),
    setUp: (services) => seedSettings(services, { isLeftHanded: true }),
  },
  { name: 'knots/notFound', route: 'KnotGuide', params: { knotId: 'granny' } },
];

import { HOME_SCENARIOS } from './homeScenarios';
import { LIGHT_SCENARIOS } from './lightScenarios';
import { POSITION_SCENARIOS } from './positionScenarios';
import type { Scenario } from './Scenario';

export const SCENARIOS: readonly Scenario[] = [
  // One line per area.
  ...HOME_SCENARIOS,
  ...LIGHT_SCENARIOS,
  ...POSITION_SCENARIOS,
];

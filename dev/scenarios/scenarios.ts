import { HOME_SCENARIOS } from './homeScenarios';
import { POSITION_SCENARIOS } from './positionScenarios';
import type { Scenario } from './Scenario';

export const SCENARIOS: readonly Scenario[] = [
  // One line per area.
  ...HOME_SCENARIOS,
  ...POSITION_SCENARIOS,
];

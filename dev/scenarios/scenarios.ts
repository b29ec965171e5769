import { HOME_SCENARIOS } from './homeScenarios';
import type { Scenario } from './Scenario';

export const SCENARIOS: readonly Scenario[] = [
  // One line per area.
  ...HOME_SCENARIOS,
];

import { HOME_SCENARIOS } from './homeScenarios';
import { LIGHT_SCENARIOS } from './lightScenarios';
import { ODOMETER_SCENARIOS } from './odometerScenarios';
import { POSITION_SCENARIOS } from './positionScenarios';
import type { Scenario } from './Scenario';
import { TRIP_SCENARIOS } from './tripScenarios';

export const SCENARIOS: readonly Scenario[] = [
  // One line per area.
  ...HOME_SCENARIOS,
  ...LIGHT_SCENARIOS,
  ...POSITION_SCENARIOS,
  ...ODOMETER_SCENARIOS,
  ...TRIP_SCENARIOS,
];

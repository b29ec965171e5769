import { ALERT_SCENARIOS } from './alertScenarios';
import { ANCHOR_SCENARIOS } from './anchorScenarios';
import { BACKUP_SCENARIOS } from './backupScenarios';
import { BAROMETER_SCENARIOS } from './barometerScenarios';
import { CHECK_IN_SCENARIOS } from './checkInScenarios';
import { FIRST_AID_SCENARIOS } from './firstAidScenarios';
import { GET_HELP_SCENARIOS } from './getHelpScenarios';
import { GPX_IMPORT_SCENARIOS } from './gpxImportScenarios';
import { GUIDANCE_SCENARIOS } from './guidanceScenarios';
import { HOME_SCENARIOS } from './homeScenarios';
import { IDENTIFIER_SCENARIOS } from './identifierScenarios';
import { KNOT_SCENARIOS } from './knotScenarios';
import { LIGHT_SCENARIOS } from './lightScenarios';
import { MAP_SCENARIOS } from './mapScenarios';
import { MEDICAL_ID_SCENARIOS } from './medicalIdScenarios';
import { METRONOME_SCENARIOS } from './metronomeScenarios';
import { ODOMETER_SCENARIOS } from './odometerScenarios';
import { PAYWALL_SCENARIOS } from './paywallScenarios';
import { POSITION_SCENARIOS } from './positionScenarios';
import { READINESS_SCENARIOS } from './readinessScenarios';
import { REGION_SCENARIOS } from './regionScenarios';
import { ROUTE_SCENARIOS } from './routeScenarios';
import type { Scenario } from './Scenario';
import { SEARCH_SCENARIOS } from './searchScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';
import { SHEET_SCENARIOS } from './sheetScenarios';
import { SKY_SCENARIOS } from './skyScenarios';
import { SOS_SCENARIOS } from './sosScenarios';
import { SUN_MOON_SCENARIOS } from './sunMoonScenarios';
import { TRIP_SCENARIOS } from './tripScenarios';
import { WAYPOINT_SCENARIOS } from './waypointScenarios';
import { WEATHER_SCENARIOS } from './weatherScenarios';

export const SCENARIOS: readonly Scenario[] = [
  ...HOME_SCENARIOS,
  ...READINESS_SCENARIOS,
  ...LIGHT_SCENARIOS,
  ...SEARCH_SCENARIOS,
  ...SOS_SCENARIOS,
  ...GET_HELP_SCENARIOS,
  ...FIRST_AID_SCENARIOS,
  ...METRONOME_SCENARIOS,
  ...CHECK_IN_SCENARIOS,
  ...MEDICAL_ID_SCENARIOS,
  ...KNOT_SCENARIOS,
  ...PAYWALL_SCENARIOS,
  ...POSITION_SCENARIOS,
  ...WAYPOINT_SCENARIOS,
  ...ROUTE_SCENARIOS,
  ...GPX_IMPORT_SCENARIOS,
  ...ODOMETER_SCENARIOS,
  ...ANCHOR_SCENARIOS,
  ...GUIDANCE_SCENARIOS,
  ...SKY_SCENARIOS,
  ...MAP_SCENARIOS,
  ...REGION_SCENARIOS,
  ...TRIP_SCENARIOS,
  ...BAROMETER_SCENARIOS,
  ...WEATHER_SCENARIOS,
  ...SUN_MOON_SCENARIOS,
  ...ALERT_SCENARIOS,
  ...IDENTIFIER_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...SHEET_SCENARIOS,
];

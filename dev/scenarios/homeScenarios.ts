import { MAINTENANCE_DELAY_MS } from '../../src/stores/AppStores';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import { seedCheckIn } from '../sampleData/seedCheckIn';
import { seedForecast, seedStorm } from '../sampleData/seedConditions';
import { seedSettings } from '../sampleData/seedRecords';
import { seedRecording } from '../sampleData/seedTrips';
import type { Scenario, ScenarioContext } from './Scenario';
import { setLowBattery } from './sharedStates';

export const DEFAULT_SCENARIO: Scenario = {
  name: 'home/populated',
  run: advanceToMaintenance,
};

async function saveToFullDisk({
  services,
  stores,
}: ScenarioContext): Promise<void> {
  services.storage.isDiskFull = true;
  await stores.preferences.updateSettings({ soundOn: false });
}

async function seedHikeInProgress(services: FakeServices): Promise<void> {
  seedCheckIn(services, 168 * MS_PER_MINUTE);
  seedForecast(services, 1);
  await seedRecording(services);
}

async function seedLongValues(services: FakeServices): Promise<void> {
  services.device.locale.uses24HourClock = false;
  seedSettings(services, { units: 'imperial' });
  seedCheckIn(services, 19.8 * MS_PER_HOUR);
  seedForecast(services, 30);
  seedStorm(services);
  await seedRecording(services, 'paused');
}

function advanceToMaintenance({ services }: ScenarioContext): Promise<void> {
  return services.clock.advanceBy(MAINTENANCE_DELAY_MS);
}

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'firstLaunch', records: 'none' },
  { name: 'firstLaunch/help', records: 'none', steps: [{ press: 'Next' }] },
  {
    name: 'firstLaunch/checklist',
    records: 'none',
    steps: [{ press: 'Next' }, { press: 'Next' }],
  },
  { name: 'firstLaunch/skipped', records: 'none', steps: [{ press: 'Skip' }] },
  { name: 'firstLaunch/odometer', records: 'none', route: 'Odometer' },
  { name: 'firstLaunch/map', records: 'none', isPro: true, route: 'Map' },
  DEFAULT_SCENARIO,
  {
    name: 'home/onTrail',
    setUp: seedHikeInProgress,
    run: advanceToMaintenance,
  },
  { name: 'home/longValues', setUp: seedLongValues, run: advanceToMaintenance },
  {
    name: 'home/scrolled',
    setUp: seedHikeInProgress,
    run: advanceToMaintenance,
    steps: [{ scrollToEnd: true }],
  },
  { name: 'home/free', records: 'empty', isPro: false },
  { name: 'home/noFix', records: 'empty', fix: null },
  {
    name: 'home/locationOff',
    setUp: ({ location }) => location.setServicesEnabled(false),
  },
  { name: 'home/lowBattery', setUp: setLowBattery },
  { name: 'batterySaver/off', route: 'BatterySaver', setUp: setLowBattery },
  {
    name: 'batterySaver/on',
    setUp(services) {
      setLowBattery(services);
      seedSettings(services, { batterySaverOn: true });
    },
  },
  { name: 'batterySaver/getHelp', route: 'GetHelp', setUp: setLowBattery },
  { name: 'home/saveFailed', run: saveToFullDisk },
  { name: 'home/alerts', run: saveToFullDisk, steps: [{ press: 'Alerts' }] },
  {
    name: 'home/noAlerts',
    records: 'empty',
    fix: null,
    steps: [{ press: 'Alerts' }],
  },
];

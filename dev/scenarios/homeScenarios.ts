import type { FakeServices } from '../fakes/createFakeServices';
import type { Scenario, ScenarioContext } from './Scenario';

export const DEFAULT_SCENARIO: Scenario = { name: 'home/populated' };

function setLowBattery({ device }: FakeServices): void {
  device.battery = { level: 0.12, isCharging: false };
}

async function saveToFullDisk({
  services,
  stores,
}: ScenarioContext): Promise<void> {
  services.storage.isDiskFull = true;
  await stores.preferences.updateSettings({ soundOn: false });
}

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'firstLaunch', records: 'none' },
  DEFAULT_SCENARIO,
  { name: 'home/scrolled', steps: [{ scrollToEnd: true }] },
  { name: 'home/free', records: 'empty', isPro: false },
  { name: 'home/noFix', records: 'empty', fix: null },
  {
    name: 'home/locationOff',
    setUp: ({ location }) => location.setServicesEnabled(false),
  },
  { name: 'home/lowBattery', setUp: setLowBattery },
  { name: 'home/saveFailed', run: saveToFullDisk },
  { name: 'home/alerts', run: saveToFullDisk, steps: [{ press: 'Alerts' }] },
  {
    name: 'home/noAlerts',
    records: 'empty',
    fix: null,
    steps: [{ press: 'Alerts' }],
  },
];

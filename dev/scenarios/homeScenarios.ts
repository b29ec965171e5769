import type { FakeServices } from '../fakes/createFakeServices';
import type { Scenario } from './Scenario';

export const DEFAULT_SCENARIO: Scenario = { name: 'home/populated' };

function setLowBattery({ device }: FakeServices): void {
  device.battery = { level: 0.12, isCharging: false };
}

export const HOME_SCENARIOS: Scenario[] = [
  { name: 'firstLaunch', records: 'none' },
  DEFAULT_SCENARIO,
  { name: 'home/scrolled', steps: [{ scrollToEnd: true }] },
  { name: 'home/free', records: 'empty', isPro: false },
  { name: 'home/noFix', records: 'empty', fix: null },
  { name: 'home/lowBattery', setUp: setLowBattery },
  { name: 'home/alerts', setUp: setLowBattery, steps: [{ press: 'Alerts' }] },
  { name: 'home/noAlerts', records: 'empty', steps: [{ press: 'Alerts' }] },
];

import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import { seedCheckIn } from '../sampleData/seedCheckIn';
import { seedForecast } from '../sampleData/seedConditions';
import { seedExpiredEntitlement } from '../sampleData/seedRecords';
import type { Scenario } from './Scenario';

const route = 'Readiness';

function seedPreparedTrip(services: FakeServices): void {
  seedCheckIn(services, 3 * MS_PER_HOUR);
  seedForecast(services, 1);
}

function seedUnpreparedTrip(services: FakeServices): void {
  seedForecast(services, 50);
  seedExpiredEntitlement(services, 4);
  services.permissions.statuses.alarm = 'denied';
  services.device.battery = { level: 0.34, isCharging: false };
}

export const READINESS_SCENARIOS: Scenario[] = [
  { name: 'readiness/ready', route, setUp: seedPreparedTrip },
  { name: 'readiness/toDo', route, setUp: seedUnpreparedTrip },
  { name: 'readiness/newInstall', route, records: 'none' },
  { name: 'readiness/noFix', route, records: 'empty', fix: null },
  {
    name: 'readiness/free',
    route,
    isPro: false,
    setUp: seedPreparedTrip,
    steps: [{ scrollToEnd: true }],
  },
];

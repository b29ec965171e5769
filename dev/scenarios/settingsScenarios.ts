import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { seedCheckIn } from '../sampleData/seedCheckIn';
import { seedRecording } from '../sampleData/seedTrips';
import type { Scenario } from './Scenario';

const DAMAGED_RECORDS: Scenario = {
  name: 'settings/damagedRecords',
  route: 'Settings',
  setUp({ storage }) {
    storage.entries.set('waypoint:camp', '{');
    storage.entries.set('forecastCaches', '{');
  },
  run: ({ stores }) => stores.waypoints.repository.load(),
};

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings/top', route: 'Settings' },
  {
    name: 'settings/coordinates',
    route: 'Settings',
    steps: [{ scrollToText: 'Coordinate format order' }],
  },
  { name: 'settings/end', route: 'Settings', steps: [{ scrollToEnd: true }] },
  { name: 'settings/free', route: 'Settings', isPro: false },
  {
    name: 'settings/batterySaver',
    route: 'Settings',
    run: ({ stores }) =>
      stores.preferences.updateSettings({ batterySaverOn: true }),
  },
  {
    name: 'settings/saveFailed',
    route: 'Settings',
    run({ services, stores }) {
      services.storage.isDiskFull = true;
      return stores.preferences.updateSettings({ units: 'imperial' });
    },
  },
  DAMAGED_RECORDS,
  {
    ...DAMAGED_RECORDS,
    name: 'settings/damagedRecordsSheet',
    steps: [{ press: 'Repair or delete' }],
  },
  {
    name: 'settings/erase',
    route: 'Settings',
    steps: [{ press: 'Erase all data' }],
  },
  {
    name: 'settings/eraseDuringTrip',
    route: 'Settings',
    async setUp(services) {
      seedCheckIn(services, 2 * MS_PER_HOUR);
      await seedRecording(services);
    },
    steps: [{ press: 'Erase all data' }],
  },
  {
    name: 'sensors/working',
    route: 'Sensors',
    steps: [{ waitForText: 'Pressure sensor is working' }],
  },
  {
    name: 'sensors/absent',
    route: 'Sensors',
    records: 'empty',
    fix: null,
    setUp({ orientation, pressure }) {
      orientation.isPresent = false;
      pressure.isPresent = false;
    },
  },
  {
    name: 'sensors/uncalibrated',
    route: 'Sensors',
    records: 'empty',
    fix: { accuracyM: 65 },
    steps: [{ waitForText: 'Pressure sensor is working' }],
  },
  { name: 'storage/populated', route: 'StorageUse' },
  { name: 'storage/empty', route: 'StorageUse', records: 'empty' },
  { name: 'about/privacy', route: 'Privacy' },
  { name: 'about/licenses', route: 'Licenses' },
  {
    name: 'about/licenseText',
    route: 'Licenses',
    steps: [{ press: 'Identifier models' }],
  },
];

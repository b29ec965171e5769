import { computeStandardPressureHpa } from '../../src/domain/barometer/barometricAltitude';
import { FIRST_PRESSURE_TIMEOUT_MS } from '../../src/services/PressureSensor';
import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { toIsoString } from '../../src/utils/timeFormat';
import { DEFAULT_TIME_MS } from '../fakes/FakeClock';
import {
  computeFairPressureHpa,
  computeStormPressureHpa,
  createPressureSamples,
  seedPressureSamples,
  seedStorm,
} from '../sampleData/seedConditions';
import { seedSettings } from '../sampleData/seedRecords';
import type { Scenario } from './Scenario';
import { createPermissionSetUp } from './sharedStates';

const route = 'Barometer';

export const BAROMETER_SCENARIOS: Scenario[] = [
  { name: 'barometer/steady', route },
  { name: 'barometer/storm', route, setUp: seedStorm },
  {
    name: 'barometer/unknownAltitude',
    route,
    fix: null,
    setUp: (services) => seedStorm(services, { altM: null }),
  },
  {
    name: 'barometer/dailyCycle',
    route,
    setUp: (services) =>
      seedPressureSamples(
        services,
        createPressureSamples(DEFAULT_TIME_MS, 96, (ageH) => ({
          hPa: 920 + 4.2 * Math.sin(((ageH - 1.5) * Math.PI) / 12),
        })),
      ),
  },
  {
    name: 'barometer/afterWarning',
    route,
    setUp: (services) =>
      seedPressureSamples(
        services,
        createPressureSamples(DEFAULT_TIME_MS, 48, (ageH) => ({
          hPa: computeStormPressureHpa(Math.max(0, ageH - 2)),
        })),
        { lastStormAt: toIsoString(DEFAULT_TIME_MS - 2 * MS_PER_HOUR) },
      ),
  },
  {
    name: 'barometer/gaps',
    route,
    setUp: (services) =>
      seedPressureSamples(
        services,
        createPressureSamples(DEFAULT_TIME_MS, 48, (ageH) => ({
          hPa: computeFairPressureHpa(ageH),
        })).filter(({ timeMs }) => new Date(timeMs).getUTCHours() >= 12),
      ),
  },
  {
    name: 'barometer/climbing',
    route,
    setUp: (services) =>
      seedPressureSamples(
        services,
        createPressureSamples(DEFAULT_TIME_MS, 20, (ageH) => {
          const altM = 812 - 70 * Math.min(ageH, 4);
          return { altM, hPa: computeStandardPressureHpa(altM) };
        }),
      ),
  },
  {
    name: 'barometer/imperial',
    route,
    setUp: (services) => seedSettings(services, { units: 'imperial' }),
  },
  { name: 'barometer/noHistory', route, records: 'empty' },
  {
    name: 'barometer/noSensor',
    route,
    records: 'empty',
    setUp({ pressure }) {
      pressure.isPresent = false;
    },
  },
  {
    name: 'barometer/notResponding',
    route,
    setUp({ pressure }) {
      pressure.isStalled = true;
    },
    run: ({ services }) => services.clock.advanceBy(FIRST_PRESSURE_TIMEOUT_MS),
  },
  {
    name: 'barometer/motionNotAsked',
    route,
    records: 'empty',
    setUp: createPermissionSetUp({ motion: 'notAsked' }),
  },
  {
    name: 'barometer/motionDenied',
    route,
    records: 'empty',
    setUp: createPermissionSetUp({ motion: 'denied' }),
  },
  {
    name: 'barometer/permissionsDenied',
    route,
    setUp: createPermissionSetUp({
      location: 'denied',
      notifications: 'denied',
    }),
    steps: [{ scrollToEnd: true }],
  },
  { name: 'barometer/calibrate', route, steps: [{ press: 'Calibrate' }] },
  {
    name: 'barometer/calibrationError',
    route,
    isKeyboardOpen: true,
    steps: [
      { press: 'Calibrate' },
      { fill: 'Known elevation', text: '2664' },
      { press: 'Set elevation' },
    ],
  },
  { name: 'barometer/help', route, steps: [{ press: 'About Barometer' }] },
];

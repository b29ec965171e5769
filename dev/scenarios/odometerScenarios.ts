import { MAINTENANCE_DELAY_MS } from '../../src/stores/AppStores';
import { seedSettings } from '../sampleData/seedRecords';
import { seedRecording } from '../sampleData/seedTrips';
import type { Scenario } from './Scenario';
import { createPermissionSetUp, expireFix } from './sharedStates';

const NO_TRIPS = { route: 'Odometer', records: 'empty' } as const;
const RECORDING = {
  route: 'Odometer',
  setUp: seedRecording,
  fix: { speedMps: 1.05, courseDeg: 20 },
} as const;

export const ODOMETER_SCENARIOS: Scenario[] = [
  {
    ...RECORDING,
    name: 'odometer/recording',
    async run({ services }) {
      services.location.emitFix(RECORDING.fix);
      await services.clock.advanceBy(MAINTENANCE_DELAY_MS);
    },
  },
  {
    ...RECORDING,
    name: 'odometer/paused',
    setUp: (services) => seedRecording(services, 'paused'),
  },
  { ...RECORDING, name: 'odometer/poorReception', fix: { accuracyM: 65 } },
  {
    ...RECORDING,
    name: 'odometer/staleFix',
    fix: null,
    run: expireFix,
  },
  { ...RECORDING, name: 'odometer/stop', steps: [{ press: 'Stop' }] },
  {
    ...RECORDING,
    name: 'odometer/diskFull',
    run({ services }) {
      services.storage.isDiskFull = true;
    },
    steps: [
      { press: 'Stop' },
      { press: 'Save trip' },
      { waitForText: 'The trip is not saved yet' },
    ],
  },
  {
    ...RECORDING,
    name: 'odometer/imperial',
    async setUp(services) {
      seedSettings(services, { units: 'imperial' });
      await seedRecording(services);
    },
  },
  {
    ...RECORDING,
    name: 'odometer/serviceRefused',
    async setUp(services) {
      services.foregroundService.startError = new Error('Start not allowed');
      await seedRecording(services);
    },
  },
  { name: 'odometer/lastTrip', route: 'Odometer' },
  { name: 'odometer/free', route: 'Odometer', isPro: false },
  { ...NO_TRIPS, name: 'odometer/empty' },
  {
    ...NO_TRIPS,
    name: 'odometer/waitingForFix',
    fix: null,
    steps: [{ press: 'Start' }],
  },
  {
    ...NO_TRIPS,
    name: 'odometer/notAsked',
    setUp: createPermissionSetUp({ location: 'notAsked' }),
  },
  {
    ...NO_TRIPS,
    name: 'odometer/denied',
    setUp: createPermissionSetUp({ location: 'denied' }),
  },
  {
    ...NO_TRIPS,
    name: 'odometer/servicesOff',
    setUp: ({ location }) => location.setServicesEnabled(false),
  },
  { ...NO_TRIPS, name: 'odometer/help', steps: [{ press: 'About Odometer' }] },
];

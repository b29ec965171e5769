import { MS_PER_HOUR } from '../../src/utils/timeConstants';
import { createSampleForecast } from '../../test/fakes/FakeForecastSource';
import type { FakeServices } from '../fakes/createFakeServices';
import { DEFAULT_TIME_MS } from '../fakes/FakeClock';
import { seedForecast } from '../sampleData/seedConditions';
import { seedSettings } from '../sampleData/seedRecords';
import {
  createSpiralWaypoints,
  seedWaypoints,
} from '../sampleData/seedWaypoints';
import type { Scenario } from './Scenario';

const route = 'Weather';

function simulateCaptivePortal({ forecast, network }: FakeServices): void {
  network.isOnline = true;
  forecast.failure = 'invalidResponse';
}

function simulateSlowNetwork({ forecast, network }: FakeServices): void {
  network.isOnline = true;
  forecast.latencyMs = MS_PER_HOUR;
}

export const WEATHER_SCENARIOS: Scenario[] = [
  {
    name: 'weather/offline',
    route,
    setUp: (services) => seedForecast(services, 9),
  },
  {
    name: 'weather/online',
    route,
    setUp: ({ network }) => network.setOnline(true),
  },
  {
    name: 'weather/imperial',
    route,
    setUp: (services) => seedSettings(services, { units: 'imperial' }),
  },
  {
    name: 'weather/fourDaysOld',
    route,
    setUp: (services) => seedForecast(services, 4 * 24),
  },
  {
    name: 'weather/expired',
    route,
    setUp: (services) => seedForecast(services, 9 * 24),
  },
  {
    name: 'weather/farAway',
    route,
    setUp: (services) =>
      seedForecast(services, 1, {
        lat: 35.65,
        lon: -83.44,
        elevationM: 1940,
        destination: {
          id: 'waypoint:lodge',
          name: 'Mount Le Conte shelter by Alum Cave path',
        },
      }),
  },
  {
    name: 'weather/missingValues',
    route,
    setUp: (services) =>
      seedForecast(services, 1, {
        days: createSampleForecast(DEFAULT_TIME_MS).days.map((day, index) =>
          index % 3 === 0
            ? {
                ...day,
                tMinC: null,
                precipPct: null,
                windKph: null,
                code: null,
              }
            : day,
        ),
      }),
  },
  {
    name: 'weather/updating',
    route,
    setUp: simulateSlowNetwork,
    steps: [{ press: 'Update forecast' }],
  },
  {
    name: 'weather/updateFailed',
    route,
    setUp: simulateCaptivePortal,
    steps: [{ press: 'Update forecast' }],
  },
  { name: 'weather/empty', route, records: 'empty' },
  {
    name: 'weather/loading',
    route,
    records: 'empty',
    setUp: simulateSlowNetwork,
  },
  {
    name: 'weather/downloadFailed',
    route,
    records: 'empty',
    setUp: simulateCaptivePortal,
  },
  {
    name: 'weather/locationDenied',
    route,
    records: 'empty',
    setUp({ network, permissions }) {
      network.isOnline = true;
      permissions.statuses.location = 'denied';
    },
  },
  {
    name: 'weather/destinations',
    route,
    setUp: ({ network }) => network.setOnline(true),
    steps: [{ press: 'Change place' }],
  },
  {
    name: 'weather/manyDestinations',
    route,
    setUp: (services) => seedWaypoints(services, createSpiralWaypoints(500)),
    steps: [{ press: 'Change place' }, { waitForText: 'Showing' }],
  },
  { name: 'weather/help', route, steps: [{ press: 'About Weather' }] },
];

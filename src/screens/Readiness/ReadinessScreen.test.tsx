import { screen } from '@testing-library/react-native';
import { seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import { seedForecast } from '../../../dev/sampleData/seedConditions';
import { seedMedicalId } from '../../../dev/sampleData/seedMedicalId';
import { seedExpiredEntitlement } from '../../../dev/sampleData/seedRecords';
import { seedRegion } from '../../../dev/sampleData/seedRegions';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';

/** Every check passes unless `setUp` or `fix` changes it. */
async function renderChecklist({
  isPro = true,
  setUp = undefined,
  fix = {},
} = {}) {
  const services = createTestServices({ isPro });
  if (isPro) {
    seedRegion(services);
    seedForecast(services, 1);
  }
  seedCheckIn(services, 3 * MS_PER_HOUR);
  await seedMedicalId(services);
  setUp?.(services);
  const app = await renderApp({ services });
  await pressButton(/^Ready to go/);
  if (fix) {
    await runInAct(() => services.location.emitFix(fix));
  }
  return app;
}

it('reports ready when every check passes', async () => {
  await renderChecklist();

  expect(screen.getByText('You are ready')).toBeVisible();
  expect(screen.getByText('9 of 9 checks passed')).toBeVisible();
});

it('does not count the Pro checks for a free user', async () => {
  await renderChecklist({ isPro: false });

  expect(screen.getByText('You are ready')).toBeVisible();
  expect(screen.getByText('6 of 6 checks passed')).toBeVisible();
});

it.each([
  ['no fix', null],
  ['an inaccurate fix', { accuracyM: 200 }],
])('does not report ready with %s', async (_, fix) => {
  await renderChecklist({ fix });

  expect(screen.getByText('Still checking')).toBeVisible();
});

it('states when Pro locks offline', async () => {
  await renderChecklist();

  expect(
    screen.getByText('Works with no signal until 10 May 2028.'),
  ).toBeVisible();
});

it.each([
  {
    cause: 'a map of another area',
    setUp: (services) =>
      seedRegion(services, {
        bounds: { minLat: 40, minLon: -80, maxLat: 40.1, maxLon: -79.9 },
      }),
    row: /No map covers this spot/,
    expectedRoute: 'RegionDownload',
  },
  {
    cause: 'a failed map download',
    setUp: (services) =>
      seedRegion(services, { state: 'failed', progress: 0.4 }),
    row: /is not fully downloaded/,
    expectedRoute: 'Regions',
  },
  {
    cause: 'a stale forecast',
    setUp: (services) => seedForecast(services, 7),
    row: /^Forecast, Updated 7 h ago/,
    expectedRoute: 'Weather',
  },
  {
    cause: 'a distant forecast',
    setUp: (services) => seedForecast(services, 1, { lat: 40 }),
    row: /It is for a place 390 km away/,
    expectedRoute: 'Weather',
  },
  {
    cause: 'a check-in past back-by',
    setUp: (services) => seedCheckIn(services, -MS_PER_MINUTE),
    row: /^Check-in, Your back-by time, 16:41, has passed/,
    expectedRoute: 'CheckIn',
  },
  {
    cause: 'a battery below 50 %',
    setUp: ({ device }) => {
      device.battery = { level: 0.49, isCharging: false };
    },
    row: /^Battery, 49 %/,
    expectedRoute: 'BatterySaver',
  },
  {
    cause: 'Pro in its grace period',
    setUp: (services) => seedExpiredEntitlement(services, 3.5),
    row: /Pro tools lock in 3 days/,
    expectedRoute: 'Paywall',
  },
])(
  'fails for $cause and opens $expectedRoute',
  async ({ setUp, row, expectedRoute }) => {
    const { navigation } = await renderChecklist({ setUp });
    expect(screen.getByText('1 thing to do')).toBeVisible();

    await pressButton(row);

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  },
);

it('opens the form when there is no Medical ID', async () => {
  const { navigation } = await renderApp({ route: 'Readiness' });

  await pressButton(/^Medical ID, Tell rescuers/);

  expect(navigation.getCurrentRoute().name).toBe('MedicalIdForm');
});

it.each([
  ['location', 'approximate', /^Precise location/],
  ['location', 'denied', /^Precise location/],
  ['notifications', 'denied', /^Notifications/],
  ['alarm', 'denied', /^Alarms/],
])('opens the system settings when %s is %s', async (kind, status, row) => {
  const { services } = await renderChecklist({
    setUp: ({ permissions }) => {
      permissions.statuses[kind] = status;
    },
  });

  await pressButton(row);

  expect(services.permissions.openedSettingsPages).toEqual([kind]);
});

it('opens the system settings when location services are off', async () => {
  const { services } = await renderChecklist({
    setUp: ({ location }) => location.setServicesEnabled(false),
  });

  await pressButton(/^Precise location/);

  expect(services.permissions.openedSettingsPages).toEqual([
    'locationServices',
  ]);
});

it('passes a check once its permission is granted', async () => {
  await renderChecklist({
    setUp: ({ permissions }) => {
      permissions.statuses.notifications = 'notAsked';
    },
  });

  await pressButton(/^Notifications/);

  expect(screen.getByText('You are ready')).toBeVisible();
});

it.each([
  { volume: 0 },
  { isChannelSilent: true },
  { isBlockedByDoNotDisturb: true },
])('fails for the alarm settings %j', async (settings) => {
  await renderChecklist({
    setUp: ({ alarmAudibility }) =>
      Object.assign(alarmAudibility.settings, settings),
  });

  expect(screen.getByText('1 thing to do')).toBeVisible();
});

it('raises a low alarm volume', async () => {
  const { services } = await renderChecklist({
    setUp: ({ alarmAudibility }) => {
      alarmAudibility.settings.volume = 0;
    },
  });

  await pressButton(/^Alarms, The alarm volume is low/);

  expect(services.alarmAudibility.settings.volume).toBe(1);
});

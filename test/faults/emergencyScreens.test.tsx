import { screen } from '@testing-library/react-native';
import { DEEP_LINKS } from '../../src/navigation/deepLinks';
import { PERMISSION_KINDS } from '../../src/services/Permissions';
import {
  LOAD_TIMEOUT_MS,
  MAINTENANCE_DELAY_MS,
} from '../../src/stores/AppStores';
import { LONDON } from '../support/positions';
import { pressButton, renderApp, runInAct } from '../support/renderApp';
import {
  createServicesWithEveryRecord,
  RECORD_DAMAGES,
} from './support/storageDamage';

/** The asynchronous calls that a launch makes, except the permission check. */
const LAUNCH_CALLS = {
  audio: ['play', 'stop'],
  billing: ['currentEntitlement', 'getProducts'],
  device: ['getBatteryState', 'getFreeSpaceBytes'],
  foregroundService: ['start', 'stop'],
  keychain: ['readItem', 'removeItem'],
  links: ['getInitialUrl'],
  notifications: ['display', 'schedule', 'cancel', 'getScheduledIds'],
  photoFiles: ['listPhotos'],
  storage: ['getMany', 'setMany', 'removeMany', 'getAllKeys'],
  systemAlarms: ['getAlarmTimesMs'],
  tiles: ['listPacks'],
  torch: ['isAvailable'],
  widgets: ['publishSection'],
};

function replaceLaunchCalls(services, implementation) {
  for (const [serviceName, methodNames] of Object.entries(LAUNCH_CALLS)) {
    for (const methodName of methodNames) {
      services[serviceName][methodName] = implementation;
    }
  }
}

function revokePermissions({ permissions }, kinds) {
  for (const kind of kinds) {
    permissions.statuses[kind] = 'denied';
  }
}

const FAULTS = [
  ...RECORD_DAMAGES.map(([name, damageRecord]) => [
    `every record is ${name}`,
    ({ storage }) =>
      [...storage.entries.keys()].forEach((key) => damageRecord(storage, key)),
  ]),
  ['the disk is full', ({ storage }) => (storage.isDiskFull = true)],
  [
    'every service rejects',
    (services) =>
      replaceLaunchCalls(services, () => Promise.reject(new Error('Failed'))),
  ],
  [
    'no service responds',
    (services) =>
      replaceLaunchCalls(services, () => new Promise(() => undefined)),
  ],
  [
    'every permission but location is revoked',
    (services) =>
      revokePermissions(
        services,
        PERMISSION_KINDS.filter((kind) => kind !== 'location'),
      ),
  ],
  ['the clock reads 1970', ({ clock }) => clock.setWallClock(0)],
  [
    'the clock reads 2100',
    ({ clock, storage }) => {
      clock.setWallClock(Date.parse('2100-01-01T00:00:00Z'));
      // Its overdue alarm would cover the screen.
      storage.entries.delete('checkIn');
    },
  ],
];

async function openWithFault(url, injectFault) {
  const services = await createServicesWithEveryRecord();
  injectFault(services);
  const launch = renderApp({ services, route: null });
  await services.clock.advanceBy(0);
  if (services.lifecycle.isSplashScreenVisible) {
    // Nothing is rendered yet, so this needs no `act`.
    await services.clock.skipBy(LOAD_TIMEOUT_MS);
  }
  await launch;
  await runInAct(() => services.clock.skipBy(MAINTENANCE_DELAY_MS));
  await runInAct(() => services.links.emitUrl(url));
  return services;
}

describe.each(FAULTS)('when %s', (_name, injectFault) => {
  it('First Aid opens a guide', async () => {
    await openWithFault(DEEP_LINKS.FirstAid, injectFault);

    await pressButton(/^Severe bleeding/);

    expect(screen.getAllByText(/tourniquet/i)).not.toEqual([]);
  });

  it('Position shows the fix', async () => {
    const { location } = await openWithFault(DEEP_LINKS.Position, injectFault);

    await runInAct(() => location.emitFix(LONDON));

    expect(screen.getByText('30U 699567 5709427')).toBeOnTheScreen();
  });
});

it('Position shows the last stored fix when location is revoked', async () => {
  await openWithFault(DEEP_LINKS.Position, (services) =>
    revokePermissions(services, PERMISSION_KINDS),
  );

  expect(screen.getAllByText(/36\.49569/)).not.toEqual([]);
});

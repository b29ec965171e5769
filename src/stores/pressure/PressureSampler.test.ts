import { simulateConditions } from '../../../test/support/conditions/simulateConditions';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import { MAINTENANCE_DELAY_MS } from '../AppStores';

function simulateSteadyHour(services, state = {}) {
  return simulateConditions(services, 1, () => ({ hPa: 919, ...state }));
}

function getSubscriptions({ clock, location, pressure }) {
  return {
    timerCount: clock.pendingTimerCount,
    locationAccuracy: location.activeAccuracy,
    pressureWatchCount: pressure.watchCount,
  };
}

it('samples every 15 minutes with the app open', async () => {
  const { services, stores } = await launchStores();

  await simulateSteadyHour(services);

  const { samples } = stores.pressure;
  expect(
    samples.map(({ timeMs }) => (timeMs - samples[0].timeMs) / MS_PER_MINUTE),
  ).toEqual([0, 15, 30, 45, 60]);
});

it('samples in the background while a trip records', async () => {
  const { services, stores } = await launchStores();
  stores.recording.startTrip();

  services.lifecycle.setForeground(false);
  await simulateSteadyHour(services);

  expect(stores.pressure.samples).toHaveLength(5);
});

it('samples from sensor events while timers are suspended', async () => {
  const { services, stores } = await launchStores();
  stores.recording.startTrip();
  await simulateConditions(services, 0, () => ({ hPa: 919 }));

  services.clock.setWallClock(services.clock.getNowMs() + 15 * MS_PER_MINUTE);
  services.pressure.setPressure(918);
  services.location.emitFix();

  expect(stores.pressure.samples.map(({ hPa }) => hPa)).toEqual([919, 918]);
});

it('releases both sensors between samples', async () => {
  const { services } = await launchStores();

  await simulateSteadyHour(services);

  expect(getSubscriptions(services)).toMatchObject({
    locationAccuracy: null,
    pressureWatchCount: 0,
  });
});

it.each([
  ['during a measurement', MAINTENANCE_DELAY_MS],
  ['between measurements', 5 * MS_PER_MINUTE],
])(
  'holds no sensor or timer after entering the background %s',
  async (_name, elapsedMs) => {
    const { services } = await launchStores();
    await services.clock.advanceBy(elapsedMs);

    services.lifecycle.setForeground(false);

    expect(getSubscriptions(services)).toEqual({
      timerCount: 0,
      locationAccuracy: null,
      pressureWatchCount: 0,
    });
  },
);

it('stores a null altitude without GPS reception', async () => {
  const { services, stores } = await launchStores();

  await simulateSteadyHour(services, { hasSignal: false });

  expect(stores.pressure.latestSample).toMatchObject({ hPa: 919, altM: null });
});

it('holds the altitude of an unchanged position across a relaunch', async () => {
  const { services } = await launchStores();
  await simulateSteadyHour(services, { altM: 800 });

  const { stores } = await launchStores(services);
  await simulateSteadyHour(services, { altM: 830, northM: 10 });

  expect(stores.pressure.latestSample.altM).toBe(800);
});

it('continues after the clock is set back', async () => {
  const { services, stores } = await launchStores();
  await simulateSteadyHour(services);

  services.clock.setWallClock(services.clock.getNowMs() - 5 * MS_PER_HOUR);
  await simulateSteadyHour(services, { hPa: 921 });

  expect(stores.pressure.latestSample.hPa).toBe(921);
});

it('ignores a reading outside the range of a barometer', async () => {
  const { services, stores } = await launchStores();

  await simulateSteadyHour(services, { hPa: 12 });

  expect(stores.pressure.samples).toEqual([]);
});

it.each(['notAsked', 'denied'])(
  'does not start the sensor with motion access %s',
  async (status) => {
    const services = createTestServices();
    services.permissions.statuses.motion = status;
    await launchStores(services);

    await services.clock.advanceBy(MAINTENANCE_DELAY_MS);

    expect(services.pressure.watchCount).toBe(0);
  },
);

it('does not sample without Pro', async () => {
  const { services, stores } = await launchStores(
    createTestServices({ isPro: false }),
  );

  await simulateSteadyHour(services);

  expect(stores.pressure.samples).toEqual([]);
});

import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { MAINTENANCE_DELAY_MS } from '../AppStores';
import { ACQUISITION_TIMEOUT_MS, WATCH_RETRY_DELAY_MS } from './LocationWatch';

async function launchWithConsumer(consumer, services = createTestServices()) {
  // Pressure sampling would be a second consumer.
  services.pressure.isPresent = false;
  const { stores } = await launchStores(services);
  await services.clock.advanceBy(MAINTENANCE_DELAY_MS);
  return { services, stores, release: stores.location.acquire(consumer) };
}

describe('LocationStore', () => {
  it('keeps the watch while another consumer remains', async () => {
    const { services, stores, release } =
      await launchWithConsumer('instrument');
    stores.location.acquire('recording');

    release();

    expect(services.location.activeAccuracy).toBe('high');
  });

  it('stops the watch with the last consumer', async () => {
    const { services, release } = await launchWithConsumer(
      'instrument',
      createTestServices({ isPro: false }),
    );

    release();

    expect(services.location.activeAccuracy).toBeNull();
  });

  it('turns stale after 2 minutes with no new fix', async () => {
    const { services, stores } = await launchWithConsumer('instrument');
    services.location.emitFix();

    await services.clock.advanceBy(2 * MS_PER_MINUTE + 1000);

    expect(stores.location.status).toBe('stale');
  });

  it.each([{ lat: 0, lon: 0 }, { lat: NaN }, { lon: 181 }, { accuracyM: -1 }])(
    'ignores the invalid fix %p',
    async (overrides) => {
      const { services, stores } = await launchWithConsumer('instrument');

      services.location.emitFix(overrides);

      expect(stores.location.lastFix).toBeNull();
    },
  );

  it('restores the last fix after a relaunch', async () => {
    const { services } = await launchWithConsumer('instrument');
    services.location.emitFix({ lat: 36.6 });
    await services.clock.advanceBy(0);

    const { stores } = await launchStores(services);

    expect(stores.location.lastFix.lat).toBe(36.6);
  });

  it('starts the watch on return from granting the permission in settings', async () => {
    const services = createTestServices();
    services.permissions.statuses.location = 'denied';
    await launchWithConsumer('instrument', services);

    services.lifecycle.setForeground(false);
    services.permissions.statuses.location = 'granted';
    services.lifecycle.setForeground(true);
    await services.clock.advanceBy(0);

    expect(services.location.activeAccuracy).toBe('high');
  });

  it('restarts a watch that failed because location services were off', async () => {
    const { services } = await launchWithConsumer('instrument');
    services.location.setServicesEnabled(false);
    const watchPosition = jest.spyOn(services.location, 'watchPosition');

    await services.clock.advanceBy(WATCH_RETRY_DELAY_MS);

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  describe('with a periodic consumer', () => {
    it('drops to low power after an accurate fix', async () => {
      const { services } = await launchWithConsumer('periodic');

      services.location.emitFix();

      expect(services.location.activeAccuracy).toBe('low');
    });

    it('drops to low power when no fix arrives before the timeout', async () => {
      const { services } = await launchWithConsumer('periodic');

      await services.clock.advanceBy(ACQUISITION_TIMEOUT_MS);

      expect(services.location.activeAccuracy).toBe('low');
    });

    it('returns to high accuracy after 10 minutes', async () => {
      const { services } = await launchWithConsumer('periodic');
      services.location.emitFix();

      await services.clock.advanceBy(10 * MS_PER_MINUTE);

      expect(services.location.activeAccuracy).toBe('high');
    });

    it('keeps the accurate fix when a coarse one arrives', async () => {
      const { services, stores } = await launchWithConsumer('periodic');
      services.location.emitFix({ accuracyM: 5 });

      services.location.emitFix({ accuracyM: 2000 });

      expect(stores.location.lastFix.accuracyM).toBe(5);
    });
  });
});

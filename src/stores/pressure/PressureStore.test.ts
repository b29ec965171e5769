import { simulateConditions } from '../../../test/support/conditions/simulateConditions';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { computeStandardPressureHpa } from '../../domain/barometer/barometricAltitude';

function simulateFall(services, startHpa, durationH) {
  return simulateConditions(services, durationH, (elapsedH) => ({
    hPa: startHpa - 1.5 * elapsedH,
  }));
}

function getStormNotifications({ notifications }) {
  return notifications.delivered.filter(({ id }) => id === 'storm');
}

describe('storm notification', () => {
  it('is delivered once in a 10-hour fall', async () => {
    const { services } = await launchStores();

    await simulateFall(services, 920, 10);

    expect(getStormNotifications(services)).toMatchObject([
      { title: 'Storm warning', url: 'backbearing://barometer' },
    ]);
  });

  it('is not repeated after a relaunch', async () => {
    const { services } = await launchStores();
    await simulateFall(services, 920, 4);

    await launchStores(services);
    await simulateFall(services, 914, 1);

    expect(getStormNotifications(services)).toHaveLength(1);
  });

  it('is delivered again for a later episode', async () => {
    const { services } = await launchStores();
    await simulateFall(services, 920, 4);

    await simulateConditions(services, 8, () => ({ hPa: 914 }));
    await simulateFall(services, 914, 3);

    expect(getStormNotifications(services)).toHaveLength(2);
  });

  it('is retried at the next sample after a failure', async () => {
    const { services } = await launchStores();
    services.notifications.postError = new Error('display failed');
    await simulateFall(services, 920, 4);

    services.notifications.postError = null;
    await simulateFall(services, 914, 0.5);

    expect(getStormNotifications(services)).toHaveLength(1);
  });

  it('is not delivered on a drive over a pass into lower pressure', async () => {
    const { services } = await launchStores();

    await simulateConditions(services, 3, (elapsedH) => {
      const altM = 500 + 1500 * Math.sin((elapsedH * Math.PI) / 3);
      return {
        altM,
        northM: 60_000 * elapsedH,
        hPa: computeStandardPressureHpa(altM) - 1.3 * elapsedH,
      };
    });

    expect(getStormNotifications(services)).toEqual([]);
  });
});

describe('gain of a recording', () => {
  it('follows the barometer when GPS altitude is constant', async () => {
    const { services, stores } = await launchStores(
      createTestServices({ isPro: false }),
    );
    stores.recording.startTrip();

    await simulateConditions(services, 0.5, (elapsedH) => ({
      northM: 3600 * elapsedH,
      hPa: computeStandardPressureHpa(812 + 200 * elapsedH),
    }));

    expect(stores.recording.trip.gainM).toBeCloseTo(100, -1);
  });

  it('follows GPS without a barometer', async () => {
    const { services, stores } = await launchStores();
    services.pressure.isPresent = false;
    stores.recording.startTrip();

    await simulateConditions(services, 0.5, (elapsedH) => ({
      northM: 3600 * elapsedH,
      altM: 812 + 200 * elapsedH,
      hPa: 919,
    }));

    expect(stores.recording.trip.gainM).toBeGreaterThan(85);
  });

  it('is unchanged by a calibration', async () => {
    const { services, stores } = await launchStores();
    stores.recording.startTrip();
    await simulateConditions(services, 0.25, (elapsedH) => ({
      northM: 3600 * elapsedH,
      hPa: 919,
    }));

    const result = stores.pressure.calibrateAltitude(950, 'knownElevation');
    await simulateConditions(services, 0.25, (elapsedH) => ({
      northM: 930 + 3600 * elapsedH,
      hPa: 919,
    }));

    expect([result, stores.recording.trip.gainM]).toEqual(['calibrated', 0]);
  });
});

import { when } from 'mobx';
import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeLocationSource';
import {
  seedRecording,
  seedSampleTrips,
} from '../../../dev/sampleData/seedTrips';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import {
  emitWalkingFix,
  recordWalk,
  simulateWalk,
} from '../../../test/support/trips/simulateWalk';
import { summarizeTrack } from '../../domain/track/summarizeTrack';
import { WRITE_RETRY_DELAY_MS } from '../../storage/WriteQueue';

describe('a recording that is killed', () => {
  it.each([12, 20, 31, 100, 207, 1003, 2511, 5200])(
    'loses at most 10 s after %i s',
    async (durationS) => {
      const { services, tripId } = await recordWalk(durationS);

      const { stores } = await launchStores(services);

      const points = await stores.trips.loadPoints(tripId);
      expect(points).toHaveLength(stores.recording.trip.pointCount);
      expect(
        services.clock.getNowMs() - points.at(-1).timeMs,
      ).toBeLessThanOrEqual(10_000);
      expect(stores.recording.trip.distanceM).toBeGreaterThan(durationS - 10);
    },
  );

  it('continues in a new segment, with a distance that matches its points', async () => {
    const { services, tripId } = await recordWalk(3000);
    const { stores } = await launchStores(services);

    await simulateWalk(services, 3000);
    await stores.recording.stopTrip();

    expect(
      await summarizeTrack(await stores.trips.loadPoints(tripId)),
    ).toMatchObject({
      segmentCount: 2,
      distanceM: expect.closeTo(stores.trips.findTrip(tripId).distanceM, 6),
    });
  });

  it('loses nothing that preceded the move to the background', async () => {
    const { services } = await recordWalk(103);
    services.lifecycle.setForeground(false);
    await flushMicrotasks();

    const { stores } = await launchStores(services);

    expect(stores.recording.trip.distanceM).toBeCloseTo(102, 0);
  });

  it('loses at most 10 s when timers are suspended', async () => {
    const { services } = await recordWalk(0);
    for (let elapsedS = 0; elapsedS < 100; elapsedS++) {
      emitWalkingFix(services);
      services.clock.setWallClock(services.clock.getNowMs() + 1000);
      await flushMicrotasks();
    }

    const { stores } = await launchStores(services);

    expect(stores.recording.trip.distanceM).toBeGreaterThan(90);
  });

  it('stays paused if it was paused', async () => {
    const firstLaunch = await recordWalk(60);
    firstLaunch.stores.recording.pauseTrip();
    await flushMicrotasks();

    const { services, stores } = await launchStores(firstLaunch.services);

    expect(stores.recording.trip.state).toBe('paused');
    expect(services.location.activeAccuracy).toBeNull();
  });

  it('restores the breadcrumb from its start', async () => {
    const { services } = await recordWalk(100);

    const { stores } = await launchStores(services);
    await when(() => !stores.recording.breadcrumb.isLoading);

    expect(stores.recording.breadcrumb.finishedParts[0][0]).toEqual(
      DEFAULT_POSITION,
    );
  });

  it('is listed in Trips when activeTripId is unreadable', async () => {
    const { services, tripId } = await recordWalk(100);
    services.storage.entries.set('activeTripId', '{');

    const { stores } = await launchStores(services);
    await stores.trips.repository.load();

    expect(stores.trips.savedTrips).toMatchObject([{ id: tripId }]);
  });
});

describe('a recording on a full disk', () => {
  it('is stored whole once space is freed', async () => {
    const firstLaunch = await recordWalk(10);
    const { services, tripId } = firstLaunch;
    services.storage.isDiskFull = true;
    await simulateWalk(services, 2990);
    expect(await firstLaunch.stores.recording.stopTrip()).toBe('retrying');

    services.storage.isDiskFull = false;
    await services.clock.advanceBy(WRITE_RETRY_DELAY_MS);

    const { stores } = await launchStores(services);
    const { distanceM } = await summarizeTrack(
      await stores.trips.loadPoints(tripId),
    );
    expect(distanceM).toBeCloseTo(2999, 0);
  });
});

describe('storage cost', () => {
  async function measureWrittenBytes(earlierPointCount) {
    const services = createTestServices();
    await seedRecording(
      services,
      'recording',
      createWalkPoints(earlierPointCount),
    );
    const { stores } = await launchStores(services);
    await when(() => !stores.recording.breadcrumb.isLoading);
    const setMany = jest.spyOn(services.storage, 'setMany');
    await simulateWalk(services, 3000);
    return JSON.stringify(setMany.mock.calls).length;
  }

  it('does not grow per fix with the track', async () => {
    const ratio =
      (await measureWrittenBytes(20_000)) / (await measureWrittenBytes(1000));

    expect(ratio).toBeLessThan(1.01);
  });

  it('includes no saved trip and no key scan at launch', async () => {
    const services = createTestServices();
    await seedSampleTrips(services);
    const getMany = jest.spyOn(services.storage, 'getMany');
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

    await launchStores(services);

    expect(getAllKeys).not.toHaveBeenCalled();
    expect(
      getMany.mock.calls.flat(2).filter((key) => key.includes('trip:')),
    ).toEqual([]);
  });

  it('does not delay a resumed recording until its points are read', async () => {
    const { services } = await recordWalk(100);
    const getMany = services.storage.getMany.bind(services.storage);
    services.storage.getMany = (keys) =>
      keys[0].startsWith('points:') ? new Promise(() => {}) : getMany(keys);

    const { stores } = await launchStores(services);
    await simulateWalk(services, 100);

    expect(stores.recording.trip.distanceM).toBeGreaterThan(180);
  });
});

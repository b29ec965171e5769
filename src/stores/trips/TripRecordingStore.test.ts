import { getPositionAt } from '../../../test/support/trips/createWalkPoints';
import {
  recordWalk,
  simulateWalk,
} from '../../../test/support/trips/simulateWalk';

function findRecordingAlert(stores) {
  return stores.alerts.activeAlerts.find(({ kind }) => kind === 'recording');
}

describe('TripRecordingStore', () => {
  it('saves the trip on stop', async () => {
    const { stores } = await recordWalk(300);

    const result = await stores.recording.stopTrip();

    expect(result).toBe('saved');
    expect(stores.recording.trip).toBeNull();
    expect(stores.trips.savedTrips).toMatchObject([
      {
        state: 'saved',
        endedAt: '2027-10-16T20:47:00.000Z',
        durationMs: 300_000,
        distanceM: expect.closeTo(299, 0),
        thumbnailPath: expect.stringMatching(/^M50 86.*L50 14$/),
      },
    ]);
  });

  it('counts neither distance nor time while paused', async () => {
    const { services, stores } = await recordWalk(100);

    stores.recording.pauseTrip();
    await simulateWalk(services, 200);
    stores.recording.resumeTrip();
    await simulateWalk(services, 100);
    await stores.recording.stopTrip();

    expect(stores.trips.savedTrips).toMatchObject([
      {
        durationMs: 200_000,
        distanceM: expect.closeTo(198, 0),
        segmentCount: 2,
      },
    ]);
  });

  it.each(['pauseTrip', 'stopTrip'])(
    'releases the receiver and the foreground service on %s',
    async (method) => {
      const { services, stores } = await recordWalk(30);
      expect(stores.foregroundService.runningTasks).toEqual(['recording']);

      await stores.recording[method]();

      expect(services.location.activeAccuracy).toBeNull();
      expect(stores.foregroundService.runningTasks).toEqual([]);
    },
  );

  it('records in the background', async () => {
    const { services, stores } = await recordWalk(0);

    services.lifecycle.setForeground(false);
    await simulateWalk(services, 210);

    expect(stores.recording.trip.distanceM).toBeGreaterThan(185);
  });

  it('ignores a second start', async () => {
    const { stores, tripId } = await recordWalk(30);

    stores.recording.startTrip();

    expect(stores.recording.tripId).toBe(tripId);
  });

  it('saves one trip for two simultaneous stops', async () => {
    const { stores } = await recordWalk(60);

    const results = await Promise.all([
      stores.recording.stopTrip(),
      stores.recording.stopTrip(),
    ]);

    expect(results).toEqual(['saved', 'saved']);
    expect(stores.trips.savedTrips).toHaveLength(1);
  });

  it('stores no trip that has no point', async () => {
    const { stores } = await recordWalk(0);

    const result = await stores.recording.stopTrip();

    expect(result).toBe('empty');
    expect(await stores.database.listKeys('trip:')).toEqual([]);
  });

  it('keeps the elapsed time when the clock is set back', async () => {
    const { services, stores } = await recordWalk(80);

    services.clock.setWallClock(services.clock.getNowMs() - 3_600_000);
    await services.clock.advanceBy(40_000);

    expect(stores.recording.elapsedMs).toBe(120_000);
  });

  it('keeps the fixes that follow a clock change of -90 s', async () => {
    const { services, stores } = await recordWalk(100);
    const { clock, location } = services;

    clock.setWallClock(clock.getNowMs() - 90_000);
    for (let elapsedS = 0; elapsedS < 60; elapsedS++) {
      location.emitFix(getPositionAt(clock.getNowMs() + 90_000));
      await clock.advanceBy(1000);
    }
    stores.recording.pauseTrip();

    expect(stores.recording.trip.distanceM).toBeCloseTo(160, -1);
  });

  it('keeps recording when a reload cannot read activeTripId', async () => {
    const { services, stores } = await recordWalk(60);
    services.storage.damagedKeys.add('activeTripId');

    await stores.database.reloadRepositories();

    expect(stores.recording.isRecording).toBe(true);
  });

  it('reports the distance in the footer', async () => {
    const { stores } = await recordWalk(100);

    expect(findRecordingAlert(stores)).toMatchObject({
      severity: 'info',
      title: expect.stringMatching(/^Recording · 9\d m$/),
    });
  });

  it('warns in the footer when reception is poor', async () => {
    const { services, stores } = await recordWalk(30);

    services.location.emitFix({ accuracyM: 80 });

    expect(findRecordingAlert(stores)).toMatchObject({
      severity: 'warning',
      detail: 'Waiting for good GPS',
    });
  });
});

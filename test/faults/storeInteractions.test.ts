import { simulateProcessExit } from '../../dev/fakes/createFakeServices';
import { createSampleBackup } from '../../dev/sampleData/createSampleBackup';
import { seedExpiredEntitlement } from '../../dev/sampleData/seedRecords';
import { AppStores, LOAD_TIMEOUT_MS } from '../../src/stores/AppStores';
import { exportText, restoreText } from '../support/backup';
import {
  advanceToMinute,
  launchWithCheckIn,
  listMinutes,
} from '../support/checkIn';
import { createTestServices } from '../support/launchStores';
import { simulateWalk } from '../support/trips/simulateWalk';

/** A recording of 60 m, and a check-in that is overdue at minute 90. */
async function startHike(services = createTestServices()) {
  const { stores } = await launchWithCheckIn({ services });
  stores.recording.startTrip();
  await simulateWalk(services, 60);
  return { services, stores };
}

describe.each([
  ['another phone', () => createSampleBackup()],
  ['the same hike', (stores) => exportText(stores)],
])('a restore of a backup of %s', (_source, createBackupText) => {
  async function restoreDuringHike() {
    const { services, stores } = await startHike();
    const text = await createBackupText(stores);
    await simulateWalk(services, 60);
    await Promise.all([restoreText(stores, text), simulateWalk(services, 60)]);
    return { services, stores };
  }

  it('leaves the recording whole', async () => {
    const { stores } = await restoreDuringHike();
    const { tripId } = stores.recording;

    await stores.recording.stopTrip();

    expect(stores.trips.findTrip(tripId).distanceM).toBeCloseTo(179, 0);
  });

  it('leaves the alarms scheduled', async () => {
    const { services } = await restoreDuringHike();

    expect(listMinutes(services.notifications.scheduled)[0]).toBe(90);
  });
});

describe('a lapse of Pro', () => {
  async function lapseDuringHike() {
    const services = createTestServices();
    seedExpiredEntitlement(services, 6.99);
    const { stores } = await startHike(services);
    await advanceToMinute(services, 90);
    expect(stores.entitlement.hasPro).toBe(false);
    return { services, stores };
  }

  it('does not stop the recording', async () => {
    const { services } = await lapseDuringHike();

    expect(services.location.activeAccuracy).toBe('high');
  });

  it('does not silence the alarm', async () => {
    const { services } = await lapseDuringHike();

    expect(services.audio.playingSound).toBe('alarm');
  });
});

describe('with SOS, the alarm and the metronome all running', () => {
  async function startAllSounds() {
    const { services, stores } = await launchWithCheckIn();
    await advanceToMinute(services, 90);
    stores.metronome.startBeat();
    stores.sos.startSignal();
    await services.clock.advanceBy(1000);
    return { services, stores };
  }

  it('the torch signals although SOS is not audible', async () => {
    const { services } = await startAllSounds();

    expect(services.torch.edges.length).toBeGreaterThan(4);
  });

  it('the alarm sounds when the metronome stops', async () => {
    const { services, stores } = await startAllSounds();

    stores.metronome.stopBeat();
    await services.clock.advanceBy(0);

    expect(services.audio.playingSound).toBe('alarm');
  });

  it('SOS sounds when the other two stop', async () => {
    const { services, stores } = await startAllSounds();

    stores.metronome.stopBeat();
    await stores.checkIn.acknowledgeAlarm();

    expect(services.audio.playingSound).toBe('sos');
  });
});

describe('a headless launch during a hike', () => {
  async function launchHeadless() {
    const { services } = await startHike();
    simulateProcessExit(services);
    services.lifecycle.setForeground(false);
    const stores = new AppStores(services);
    await stores.initialize();
    await stores.checkIn.refreshAlarms();
    return services;
  }

  it('keeps the alarms', async () => {
    const { notifications } = await launchHeadless();

    expect(listMinutes(notifications.scheduled)[0]).toBe(90);
  });

  it('starts the foreground service only once the app is opened', async () => {
    const { clock, foregroundService, lifecycle } = await launchHeadless();
    expect(foregroundService.isRunning).toBe(false);

    lifecycle.setForeground(true);
    await clock.advanceBy(0);

    expect(foregroundService.isRunning).toBe(true);
  });
});

describe('a launch whose reads outlast LOAD_TIMEOUT_MS', () => {
  async function launchWithSlowReads() {
    const { services } = await startHike();
    const { clock, storage } = services;
    simulateProcessExit(services);
    const readDelay = new Promise((resolve) =>
      clock.setTimeout(resolve, 2 * LOAD_TIMEOUT_MS),
    );
    const getMany = storage.getMany.bind(storage);
    storage.getMany = (keys) => readDelay.then(() => getMany(keys));
    const stores = new AppStores(services);
    await Promise.all([
      stores.initialize(),
      clock.advanceBy(2 * LOAD_TIMEOUT_MS),
    ]);
    await stores.checkIn.refreshAlarms();
    return { services, stores };
  }

  it('keeps the check-in with its note', async () => {
    const { stores } = await launchWithSlowReads();

    expect(stores.checkIn.running.note).toBe('Ridge loop');
  });

  it('resumes the recording', async () => {
    const { services, stores } = await launchWithSlowReads();

    await simulateWalk(services, 60);

    expect(stores.recording.trip.distanceM).toBeGreaterThan(90);
  });
});

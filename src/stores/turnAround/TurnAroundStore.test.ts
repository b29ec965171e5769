import { when } from 'mobx';
import { simulateProcessExit } from '../../../dev/fakes/createFakeServices';
import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import { simulateConditions } from '../../../test/support/conditions/simulateConditions';
import { launchStores } from '../../../test/support/launchStores';
import { REST_ALLOWANCE_MS } from '../../domain/alerts/turnAround';
import { computeStandardPressureHpa } from '../../domain/barometer/barometricAltitude';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';

function simulateLeg(
  services,
  durationH,
  { startM = 0, speedKph = 4, descentM = 0 } = {},
) {
  return simulateConditions(services, durationH, (elapsedH) => {
    const altM = 812 - (descentM * elapsedH) / durationH;
    return {
      northM: startM + 1000 * speedKph * elapsedH,
      altM,
      hPa: computeStandardPressureHpa(altM),
    };
  });
}

/** The walk starts at 16:42 with the phone locked, and it gets dark at 19:25. */
async function recordOutboundWalk(durationH, options = {}) {
  const { services, stores } = await launchStores();
  stores.recording.startTrip();
  services.lifecycle.setForeground(false);
  await simulateLeg(services, durationH, options);
  return { services, stores };
}

function findAlert({ alerts }) {
  return alerts.activeAlerts.find(({ kind }) => kind === 'turnAround');
}

describe('plan', () => {
  it.each([3, 6])(
    'allows about an hour to return after an hour at %d km/h',
    async (speedKph) => {
      const { stores } = await recordOutboundWalk(1, { speedKph });

      expect(
        stores.turnAround.plan.returnDurationMs / MS_PER_MINUTE,
      ).toBeCloseTo(60, -1);
    },
  );

  it('allows longer when the way back climbs', async () => {
    const { stores } = await recordOutboundWalk(1, { descentM: 400 });

    expect(stores.turnAround.plan.returnDurationMs).toBeGreaterThan(
      1.6 * MS_PER_HOUR,
    );
  });

  it('is null near the start', async () => {
    const { stores } = await recordOutboundWalk(0.05);

    expect(stores.turnAround.plan).toBeNull();
  });

  it('is restored after a relaunch', async () => {
    const { services, stores: previousStores } = await recordOutboundWalk(0.5);
    const expectedMs = previousStores.turnAround.plan.turnAroundMs;

    const { stores } = await launchStores(services);
    await services.clock.advanceBy(5000);
    await when(() => stores.turnAround.plan !== null);

    expect(
      Math.abs(stores.turnAround.plan.turnAroundMs - expectedMs),
    ).toBeLessThanOrEqual(2 * MS_PER_MINUTE);
  });
});

describe('footer alert', () => {
  it.each([
    [0.5, undefined],
    [1.1, expect.stringMatching(/^Turn around by 18:0\d$/)],
    [1.5, 'Turn around now'],
  ])('after %d hours has the title %s', async (durationH, expectedTitle) => {
    const { stores } = await recordOutboundWalk(durationH);

    expect(findAlert(stores)?.title).toEqual(expectedTitle);
  });

  it('is absent for a user who turned back in time', async () => {
    const { services, stores } = await recordOutboundWalk(1);

    await simulateLeg(services, 0.75, { startM: 4000, speedKph: -4 });

    expect(findAlert(stores)).toBeUndefined();
  });
});

describe('notification', () => {
  it('reaches a locked phone once, when half of the walking time is used', async () => {
    const { services, stores } = await recordOutboundWalk(2);

    const startMs = Date.parse(stores.recording.trip.startedAt);
    const expectedMs =
      (startMs + stores.turnAround.plan.darkMs - REST_ALLOWANCE_MS) / 2;
    const { delivered } = services.notifications;
    expect(delivered).toMatchObject([{ title: 'Turn around now' }]);
    expect(Math.abs(delivered[0].timeMs - expectedMs)).toBeLessThan(
      3 * MS_PER_MINUTE,
    );
  });

  it('is delivered after the process is killed', async () => {
    const { services } = await recordOutboundWalk(0.5);

    simulateProcessExit(services);
    await services.clock.skipBy(2 * MS_PER_HOUR);

    expect(services.notifications.delivered).toHaveLength(1);
  });

  it('is displayed directly when the OS postpones the scheduled one', async () => {
    const { services } = await recordOutboundWalk(0.5);
    const { notifications } = services;
    const [postponed] = notifications.scheduled;
    await notifications.schedule(postponed, postponed.timeMs + MS_PER_HOUR);
    await services.clock.skipBy(postponed.timeMs - services.clock.getNowMs());

    await simulateLeg(services, 0.1, { startM: 2000 });

    expect(notifications.delivered).toHaveLength(1);
    expect(notifications.scheduled).toEqual([]);
  });

  it('is delivered while the trip is paused', async () => {
    const { services, stores } = await recordOutboundWalk(0.5);

    stores.recording.pauseTrip();
    await services.clock.advanceBy(2 * MS_PER_HOUR);

    expect(services.notifications.delivered).toHaveLength(1);
  });

  it('is not repeated after a relaunch', async () => {
    const { services } = await recordOutboundWalk(1.5);

    const { stores } = await launchStores(services);
    await services.clock.advanceBy(5000);
    await when(() => stores.turnAround.plan !== null);
    await flushMicrotasks();

    expect(services.notifications.delivered).toHaveLength(1);
  });

  it.each([
    ['the trip stops', (stores) => stores.recording.stopTrip()],
    ['the alert is muted', (stores) => stores.turnAround.setMuted(true)],
  ])('is cancelled when %s', async (_name, performAction) => {
    const { services, stores } = await recordOutboundWalk(0.5);

    await performAction(stores);
    await services.clock.advanceBy(3 * MS_PER_HOUR);

    expect(services.notifications.delivered).toEqual([]);
  });
});

import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import {
  EXPECTED_CYCLE_DURATIONS_MS,
  getEdgeIntervalsMs,
  getMaxEdgeErrorMs,
  simulateLateTimers,
} from '../../../test/support/sosTiming';
import { SOS_CYCLE_MS } from '../../domain/sosPattern/sosPattern';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { SOUND_START_TIMEOUT_MS } from './SosStore';

async function runSignal(durationMs, services = createTestServices()) {
  const { stores } = await launchStores(services);
  stores.sos.startSignal();
  await services.clock.advanceBy(durationMs);
  return { services, stores };
}

describe('timeline over an hour with late timers', () => {
  let services;

  beforeAll(async () => {
    services = createTestServices();
    simulateLateTimers(services.clock);
    await runSignal(MS_PER_HOUR, services);
  });

  it('keeps every torch edge within 25 ms of its deadline', () => {
    const originMs = services.audio.starts[0].timeMs;

    expect(services.torch.edges.length).toBeGreaterThan(9500);
    expect(
      getMaxEdgeErrorMs(services.torch.edges, originMs),
    ).toBeLessThanOrEqual(25);
  });

  it('restarts the sound within 25 ms of a cycle start', () => {
    const originMs = services.audio.starts[0].timeMs;

    const errorsMs = services.audio.starts.map(
      ({ timeMs }) => (timeMs - originMs) % SOS_CYCLE_MS,
    );

    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(25);
  });
});

describe('light and sound', () => {
  it('starts the light when the sound starts', async () => {
    const services = createTestServices();
    services.audio.startLatencyMs = 300;

    await runSignal(1000, services);

    expect(services.torch.edges[0].timeMs).toBe(
      services.audio.starts[0].timeMs,
    );
  });

  it('starts the light alone when the player hangs', async () => {
    const services = createTestServices();
    services.audio.startLatencyMs = MS_PER_HOUR;

    await runSignal(SOUND_START_TIMEOUT_MS, services);

    expect(services.torch.isOn).toBe(true);
  });

  it('completes the cycle when a call interrupts the sound', async () => {
    const { services } = await runSignal(500);

    services.audio.interruptPlayback();
    await services.clock.advanceBy(5500);

    expect(getEdgeIntervalsMs(services.torch.edges)).toEqual(
      EXPECTED_CYCLE_DURATIONS_MS.slice(0, -1),
    );
  });

  it('realigns the light with a sound that has restarted', async () => {
    const { services } = await runSignal(500);

    services.audio.interruptPlayback();
    await services.clock.advanceBy(3 * SOS_CYCLE_MS);

    const secondCycleEdges = services.torch.edges.slice(
      EXPECTED_CYCLE_DURATIONS_MS.length,
    );
    const expectedStartMs = services.audio.starts[1].timeMs + SOS_CYCLE_MS;
    expect(getMaxEdgeErrorMs(secondCycleEdges, expectedStartMs)).toBe(0);
  });

  it('keeps the light on its timeline when the sound is turned off', async () => {
    const { services, stores } = await runSignal(2000);

    await stores.preferences.updateSettings({ soundOn: false });
    await services.clock.advanceBy(SOS_CYCLE_MS - 2000);

    expect(services.audio.playingSound).toBeNull();
    expect(getEdgeIntervalsMs(services.torch.edges)).toEqual(
      EXPECTED_CYCLE_DURATIONS_MS,
    );
  });

  it('turns the torch off at once when the light is turned off', async () => {
    const { services, stores } = await runSignal(100);

    await stores.preferences.updateSettings({ strobeOn: false });

    expect(services.torch.isOn).toBe(false);
  });

  it('turns both on when it starts with both off', async () => {
    const { stores } = await launchStores();
    await stores.preferences.updateSettings({
      strobeOn: false,
      soundOn: false,
    });

    stores.sos.startSignal();

    expect(stores.preferences.settings).toMatchObject({
      strobeOn: true,
      soundOn: true,
    });
  });

  it('falls back to the screen when the torch fails', async () => {
    const services = createTestServices();
    services.torch.switchError = new Error('Torch is too hot');

    const { stores } = await runSignal(100, services);

    expect(stores.sos.needsScreenFlash).toBe(true);
  });
});

describe('resources', () => {
  it('keeps the screen awake', async () => {
    const { services } = await runSignal(100);

    expect(services.device.isKeptAwake).toBe(true);
  });

  it('runs in the foreground service', async () => {
    const { stores } = await runSignal(100);

    expect(stores.foregroundService.runningTasks).toEqual(['sos']);
  });

  it.each([0, 100, 300, 1900, 6000])(
    'releases everything when stopped after %i ms',
    async (durationMs) => {
      const { services, stores } = await runSignal(durationMs);

      stores.sos.stopSignal();
      await services.clock.advanceBy(SOS_CYCLE_MS);

      expect(services.torch.edges.at(-1).isOn).toBe(false);
      expect(services.torch.edges.at(-1).timeMs).toBeLessThanOrEqual(
        durationMs,
      );
      expect(services.audio.playingSound).toBeNull();
      expect(services.device.isKeptAwake).toBe(false);
    },
  );
});

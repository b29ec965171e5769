import {
  createTestServices,
  launchStores,
} from '../../test/support/launchStores';
import { simulateLateTimers } from '../../test/support/sosTiming';
import { MS_PER_MINUTE } from '../utils/timeConstants';

async function runMetronome(mode, durationMs, services = createTestServices()) {
  const { stores } = await launchStores(services);
  stores.metronome.setMode(mode);
  stores.metronome.startBeat();
  await services.clock.advanceBy(durationMs);
  return { services, stores };
}

describe('MetronomeStore', () => {
  it('counts 1,100 compressions in 10 minutes with late timers', async () => {
    const services = createTestServices();
    simulateLateTimers(services.clock);

    const { stores } = await runMetronome(
      'compressionsOnly',
      10 * MS_PER_MINUTE - 100,
      services,
    );

    expect(stores.metronome.cue.count).toBe(1100);
  });

  it.each([
    [0, 'compression', 1],
    [8800, 'compression', 17],
    [15_850, 'compression', 30],
    [18_000, 'breath', 1],
    [20_000, 'breath', 2],
    [22_000, 'compression', 1],
  ])('after %i ms of 30:2, cues %s %i', async (elapsedMs, action, count) => {
    const { stores } = await runMetronome('withBreaths', elapsedMs);

    expect(stores.metronome.cue).toMatchObject({ action, count });
  });

  it('keeps counting when the sound cannot play', async () => {
    const services = createTestServices();
    services.audio.playError = new Error('Audio session is unavailable');

    const { stores } = await runMetronome('withBreaths', 6100, services);

    expect(stores.metronome.cue.count).toBe(12);
  });

  it('keeps the elapsed time when the mode changes', async () => {
    const { services, stores } = await runMetronome('withBreaths', 5000);

    stores.metronome.setMode('compressionsOnly');
    await services.clock.advanceBy(1000);

    expect(services.audio.playingSound).toBe('metronome');
    expect(stores.metronome.elapsedMs).toBe(6000);
  });

  it('releases the speaker and the screen when stopped', async () => {
    const { services, stores } = await runMetronome('withBreaths', 5000);

    stores.metronome.stopBeat();
    await services.clock.advanceBy(1000);

    expect(stores.metronome.cue).toBeNull();
    expect(services.audio.playingSound).toBeNull();
    expect(services.device.isKeptAwake).toBe(false);
  });
});

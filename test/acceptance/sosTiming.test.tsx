import { screen } from '@testing-library/react-native';
import { holdButton } from '../support/holdButton';
import { pressButton, renderApp, runInAct } from '../support/renderApp';
import {
  EXPECTED_CYCLE_DURATIONS_MS,
  getEdgeIntervalsMs,
  simulateLateTimers,
} from '../support/sosTiming';

async function startSos() {
  const app = await renderApp({ route: 'Sos' });
  app.services.audio.startLatencyMs = 120;
  await pressButton('Start SOS');
  return app;
}

describe('acceptance check 3: SOS timing', () => {
  it('switches the torch within 50 ms of the pattern', async () => {
    const { services } = await startSos();
    simulateLateTimers(services.clock);

    await runInAct(() => services.clock.advanceBy(14_000));

    const intervalsMs = getEdgeIntervalsMs(services.torch.edges);
    const errorsMs = [
      ...EXPECTED_CYCLE_DURATIONS_MS,
      ...EXPECTED_CYCLE_DURATIONS_MS,
    ].map((expectedMs, index) => Math.abs(intervalsMs[index] - expectedMs));
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(50);
  });

  it('ends after a hold on the stop button', async () => {
    const { services } = await startSos();

    await holdButton('Hold to stop', services.clock);

    expect(screen.getByRole('button', { name: 'Start SOS' })).toBeOnTheScreen();
    expect(services.torch.isOn).toBe(false);
    expect(services.audio.playingSound).toBeNull();
  });

  it('continues after a short press on the stop button', async () => {
    const { services } = await startSos();

    await holdButton('Hold to stop', services.clock, 500);
    await runInAct(() => services.clock.advanceBy(5000));

    expect(services.audio.playingSound).toBe('sos');
  });
});

import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function startMetronome() {
  const services = createTestServices({ isPro: false });
  await renderApp({ services, route: 'CprMetronome' });
  await pressButton('Start metronome');
  return services;
}

describe('CprMetronomeScreen', () => {
  it('shows the compression count', async () => {
    const services = await startMetronome();

    await runInAct(() => services.clock.advanceBy(8800));

    expect(screen.getByText('17')).toBeOnTheScreen();
  });

  it('continues in the footer of another screen', async () => {
    const services = await startMetronome();

    await pressButton('Go back');
    await runInAct(() => services.clock.advanceBy(5000));

    expect(screen.getByText(/^CPR · 0?0:05$/)).toBeOnTheScreen();
  });
});

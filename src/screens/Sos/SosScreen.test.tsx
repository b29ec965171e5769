import { screen } from '@testing-library/react-native';
import { holdButton } from '../../../test/support/holdButton';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';
import { SCREEN_LIGHT_COLORS } from '../../theme/screenLightColors';
import { MS_PER_DAY } from '../../utils/timeConstants';

async function startWithoutTorch() {
  const services = createTestServices();
  services.torch.hasHardware = false;
  await renderApp({ services, route: 'Sos' });
  await pressButton('Start SOS');
  return services;
}

describe('SosScreen', () => {
  it.each([
    ['white during a dot', 100, SCREEN_LIGHT_COLORS.background],
    ['black during a gap', 300, SCREEN_LIGHT_COLORS.off],
  ])(
    'with no torch, turns the screen %s',
    async (_, elapsedMs, backgroundColor) => {
      const services = await startWithoutTorch();

      await runInAct(() => services.clock.advanceBy(elapsedMs));

      expect(screen.getByLabelText('SOS screen flash')).toHaveStyle({
        backgroundColor,
      });
    },
  );

  it('says that the screen flash is paused', async () => {
    await startWithoutTorch();

    await pressButton('Pause the flash to use the app');

    expect(screen.getByText('The screen flash is paused')).toBeOnTheScreen();
  });

  it('warns about a low volume before the start', async () => {
    const services = createTestServices();
    services.audio.outputVolume = 0.2;

    await renderApp({ services, route: 'Sos' });

    expect(await screen.findByText('The volume is low')).toBeOnTheScreen();
  });

  it('keeps the stop button when Pro lapses during the signal', async () => {
    const { services, stores } = await renderApp({ route: 'Sos' });
    await pressButton('Start SOS');

    services.clock.setWallClock(services.clock.getNowMs() + 800 * MS_PER_DAY);
    await runInAct(() => services.clock.advanceBy(60_000));

    expect(stores.entitlement.hasPro).toBe(false);
    expect(
      screen.getByRole('button', { name: 'Hold to stop' }),
    ).toBeOnTheScreen();
  });
});

describe('footer SOS button', () => {
  it.each([
    [true, true],
    [false, false],
  ])('with isPro %s, a hold sets isRunning to %s', async (isPro, isRunning) => {
    const { services, stores } = await renderApp({
      services: createTestServices({ isPro }),
    });

    await holdButton('Get help', services.clock);

    expect(stores.sos.isRunning).toBe(isRunning);
  });

  it.each([true, false])(
    'with isPro %s, a tap opens Get help',
    async (isPro) => {
      const { navigation } = await renderApp({
        services: createTestServices({ isPro }),
      });

      await pressButton('Get help');

      expect(navigation.getCurrentRoute().name).toBe('GetHelp');
    },
  );
});

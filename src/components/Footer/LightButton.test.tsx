import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import { pressButton, renderApp } from '../../../test/support/renderApp';

describe('LightButton', () => {
  it('switches the torch for a free user', async () => {
    const services = createTestServices({ isPro: false });
    await renderApp({ services });

    await pressButton('Turn light on');
    await pressButton('Turn light off');

    expect(services.torch.edges.map(({ isOn }) => isOn)).toEqual([true, false]);
  });

  it('lights the screen until a tap when there is no torch', async () => {
    const services = createTestServices();
    services.torch.hasHardware = false;
    await renderApp({ services });

    await pressButton('Turn light on');
    expect(services.device.isKeptAwake).toBe(true);

    await pressButton(/Tap anywhere to turn off/);
    expect(services.device.isKeptAwake).toBe(false);
  });

  it('explains a torch failure', async () => {
    const { services } = await renderApp();
    services.torch.switchError = new Error('Camera in use');

    await pressButton('Turn light on');

    expect(screen.getByText(/The light is not responding/)).toBeOnTheScreen();
  });
});

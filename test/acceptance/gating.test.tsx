import { screen } from '@testing-library/react-native';
import { ENTRY_POINTS } from '../support/entryPoints';
import { createTestServices } from '../support/launchStores';
import { pressButton, renderApp } from '../support/renderApp';

const createFreeServices = () => createTestServices({ isPro: false });

describe('acceptance check 2: gating', () => {
  describe.each(ENTRY_POINTS)('from %s', (_name, openTool) => {
    it('Topo Maps opens the paywall', async () => {
      await openTool(createFreeServices(), 'Map');

      expect(
        screen.getByRole('heading', { name: 'Unlock Topo Maps' }),
      ).toBeVisible();
    });

    it('First Aid opens without the paywall', async () => {
      await openTool(createFreeServices(), 'FirstAid');

      expect(screen.getByRole('heading', { name: 'First Aid' })).toBeVisible();
    });

    it('a purchase opens the requested tool', async () => {
      const services = createFreeServices();
      services.network.isOnline = true;
      await openTool(services, 'Barometer');

      await pressButton('Subscribe');

      expect(screen.getByRole('heading', { name: 'Barometer' })).toBeVisible();
    });
  });

  it.each([
    ['Sos', 'SOS'],
    ['Regions', 'Topo Maps'],
    ['Waypoints', 'Topo Maps'],
    ['Trips', 'Trips'],
    ['AnchorCompass', 'Anchor Compass'],
    ['Weather', 'Weather'],
    ['Barometer', 'Barometer'],
    ['Identifier', 'Identifier'],
  ])('locks %s and leads with %s', async (route, toolName) => {
    await renderApp({ services: createFreeServices(), route });

    expect(
      screen.getByRole('heading', { name: `Unlock ${toolName}` }),
    ).toBeVisible();
  });

  it.each([
    ['GetHelp', 'Get help'],
    ['Knots', 'Knots'],
    ['MedicalId', 'Medical ID'],
    ['CheckIn', 'Check-in'],
    ['Position', 'Position'],
    ['Odometer', 'Odometer'],
    ['SkyFinder', 'Sky Finder'],
    ['SunMoon', 'Sun & Moon'],
  ])('leaves %s free', async (route, title) => {
    await renderApp({ services: createFreeServices(), route });

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });
});

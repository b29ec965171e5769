import { screen } from '@testing-library/react-native';
import { TOOLS } from '../../src/data/tools';
import { PERMISSION_KINDS } from '../../src/services/Permissions';
import { MAINTENANCE_DELAY_MS } from '../../src/stores/AppStores';
import { createTestServices } from '../support/launchStores';
import { pressButton, renderApp, runInAct } from '../support/renderApp';

const TOOL_ROUTES = [
  ...TOOLS.map(({ route }) => route),
  'GetHelp',
  'Readiness',
  'BatterySaver',
];

const PERMISSION_REASONS = [
  ['Position', 'location', /GPS to show coordinates/],
  ['GetHelp', 'location', /GPS to show coordinates/],
  ['Odometer', 'location', /uses your location/],
  ['AnchorCompass', 'location', /GPS to point the way/],
  ['SkyFinder', 'location', /to know where the stars are/],
  ['SunMoon', 'location', /worked out on your phone from where you are/],
  ['CheckIn', 'location', /no last known position is saved/],
  ['CheckIn', 'notifications', /only sounds with the app open/],
  ['CheckIn', 'alarm', /the alarm can be late/],
  ['Barometer', 'motion', /Storm warnings need it/],
  ['Identifier', 'camera', /Photos are checked on this phone/],
];

function renderWithPermission(route, kind, status) {
  const services = createTestServices();
  services.permissions.statuses[kind] = status;
  return renderApp({ services, route });
}

it.each(['Home', ...TOOL_ROUTES])(
  'opens %s without a system prompt',
  async (route) => {
    const services = createTestServices();
    for (const kind of PERMISSION_KINDS) {
      services.permissions.statuses[kind] = 'notAsked';
    }
    const request = jest.spyOn(services.permissions, 'request');

    await renderApp({ services, route });
    await runInAct(() => services.clock.skipBy(MAINTENANCE_DELAY_MS));

    expect(request).not.toHaveBeenCalled();
  },
);

it.each([
  ...PERMISSION_REASONS,
  ['Map', 'location', /to show you and your trail/],
  ['Odometer', 'motion', /measure your climb/],
])('%s says why it needs the %s permission', async (route, kind, reason) => {
  await renderWithPermission(route, kind, 'notAsked');

  expect(screen.getByText(reason)).toBeVisible();
});

it.each(PERMISSION_REASONS)(
  '%s applies the %s permission on return from the system settings',
  async (route, kind, reason) => {
    const { services } = await renderWithPermission(route, kind, 'denied');
    expect(screen.getByText(reason)).toBeVisible();

    await runInAct(() => services.lifecycle.setForeground(false));
    services.permissions.statuses[kind] = 'granted';
    await runInAct(() => services.lifecycle.setForeground(true));

    expect(screen.queryByText(reason)).toBeNull();
  },
);

it.each(TOOL_ROUTES.filter((route) => route !== 'Map'))(
  '%s has a help sheet',
  async (route) => {
    await renderApp({ route });

    await pressButton(/^About /);

    expect(screen.getByRole('heading', { name: /^About / })).toBeVisible();
  },
);

it('Map has a help sheet in its menu', async () => {
  await renderApp({ route: 'Map' });

  await pressButton('Map menu');
  await pressButton('About Topo Maps');

  expect(
    screen.getByRole('heading', { name: 'About Topo Maps' }),
  ).toBeVisible();
});

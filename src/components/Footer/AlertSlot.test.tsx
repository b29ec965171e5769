import { screen } from '@testing-library/react-native';
import { seedStorm } from '../../../dev/sampleData/seedConditions';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function renderWithThreeAlerts() {
  const services = createTestServices();
  services.device.battery = { level: 0.14, isCharging: false };
  seedStorm(services);
  const app = await renderApp({ services, route: 'Position' });
  await runInAct(() => services.location.emitFix());
  return app;
}

it('lists the alerts most urgent first', async () => {
  await renderWithThreeAlerts();

  await pressButton('Alerts: Storm warning, and 1 more alert');

  const rows = await screen.findAllByRole('button', {
    name: /^(Storm|Battery|Sunset)/,
  });
  expect(rows[0]).toHaveAccessibleName(
    'Storm warning, Down 3.5 hPa in 3 hours',
  );
  expect(rows[1]).toHaveAccessibleName(
    'Battery at 14 %, Turn on Battery saver',
  );
  expect(rows[2]).toHaveAccessibleName(/^Sunset in/);
});

it('opens the tool of an alert', async () => {
  const { navigation } = await renderWithThreeAlerts();

  await pressButton(/^Alerts/);
  await pressButton(/^Storm warning/);

  expect(navigation.getCurrentRoute().name).toBe('Barometer');
});

it.each([
  [0.2, false, 'Battery at 20 %'],
  [0.21, false, 'No alerts'],
  [0.05, true, 'No alerts'],
])(
  'at battery level %d with isCharging %s shows "%s"',
  async (level, isCharging, expectedTitle) => {
    const services = createTestServices();
    services.device.battery = { level, isCharging };

    await renderApp({ services });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  },
);

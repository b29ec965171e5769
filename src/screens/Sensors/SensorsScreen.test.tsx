import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/launchStores';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

async function renderSensors(services = createTestServices()) {
  const app = await renderApp({ services, route: 'Sensors' });
  await runInAct(() => services.clock.advanceBy(2500));
  return app;
}

it.each([
  'Compass is calibrated',
  'Pressure sensor is working',
  'Waiting for GPS',
])('shows the status "%s"', async (expectedStatus) => {
  await renderSensors();

  expect(screen.getAllByText(expectedStatus)[0]).toBeVisible();
});

it.each([
  ['orientation', 'This phone has no compass'],
  ['pressure', 'Not available on this device'],
])('reports an absent %s sensor', async (serviceName, expectedStatus) => {
  const services = createTestServices();
  services[serviceName].isPresent = false;

  await renderSensors(services);

  expect(screen.getByText(expectedStatus)).toBeVisible();
});

it('warns of a fix that is too inaccurate to record', async () => {
  const { services } = await renderSensors();

  await runInAct(() => services.location.emitFix({ accuracyM: 65 }));

  expect(screen.getByText(/Too rough to record a trail/)).toBeVisible();
});

it('stops the compass when the screen closes', async () => {
  const { stores } = await renderSensors();

  await pressButton('Go back');

  expect(stores.heading.status).toBe('idle');
});

import { screen } from '@testing-library/react-native';
import { createTestServices } from '../launchStores';
import { renderApp, runInAct } from '../renderApp';

export async function renderMapScreen(setUp = (_services) => undefined) {
  const services = createTestServices();
  await setUp(services);
  const app = await renderApp({ services, route: 'Map' });
  await screen.findByRole('button', { name: 'Map menu' });
  await runInAct(() => services.location.emitFix());
  return { ...app, map: services.MapView.getRenderer() };
}

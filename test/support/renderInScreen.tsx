import { SCREENS } from '../../src/navigation/screens';
import { createTestServices } from './launchStores';
import { renderApp } from './renderApp';

/** Launches the app with `Component` as its first screen, to test a shared component or hook. */
export async function renderInScreen(
  Component,
  services = createTestServices(),
) {
  jest.spyOn(SCREENS, 'Home').mockReturnValue(Component);
  return renderApp({ services });
}

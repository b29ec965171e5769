import { SCREENS } from '../../src/navigation/screens';
import { renderApp } from './renderApp';

/** Launches the app with `element` in place of Home, to test a shared component. */
export function renderAsScreen(element) {
  const TestScreen = () => element;
  jest.spyOn(SCREENS, 'Home').mockReturnValue(TestScreen);
  return renderApp();
}

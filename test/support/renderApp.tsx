import { createNavigationContainerRef } from '@react-navigation/native';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import { App } from '../../src/App';
import { createTestServices, launchStores } from './launchStores';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs `action`, such as a sensor event or a clock advance, and renders its effects. */
export async function runInAct(action) {
  await act(async () => {
    await action();
    await flushMicrotasks();
  });
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await runInAct(() => fireEvent.press(button));
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function selectOption(name) {
  const option = await screen.findByRole('radio', { name });
  await runInAct(() => fireEvent.press(option));
}

/**
 * Launches the whole app. A second call with the same `services` is a kill and
 * relaunch. A null `route` keeps the screen that the launch opens.
 */
export async function renderApp({
  services = createTestServices(),
  route = 'Home',
  params = undefined,
} = {}) {
  cleanup();
  const { stores } = await launchStores(services);
  const navigation = createNavigationContainerRef();
  render(
    <App
      stores={stores}
      navigationRef={navigation}
      safeAreaMetrics={SAFE_AREA_METRICS}
    />,
  );
  await runInAct(() => route && navigation.navigate(route, params));
  return { services, stores, navigation };
}

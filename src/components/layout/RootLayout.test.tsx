import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import {
  pressButton,
  renderApp,
  runInAct,
} from '../../../test/support/renderApp';

function emitKeyboardEvent(eventName) {
  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 };
  return runInAct(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

it('hides the footer while the keyboard is open', async () => {
  await renderApp({ route: 'Search' });

  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryByRole('button', { name: 'Get help' })).toBeNull();

  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByRole('button', { name: 'Get help' })).toBeVisible();
});

it('dismisses the keyboard when a sheet opens', async () => {
  await renderApp({ route: 'FirstAid' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('About First Aid');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('hides the screen behind a sheet from screen readers', async () => {
  await renderApp();

  await pressButton(/^Alerts/);

  expect(
    screen.getByText('First Aid', { includeHiddenElements: true }),
  ).not.toBeVisible();
});

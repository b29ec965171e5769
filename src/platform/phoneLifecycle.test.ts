import { AppState } from 'react-native';
import { flushTimeZoneCache } from './flushTimeZoneCache';
import { phoneLifecycle } from './phoneLifecycle';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('./flushTimeZoneCache');

function emitAppState(state) {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(state);
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports state %s as isForeground %s', (state, expected) => {
  const listener = jest.fn();
  phoneLifecycle.subscribe(listener);

  emitAppState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('flushes the time zone cache before it notifies the listener', () => {
  const calls = [];
  flushTimeZoneCache.mockImplementation(() => calls.push('flush'));
  phoneLifecycle.subscribe(() => calls.push('listener'));

  emitAppState('active');

  expect(calls).toEqual(['flush', 'listener']);
});

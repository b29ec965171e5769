import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createLocationSource } from './createLocationSource';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));

const IDLE_INTERVAL_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'high', { enableHighAccuracy: true }],
  ['ios', 'low', { enableHighAccuracy: false }],
  ['android', 'high', { enableHighAccuracy: true, interval: 1000 }],
  ['android', 'low', { enableHighAccuracy: true, interval: 62_000 }],
])('configures the %s watch for %s accuracy', (os, accuracy, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  createLocationSource().watchPosition(
    accuracy,
    jest.fn(),
    jest.fn(),
    IDLE_INTERVAL_MS,
  );

  const [, , options] = Geolocation.watchPosition.mock.lastCall;
  expect(options).toEqual({ ...expected, distanceFilter: 0 });
});

import {
  check,
  checkLocationAccuracy,
  requestNotifications,
} from 'react-native-permissions';
import NativeAlarm from '../specs/NativeAlarm';
import { iosPermissions } from './iosPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('../specs/NativeAlarm', () => ({
  getAuthorizationStatus: jest.fn(),
  requestAuthorization: jest.fn(),
}));

it.each([
  ['denied', 'notAsked'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
  ['unavailable', 'unavailable'],
])("maps the library's %s to %s", async (status, expected) => {
  check.mockResolvedValue(status);

  expect(await iosPermissions.check('camera')).toBe(expected);
});

it('reports reduced location accuracy as approximate', async () => {
  check.mockResolvedValue('granted');
  checkLocationAccuracy.mockResolvedValue('reduced');

  expect(await iosPermissions.check('location')).toBe('approximate');
});

it('requests notifications with sound', async () => {
  await iosPermissions.request('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it('requests the alarm permission from AlarmKit', async () => {
  NativeAlarm.getAuthorizationStatus.mockResolvedValue('denied');

  const status = await iosPermissions.request('alarm');

  expect(NativeAlarm.requestAuthorization).toHaveBeenCalled();
  expect(status).toBe('denied');
});

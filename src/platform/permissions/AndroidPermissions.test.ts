import {
  canScheduleExactAlarms,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { AndroidPermissions } from './AndroidPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

let storage;
let permissions;

beforeEach(() => {
  storage = new FakeStorage();
  permissions = new AndroidPermissions(storage);
  checkNotifications.mockResolvedValue({ status: 'denied' });
});

it.each([
  { coarse: 'granted', fine: 'granted', expected: 'granted' },
  { coarse: 'granted', fine: 'denied', expected: 'approximate' },
  { coarse: 'denied', fine: 'denied', expected: 'notAsked' },
])(
  'maps coarse $coarse and fine $fine to $expected',
  async ({ coarse, fine, expected }) => {
    check.mockImplementation(async (name) =>
      name === ACCESS_FINE_LOCATION ? fine : coarse,
    );

    expect(await permissions.check('location')).toBe(expected);
  },
);

it('requests precise and approximate location together', async () => {
  await permissions.request('location');

  expect(requestMultiple).toHaveBeenCalledWith([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
});

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps canScheduleExactAlarms %p to %s', async (canSchedule, expected) => {
  canScheduleExactAlarms.mockResolvedValue(canSchedule);

  expect(await permissions.check('alarm')).toBe(expected);
});

it.each([
  ['denied', 'notAsked'],
  ['blocked', 'denied'],
])('after a %s request and a relaunch reports %s', async (status, expected) => {
  requestNotifications.mockResolvedValue({ status });

  await permissions.request('notifications');

  expect(await new AndroidPermissions(storage).check('notifications')).toBe(
    expected,
  );
});

it('clears a stored block once the permission is granted', async () => {
  requestNotifications.mockResolvedValue({ status: 'blocked' });
  await permissions.request('notifications');

  checkNotifications.mockResolvedValueOnce({ status: 'granted' });
  await permissions.check('notifications');

  expect(await permissions.check('notifications')).toBe('notAsked');
});

it.each([
  ['alarm', 'alarms'],
  ['notifications', 'notifications'],
  ['camera', 'application'],
])('opens the settings for %s at the %s page', async (kind, page) => {
  await permissions.openSettings(kind);

  expect(openSettings).toHaveBeenLastCalledWith(page);
});

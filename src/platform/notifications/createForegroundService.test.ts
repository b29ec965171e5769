import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { flushMicrotasks } from '../../../dev/fakes/FakeClock';
import NativeWakeLock from '../specs/NativeWakeLock';
import { createForegroundService } from './createForegroundService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('../specs/NativeWakeLock', () => ({ setHeld: jest.fn() }));

const OPTIONS = {
  notification: { title: 'Title', body: 'Body', url: 'backbearing://sos' },
  types: ['location'],
  holdsWakeLock: true,
};

async function startService(platform = 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const service = createForegroundService();
  await service.start(OPTIONS);
  return service;
}

/** Returns a mock that is called when the task finishes. */
function startHeadlessTask() {
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  const onFinish = jest.fn();
  runTask().then(onFinish);
  return onFinish;
}

beforeEach(() => jest.clearAllMocks());

it('starts the service with the requested types', async () => {
  await startService();

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
  });
});

it('keeps the headless task pending until stop', async () => {
  const service = await startService();
  const onFinish = startHeadlessTask();
  await flushMicrotasks();
  expect(onFinish).not.toHaveBeenCalled();

  await service.stop();

  expect(onFinish).toHaveBeenCalled();
});

it('finishes a headless task that starts after stop', async () => {
  const service = await startService();
  await service.stop();

  const onFinish = startHeadlessTask();
  await flushMicrotasks();

  expect(onFinish).toHaveBeenCalled();
});

it('holds the wake lock from start to stop', async () => {
  const service = await startService();

  await service.stop();

  expect(NativeWakeLock.setHeld.mock.calls).toEqual([[true], [false]]);
});

it('posts no notification on iOS', async () => {
  await startService('ios');

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

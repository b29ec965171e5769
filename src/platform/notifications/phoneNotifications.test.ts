import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import NativeAlarm from '../specs/NativeAlarm';
import NativeWakeLock from '../specs/NativeWakeLock';
import { phoneNotifications } from './phoneNotifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('../specs/NativeAlarm', () => ({ createAlarmChannel: jest.fn() }));
jest.mock('../specs/NativeWakeLock', () => ({
  scheduleTimedLock: jest.fn(),
  cancelTimedLock: jest.fn(),
}));

const TIME_MS = Date.parse('2027-10-16T23:30:00Z');

function createNotification(kind, overrides = {}) {
  return {
    id: 'test',
    kind,
    title: 'Title',
    body: 'Body',
    url: 'backbearing://check-in',
    ...overrides,
  };
}

function setAlarmPermission(alarm) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
}

async function displayNotification(kind, overrides = {}) {
  await phoneNotifications.display(createNotification(kind, overrides));
  return notifee.displayNotification.mock.lastCall[0];
}

async function scheduleNotification(kind) {
  await phoneNotifications.schedule(createNotification(kind), TIME_MS);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  setAlarmPermission(AndroidNotificationSetting.ENABLED);
});

describe('schedule', () => {
  it.each([
    ['alarm', AlarmType.SET_ALARM_CLOCK],
    ['reminder', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ])('uses an exact trigger for kind %s', async (kind, type) => {
    const { trigger } = await scheduleNotification(kind);

    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: TIME_MS,
      alarmManager: { type },
    });
  });

  it('uses an inexact alarm that fires in Doze without the exact alarm permission', async () => {
    setAlarmPermission(AndroidNotificationSetting.DISABLED);

    const { trigger } = await scheduleNotification('alarm');

    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  it('schedules a wake lock for the time of an alarm', async () => {
    await scheduleNotification('alarm');

    expect(NativeWakeLock.scheduleTimedLock).toHaveBeenCalledWith(
      'test',
      TIME_MS,
    );
  });

  it('schedules no wake lock without the exact alarm permission', async () => {
    setAlarmPermission(AndroidNotificationSetting.DISABLED);

    await scheduleNotification('alarm');

    expect(NativeWakeLock.scheduleTimedLock).not.toHaveBeenCalled();
  });

  it('loops the alarm on the channel that NativeAlarm creates', async () => {
    const { notification } = await scheduleNotification('alarm');

    const [channelId] = NativeAlarm.createAlarmChannel.mock.lastCall;
    expect(notification.android).toMatchObject({ channelId, loopSound: true });
    expect(notifee.createChannel).not.toHaveBeenCalled();
  });
});

describe('display', () => {
  it('makes the Medical ID public and persistent', async () => {
    const { android } = await displayNotification('medicalId');

    expect(android).toMatchObject({
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
    });
  });

  it.each([
    ['android', 'INR &lt;2 &amp; rising<br>Nuts'],
    ['ios', 'INR <2 & rising\nNuts'],
  ])("keeps the user's text literal on %s", async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const { body } = await displayNotification('medicalId', {
      body: 'INR <2 & rising\nNuts',
    });

    expect(body).toBe(expected);
  });

  it('attaches the URL and a press action', async () => {
    expect(await displayNotification('reminder')).toMatchObject({
      data: { url: 'backbearing://check-in' },
      android: { pressAction: { id: 'default' } },
    });
  });

  it.each(['alarm', 'reminder', 'medicalId'])(
    "builds a notification of kind %s that Notifee's validators accept",
    async (kind) => {
      const validateAndroid = jest.requireActual(
        '@notifee/react-native/dist/validators/validateAndroidNotification',
      ).default;
      const validateIos = jest.requireActual(
        '@notifee/react-native/dist/validators/validateIOSNotification',
      ).default;

      const { android, ios } = await displayNotification(kind);

      expect(validateAndroid(android)).toMatchObject(android);
      expect(validateIos(ios)).toMatchObject(ios);
    },
  );
});

it('cancels each id', async () => {
  await phoneNotifications.cancel(['first', 'second']);

  expect(notifee.cancelNotification.mock.calls).toEqual([
    ['first'],
    ['second'],
  ]);
});

it('cancels the wake lock of a cancelled notification', async () => {
  await phoneNotifications.cancel(['first']);

  expect(NativeWakeLock.cancelTimedLock).toHaveBeenCalledWith('first');
});

it('lists the displayed ids', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([
    { id: 'first', notification: {} },
  ]);

  expect(await phoneNotifications.getDisplayedIds()).toEqual(['first']);
});

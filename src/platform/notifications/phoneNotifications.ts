import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type {
  LocalNotification,
  NotificationKind,
  Notifications,
} from '../../services/Notifications';
import NativeAlarm from '../specs/NativeAlarm';
import NativeWakeLock from '../specs/NativeWakeLock';
import { buildNotification } from './buildNotification';
import { NOTIFICATION_KINDS } from './notificationKinds';

export const phoneNotifications: Notifications = {
  async display(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },

  async schedule(notification, timeMs) {
    const type = await selectAlarmType(notification.kind);
    await notifee.createTriggerNotification(
      await prepareNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: timeMs,
        alarmManager: { type },
      },
    );
    // Notifee's receiver returns, and the CPU may sleep, before the notification is posted.
    if (type === AlarmType.SET_ALARM_CLOCK) {
      await NativeWakeLock?.scheduleTimedLock(notification.id, timeMs);
    }
  },

  async cancel(ids) {
    await Promise.all(ids.map(cancelNotification));
  },

  getScheduledIds: () => notifee.getTriggerNotificationIds(),

  async getDisplayedIds() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ id }) => id ?? []);
  },
};

async function prepareNotification(
  notification: LocalNotification,
): Promise<Notification> {
  const { channel, android, ios } = NOTIFICATION_KINDS[notification.kind];
  if (notification.kind === 'alarm') {
    // Notifee's channels use the notification stream, which silent mode mutes.
    await NativeAlarm.createAlarmChannel(channel.id, channel.name);
  } else {
    await notifee.createChannel(channel);
  }
  return buildNotification(notification.id, notification, {
    android: { ...android, channelId: channel.id },
    ios,
  });
}

async function selectAlarmType(kind: NotificationKind): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  // Without the permission Notifee silently drops an exact alarm. Its default,
  // a WorkManager job, can wait for hours in Doze.
  if (android.alarm === AndroidNotificationSetting.DISABLED) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  return kind === 'alarm'
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function cancelNotification(id: string): Promise<void> {
  await notifee.cancelNotification(id);
  await NativeWakeLock?.cancelTimedLock(id);
}

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import type {
  LocalNotification,
  NotificationKind,
  Notifications,
} from '../../services/Notifications';
import NativeAlarm from '../specs/NativeAlarm';
import { buildNotification } from './buildNotification';
import { NOTIFICATION_KINDS } from './notificationKinds';

export const phoneNotifications: Notifications = {
  async display(notification) {
    await notifee.displayNotification(await prepareNotification(notification));
  },

  async schedule(notification, timeMs) {
    await notifee.createTriggerNotification(
      await prepareNotification(notification),
      await buildTrigger(notification.kind, timeMs),
    );
  },

  async cancel(ids) {
    await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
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

async function buildTrigger(
  kind: NotificationKind,
  timestamp: number,
): Promise<TimestampTrigger> {
  const trigger: TimestampTrigger = { type: TriggerType.TIMESTAMP, timestamp };
  const { android } = await notifee.getNotificationSettings();
  // Without the permission Notifee silently drops an exact alarm. A WorkManager job is late at worst.
  if (android.alarm === AndroidNotificationSetting.DISABLED) {
    return trigger;
  }
  const type =
    kind === 'alarm'
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return { ...trigger, alarmManager: { type } };
}

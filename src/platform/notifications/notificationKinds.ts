import {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
} from '@notifee/react-native';
import { ALARM_INTERVAL_MS } from '../../domain/checkIn/alarmSchedule';
import type { NotificationKind } from '../../services/Notifications';
import type { NotificationPresentation } from './buildNotification';

interface KindConfiguration extends NotificationPresentation {
  /** Android fixes a channel's sound and importance when it is first created. */
  channel: AndroidChannel;
}

export const NOTIFICATION_KINDS: Record<NotificationKind, KindConfiguration> = {
  alarm: {
    channel: {
      id: 'checkInAlarm',
      name: 'Check-in alarm',
      importance: AndroidImportance.HIGH,
      sound: 'alarm',
    },
    android: {
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      loopSound: true,
      lightUpScreen: true,
      // Android drops new notifications once an app shows 50, so old repeats expire.
      timeoutAfter: 2 * ALARM_INTERVAL_MS,
    },
    ios: {
      sound: 'alarm.wav',
      interruptionLevel: 'timeSensitive',
    },
  },
  reminder: {
    channel: {
      id: 'reminders',
      name: 'Reminders and warnings',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    android: { category: AndroidCategory.REMINDER },
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  },
  medicalId: {
    channel: {
      id: 'medicalId',
      name: 'Medical ID',
      // The lock screen may hide a channel of lower importance.
      importance: AndroidImportance.DEFAULT,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      badge: false,
    },
    android: {
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
    ios: {
      foregroundPresentationOptions: {
        banner: false,
        sound: false,
        list: true,
      },
    },
  },
};

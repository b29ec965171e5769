import {
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationContent } from '../../services/Notifications';

export interface NotificationPresentation {
  android: NotificationAndroid;
  ios?: NotificationIOS;
}

/** Builds a Notifee notification that opens `url` when it is pressed. */
export function buildNotification(
  id: string,
  { title, body, url }: NotificationContent,
  { android, ios = {} }: NotificationPresentation,
): Notification {
  const text = escapeText(body);
  return {
    id,
    title: escapeText(title),
    body: text,
    data: { url },
    android: {
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // Notifee rejects this style with empty text.
      ...(text !== '' && { style: { type: AndroidStyle.BIGTEXT, text } }),
      ...android,
    },
    ios,
  };
}

export function getNotificationUrl(notification?: Notification): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Notifee parses Android text as HTML, which would drop line breaks and text after "<". */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

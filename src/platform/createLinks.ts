import notifee, { EventType, type Event } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Links } from '../services/Links';
import { EventEmitter } from '../utils/EventEmitter';
import { getNotificationUrl } from './notifications/buildNotification';

/** Merges URL scheme links with notification presses. Call it once, outside React. */
export function createLinks(): Links {
  const urls = new EventEmitter<string>();
  // A press can arrive before the navigator has mounted and subscribed.
  let pendingUrl: string | null = null;

  function handleUrl(url: string): void {
    if (urls.listenerCount === 0) {
      pendingUrl = url;
    }
    urls.emit(url);
  }

  async function handleNotificationEvent({
    type,
    detail,
  }: Event): Promise<void> {
    const url = getNotificationUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
      handleUrl(url);
    }
  }

  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    async getInitialUrl() {
      const initialPress = await notifee.getInitialNotification();
      const url = pendingUrl ?? getNotificationUrl(initialPress?.notification);
      pendingUrl = null;
      return url ?? (await Linking.getInitialURL()) ?? null;
    },
    subscribe: (listener) => urls.subscribe(listener),
    openUrl: (url) => Linking.openURL(url),
  };
}

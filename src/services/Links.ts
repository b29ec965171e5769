import type { Unsubscribe } from '../utils/EventEmitter';

export interface Links {
  /** The `backbearing://` URL of the widget or notification that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens a `tel:`, `sms:` or `https:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
}

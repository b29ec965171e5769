/** iOS keeps this many scheduled notifications and silently discards the rest. */
export const MAX_SCHEDULED_NOTIFICATION_COUNT = 64;

export type NotificationKind =
  /** The check-in alarm. Plays the alarm sound, in a loop on Android. */
  | 'alarm'
  /** A reminder or a warning. Plays the default sound. */
  | 'reminder'
  /** Silent, persistent on Android, and readable on the lock screen. */
  | 'medicalId';

export interface NotificationContent {
  /** Plain text, as is `body`. */
  title: string;
  body: string;
  /** One of `DEEP_LINKS`. A press delivers it through `Links`. */
  url: string;
}

export interface LocalNotification extends NotificationContent {
  /** Reusing an id replaces the notification. */
  id: string;
  kind: NotificationKind;
}

export interface Notifications {
  display(notification: LocalNotification): Promise<void>;
  /**
   * Fires with the app closed. Rejects unless `timeMs` is in the future. Android
   * may deliver it late without the `alarm` permission.
   */
  schedule(notification: LocalNotification, timeMs: number): Promise<void>;
  /** Removes scheduled and displayed notifications. Ignores an unknown id. */
  cancel(ids: string[]): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  getDisplayedIds(): Promise<string[]>;
}

import type { NotificationContent } from './Notifications';

export type ForegroundServiceType = 'location' | 'mediaPlayback';

export type ForegroundNotification = NotificationContent;

export interface ForegroundServiceOptions {
  notification: ForegroundNotification;
  /** Never empty. Android throws for a type whose permission is missing. */
  types: ForegroundServiceType[];
  /** Keeps the CPU running with the screen off. */
  holdsWakeLock: boolean;
}

/**
 * Keeps the process and its JS timers running on a locked Android phone. It
 * does nothing on iOS, where background location and audio have that effect.
 * `ForegroundServiceStore` is the only caller.
 */
export interface ForegroundService {
  /** Starts the service, or updates it when it is already running. */
  start(options: ForegroundServiceOptions): Promise<void>;
  stop(): Promise<void>;
}

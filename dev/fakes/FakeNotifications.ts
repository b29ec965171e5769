import type { Clock } from '../../src/services/Clock';
import {
  MAX_SCHEDULED_NOTIFICATION_COUNT,
  type LocalNotification,
  type Notifications,
} from '../../src/services/Notifications';

export interface TimedNotification extends LocalNotification {
  timeMs: number;
}

/** Delivers from the clock's time without timers, so that it outlives the process as the OS does. */
export class FakeNotifications implements Notifications {
  /** When set, `display` and `schedule` reject with it. */
  postError: Error | null = null;
  private pending: TimedNotification[] = [];
  private readonly visible = new Map<string, TimedNotification>();
  private readonly history: TimedNotification[] = [];

  constructor(private readonly clock: Clock) {}

  /** Earliest first. */
  get scheduled(): TimedNotification[] {
    this.deliverDueNotifications();
    return [...this.pending];
  }

  /** What the notification centre shows now. */
  get displayed(): TimedNotification[] {
    this.deliverDueNotifications();
    return [...this.visible.values()];
  }

  /** Every delivery so far, including those cancelled since. */
  get delivered(): TimedNotification[] {
    this.deliverDueNotifications();
    return [...this.history];
  }

  async display(notification: LocalNotification): Promise<void> {
    this.beginPost();
    this.deliver({ ...notification, timeMs: this.clock.getNowMs() });
  }

  async schedule(
    notification: LocalNotification,
    timeMs: number,
  ): Promise<void> {
    this.beginPost();
    const nowMs = this.clock.getNowMs();
    if (timeMs <= nowMs) {
      throw new RangeError(`timeMs must be after ${nowMs}, received ${timeMs}`);
    }
    this.pending = this.pending
      .filter(({ id }) => id !== notification.id)
      .concat({ ...notification, timeMs })
      .sort((first, second) => first.timeMs - second.timeMs)
      .slice(0, MAX_SCHEDULED_NOTIFICATION_COUNT);
  }

  async cancel(ids: string[]): Promise<void> {
    this.pending = this.scheduled.filter(({ id }) => !ids.includes(id));
    ids.forEach((id) => this.visible.delete(id));
  }

  async getScheduledIds(): Promise<string[]> {
    return this.scheduled.map(({ id }) => id);
  }

  async getDisplayedIds(): Promise<string[]> {
    return this.displayed.map(({ id }) => id);
  }

  /** A reboot clears displayed notifications and keeps scheduled ones. */
  simulateReboot(): void {
    this.deliverDueNotifications();
    this.visible.clear();
  }

  private beginPost(): void {
    if (this.postError) {
      throw this.postError;
    }
    this.deliverDueNotifications();
  }

  private deliverDueNotifications(): void {
    const nowMs = this.clock.getNowMs();
    const due = this.pending.filter(({ timeMs }) => timeMs <= nowMs);
    this.pending = this.pending.slice(due.length);
    due.forEach((notification) => this.deliver(notification));
  }

  private deliver(notification: TimedNotification): void {
    this.visible.set(notification.id, notification);
    this.history.push(notification);
  }
}

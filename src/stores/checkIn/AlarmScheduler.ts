import { makeObservable, observable, runInAction } from 'mobx';
import {
  ALARM_TITLE,
  getNotificationIdPrefix,
  isCheckInNotificationId,
  listNotifications,
  type CheckInNotification,
} from '../../domain/checkIn/alarmSchedule';
import { isOverdue, type CheckIn } from '../../domain/checkIn/checkIn';
import { DEEP_LINKS } from '../../navigation/deepLinks';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';

/** One hour of repeats. AlarmKit has a limit, whose value is not documented. */
export const SYSTEM_ALARM_COUNT = 12;

/** Makes the alarms that the OS holds match a check-in. Calls must not overlap. */
export class AlarmScheduler {
  hasFailed = false;
  /**
   * What this process has scheduled. The OS's list is no substitute, because it
   * still includes the alarms that a force stop on Android has cleared.
   */
  private scheduledIds = new Set<string>();

  constructor(
    private readonly stores: Pick<AppStores, 'services' | 'permissions'>,
  ) {
    makeObservable(this, { hasFailed: observable });
  }

  /** Makes the next `synchronize` schedule every notification again. */
  invalidateSchedule(): void {
    this.scheduledIds.clear();
  }

  /** A null `checkIn` cancels every alarm. */
  async synchronize(checkIn: CheckIn | null): Promise<void> {
    const nowMs = this.stores.services.clock.getNowMs();
    const notifications = checkIn ? listNotifications(checkIn, nowMs) : [];
    const alarmTimesMs = notifications
      .slice(0, SYSTEM_ALARM_COUNT)
      .map(({ timeMs }) => timeMs);
    // While overdue, a cancellation would stop the alarm that is sounding.
    const canCancel = checkIn === null || !isOverdue(checkIn, nowMs);

    const didSucceed = await runSteps([
      // The next alarm is first, so that one is pending if the process ends here.
      () => this.scheduleNotifications(notifications.slice(0, 1)),
      () => this.scheduleSystemAlarms(alarmTimesMs.slice(0, 1)),
      () => this.cancelObsoleteNotifications(checkIn),
      () => this.removeDeliveredIds(),
      () => this.scheduleNotifications(notifications),
      () => canCancel && this.cancelSystemAlarmsExcept(alarmTimesMs),
      () => this.scheduleSystemAlarms(alarmTimesMs),
    ]);
    runInAction(() => {
      this.hasFailed = !didSucceed;
    });
  }

  private async scheduleNotifications(
    notifications: CheckInNotification[],
  ): Promise<void> {
    const { services } = this.stores;
    for (const { timeMs, ...content } of notifications) {
      if (!this.scheduledIds.has(content.id)) {
        await services.notifications.schedule(
          { ...content, url: DEEP_LINKS.CheckIn },
          timeMs,
        );
        this.scheduledIds.add(content.id);
      }
    }
  }

  /** After the clock is set back, a delivered notification is due again. */
  private async removeDeliveredIds(): Promise<void> {
    const { notifications } = this.stores.services;
    const pendingIds = await notifications.getScheduledIds();
    this.scheduledIds = new Set(
      pendingIds.filter((id) => this.scheduledIds.has(id)),
    );
  }

  private async cancelObsoleteNotifications(
    checkIn: CheckIn | null,
  ): Promise<void> {
    const { notifications } = this.stores.services;
    const obsoleteIds = [
      ...(await notifications.getScheduledIds()),
      ...(await notifications.getDisplayedIds()),
    ].filter(
      (id) =>
        isCheckInNotificationId(id) &&
        (checkIn === null || !id.startsWith(getNotificationIdPrefix(checkIn))),
    );
    await notifications.cancel(obsoleteIds);
  }

  private async scheduleSystemAlarms(timesMs: number[]): Promise<void> {
    const { permissions, services } = this.stores;
    if (permissions.getStatus('alarm') !== 'granted') {
      return;
    }
    const scheduledTimesMs = await services.systemAlarms.getAlarmTimesMs();
    for (const timeMs of timesMs) {
      if (!scheduledTimesMs.includes(timeMs)) {
        await services.systemAlarms.scheduleAlarm(ALARM_TITLE, timeMs);
      }
    }
  }

  private async cancelSystemAlarmsExcept(
    requiredTimesMs: number[],
  ): Promise<void> {
    const { systemAlarms } = this.stores.services;
    for (const timeMs of await systemAlarms.getAlarmTimesMs()) {
      if (!requiredTimesMs.includes(timeMs)) {
        await systemAlarms.cancelAlarm(timeMs);
      }
    }
  }
}

/** Runs every step, in order. Resolves with false if any of them failed. */
async function runSteps(steps: (() => unknown)[]): Promise<boolean> {
  let didSucceed = true;
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      logError('Updating the check-in alarms', error);
      didSucceed = false;
    }
  }
  return didSucceed;
}

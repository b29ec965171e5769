import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { formatDuration } from '../../utils/timeFormat';
import {
  createCheckIn,
  getBackByMs,
  getOverdueAtMs,
  type CheckIn,
} from './checkIn';

export const ALARM_TITLE = 'Check-in overdue';
export const ALARM_INTERVAL_MS = 5 * MS_PER_MINUTE;
const REMINDER_LEAD_MS = 15 * MS_PER_MINUTE;

/** With two reminders, this stays below the iOS limit of 64 pending notifications. */
const SCHEDULED_ALARM_COUNT = 60;

/** `checkIn:ID:REVISION:BACK_BY_MS:GRACE_MIN:TIME_MS`. */
const NOTIFICATION_ID_PATTERN = /^checkIn:([\w-]+):(\d+):(\d+):(\d+):\d+$/;

export interface CheckInNotification {
  id: string;
  kind: 'alarm' | 'reminder';
  title: string;
  body: string;
  timeMs: number;
}

/** Changes with the deadline, so that an earlier schedule has other ids. */
export function getNotificationIdPrefix(checkIn: CheckIn): string {
  return `checkIn:${checkIn.id}:${checkIn.revision}:${getBackByMs(checkIn)}:${checkIn.graceMin}:`;
}

function getNextAlarmMs(checkIn: CheckIn, nowMs: number): number {
  const overdueAtMs = getOverdueAtMs(checkIn);
  if (checkIn.state === 'active' && nowMs < overdueAtMs) {
    return overdueAtMs;
  }
  const repeatIndex = Math.floor((nowMs - overdueAtMs) / ALARM_INTERVAL_MS) + 1;
  return overdueAtMs + repeatIndex * ALARM_INTERVAL_MS;
}

/**
 * The future notifications of `checkIn`, beginning with the next alarm. Their
 * text has no clock time, which a time zone change would invalidate, and no
 * note, because the lock screen is public.
 */
export function listNotifications(
  checkIn: CheckIn,
  nowMs: number,
): CheckInNotification[] {
  const idPrefix = getNotificationIdPrefix(checkIn);
  return [...listAlarms(checkIn, nowMs), ...listReminders(checkIn)]
    .filter(({ timeMs }) => timeMs > nowMs)
    .map((content) => ({ ...content, id: `${idPrefix}${content.timeMs}` }));
}

function listAlarms(
  checkIn: CheckIn,
  nowMs: number,
): Omit<CheckInNotification, 'id'>[] {
  const backByMs = getBackByMs(checkIn);
  const nextAlarmMs = getNextAlarmMs(checkIn, nowMs);
  return Array.from({ length: SCHEDULED_ALARM_COUNT }, (_, index) => {
    const timeMs = nextAlarmMs + index * ALARM_INTERVAL_MS;
    const status =
      timeMs > backByMs
        ? `You were due back ${formatDuration(timeMs - backByMs)} ago.`
        : 'You are due back.';
    return {
      kind: 'alarm',
      title: ALARM_TITLE,
      body: `${status} Open to check in or see your last position.`,
      timeMs,
    };
  });
}

function listReminders(checkIn: CheckIn): Omit<CheckInNotification, 'id'>[] {
  const backByMs = getBackByMs(checkIn);
  const reminders: Omit<CheckInNotification, 'id'>[] = [
    {
      kind: 'reminder',
      title: `Due back in ${formatDuration(REMINDER_LEAD_MS)}`,
      body: 'Check in if you are back, or add time.',
      timeMs: backByMs - REMINDER_LEAD_MS,
    },
  ];
  if (checkIn.graceMin > 0) {
    reminders.push({
      kind: 'reminder',
      title: 'Time to check in',
      body: `The alarm sounds in ${formatDuration(checkIn.graceMin * MS_PER_MINUTE)} unless you check in or add time.`,
      timeMs: backByMs,
    });
  }
  return reminders;
}

export function isCheckInNotificationId(notificationId: string): boolean {
  return NOTIFICATION_ID_PATTERN.test(notificationId);
}

function parseNotificationId(
  notificationId: string,
  nowMs: number,
): CheckIn | null {
  const [, id, revision, backByMs, graceMin] =
    notificationId.match(NOTIFICATION_ID_PATTERN) ?? [];
  if (id === undefined) {
    return null;
  }
  const plan = {
    backByMs: Number(backByMs),
    graceMin: Number(graceMin),
    note: '',
  };
  return { ...createCheckIn(id, plan, nowMs), revision: Number(revision) };
}

/** Rebuilds the check-in with the highest revision in `notificationIds`, without its note. */
export function recoverCheckIn(
  notificationIds: readonly string[],
  nowMs: number,
): CheckIn | null {
  const [newestCheckIn] = notificationIds
    .flatMap((id) => parseNotificationId(id, nowMs) ?? [])
    .sort((first, second) => second.revision - first.revision);
  return newestCheckIn ?? null;
}

import dayjs from 'dayjs';
import type { Formatter } from '../../utils/Formatter';
import { MS_PER_DAY, MS_PER_HOUR } from '../../utils/timeConstants';
import {
  formatDuration,
  formatTimer,
  roundUpToMinute,
} from '../../utils/timeFormat';
import { getBackByMs, getOverdueAtMs, type CheckIn } from './checkIn';

/** `19:30` today, and otherwise `tomorrow at 07:00`. */
export function formatDeadline(
  timeMs: number,
  nowMs: number,
  formatter: Formatter,
): string {
  return dayjs(timeMs).isSame(nowMs, 'day')
    ? formatter.formatTime(timeMs)
    : formatter.formatDateTime(timeMs, nowMs);
}

/** `2 h 48 min`, rounded up as the difference between two displayed times is. */
export function formatMinutesLeft(durationMs: number): string {
  return formatDuration(roundUpToMinute(durationMs));
}

/** `0:17:59`, with the hours so that it cannot be read as a clock time, or `3 days`. */
export function formatCountdown(durationMs: number): string {
  if (durationMs >= 2 * MS_PER_DAY) {
    return formatDuration(durationMs);
  }
  return `${durationMs < MS_PER_HOUR ? '0:' : ''}${formatTimer(durationMs)}`;
}

/** The recipient may read it on another day or in another time zone. */
function formatAbsoluteTime(timeMs: number, formatter: Formatter): string {
  const time = dayjs(timeMs);
  return `${formatter.formatTime(timeMs)} on ${time.format('dddd D MMMM [(UTC]Z[)]')}`;
}

function listNoteLines({ note }: CheckIn): string[] {
  return note === '' ? [] : [`Route and party: ${note}`];
}

export function formatPlanText(checkIn: CheckIn, formatter: Formatter): string {
  return [
    `I plan to be back by ${formatAbsoluteTime(getBackByMs(checkIn), formatter)}.`,
    ...listNoteLines(checkIn),
    `If you have not heard from me by ${formatAbsoluteTime(getOverdueAtMs(checkIn), formatter)} and cannot reach me, call the emergency services and read them this message. You will get no automatic alert.`,
  ].join('\n');
}

export function formatOverdueText(
  checkIn: CheckIn,
  formatter: Formatter,
): string {
  return [
    `OVERDUE: I was due back by ${formatAbsoluteTime(getBackByMs(checkIn), formatter)} and have not checked in.`,
    ...listNoteLines(checkIn),
  ].join('\n');
}

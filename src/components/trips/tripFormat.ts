import dayjs from 'dayjs';
import type { Trip } from '../../storage/records/trip';
import type { Formatter } from '../../utils/Formatter';
import { MS_PER_DAY, MS_PER_HOUR } from '../../utils/timeConstants';
import { formatDate, formatTimer } from '../../utils/timeFormat';

/** Spread into a `Figure` whose value is unknown. */
export const UNKNOWN_FIGURE = { value: '–' };

/** `4:12 h` from one hour, and `42:05 min` below it. */
export function formatDurationFigure(durationMs: number): {
  value: string;
  unit: string;
} {
  const timer = formatTimer(durationMs);
  return durationMs < MS_PER_HOUR
    ? { value: timer, unit: 'min' }
    : { value: timer.slice(0, timer.lastIndexOf(':')), unit: 'h' };
}

/** `Today at 09:15` or `14 October at 09:15`, and `14–18 October` for a trip of 24 hours or more. */
export function formatTripDates(
  trip: Trip,
  formatter: Formatter,
  nowMs: number,
): string {
  const start = dayjs(trip.startedAt);
  const endMs = Date.parse(trip.endedAt ?? trip.startedAt);
  if (endMs - start.valueOf() >= MS_PER_DAY) {
    const startText = start.isSame(endMs, 'month')
      ? start.date()
      : formatDate(start.valueOf(), endMs);
    return `${startText}–${formatDate(endMs, nowMs)}`;
  }
  const text = formatter.formatDateTime(start.valueOf(), nowMs);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

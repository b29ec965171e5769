import dayjs from 'dayjs';
import { formatCount } from './numbers';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from './timeConstants';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The representation of every persisted timestamp. */
export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function truncateToMinute(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function roundUpToMinute(durationMs: number): number {
  return Math.ceil(durationMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** `04:12` below one hour, then `2:48:07`. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / MS_PER_SECOND));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** `45 s`, `14 min`, `2 h 14 min` or `3 days`, rounded down. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MS_PER_MINUTE) {
    return `${Math.max(0, Math.floor(durationMs / MS_PER_SECOND))} s`;
  }
  if (durationMs >= 2 * MS_PER_DAY) {
    return formatCount(Math.floor(durationMs / MS_PER_DAY), 'day');
  }
  const hours = Math.floor(durationMs / MS_PER_HOUR);
  const minutes = Math.floor(durationMs / MS_PER_MINUTE) % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `3 s ago` or `2 h 14 min ago`. */
export function formatAge(ageMs: number): string {
  return `${formatDuration(ageMs)} ago`;
}

/** `16 October`, with the year when it differs from that of `nowMs`. */
export function formatDate(timeMs: number, nowMs: number): string {
  const date = dayjs(timeMs);
  return date.format(date.isSame(nowMs, 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

/** `today`, `yesterday`, `tomorrow` or the date. */
export function formatRelativeDate(timeMs: number, nowMs: number): string {
  const now = dayjs(nowMs);
  if (now.isSame(timeMs, 'day')) {
    return 'today';
  }
  if (now.subtract(1, 'day').isSame(timeMs, 'day')) {
    return 'yesterday';
  }
  if (now.add(1, 'day').isSame(timeMs, 'day')) {
    return 'tomorrow';
  }
  return formatDate(timeMs, nowMs);
}

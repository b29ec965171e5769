import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/timeConstants';
import { toIsoString, truncateToMinute } from '../../utils/timeFormat';
import type { LatLon } from '../geodesy/LatLon';
import type { LocationFix } from '../geodesy/LocationFix';

export const MAX_GRACE_MIN = 120;
const MAX_DURATION_DAYS = 30;
const MAX_NOTE_LENGTH = 1000;

export const CHECK_IN_STATES = [
  'idle',
  'active',
  'overdue',
  'resolved',
] as const;

export type CheckInState = (typeof CHECK_IN_STATES)[number];

export interface CheckInFix extends LatLon {
  accuracyM: number;
  altM: number | null;
  t: string;
}

export interface CheckIn {
  id: string;
  /** Increases with each new deadline, also from one check-in to the next, whatever the clock does. */
  revision: number;
  startedAt: string;
  backBy: string;
  graceMin: number;
  note: string;
  state: CheckInState;
  lastFix: CheckInFix | null;
  /** Set when the user silences the alarm. The check-in stays overdue. */
  acknowledgedAt: string | null;
  resolvedAt: string | null;
}

export interface CheckInPlan {
  /** A whole minute, so that the displayed time is the deadline. */
  backByMs: number;
  graceMin: number;
  note: string;
}

export function createCheckIn(
  id: string,
  { backByMs, graceMin, note }: CheckInPlan,
  nowMs: number,
): CheckIn {
  if (!Number.isInteger(graceMin) || graceMin < 0 || graceMin > MAX_GRACE_MIN) {
    throw new RangeError(
      `graceMin must be an integer between 0 and ${MAX_GRACE_MIN}, received ${graceMin}`,
    );
  }
  return {
    id,
    revision: 0,
    startedAt: toIsoString(nowMs),
    backBy: toIsoString(backByMs),
    graceMin,
    note: note.trim(),
    state: 'active',
    lastFix: null,
    acknowledgedAt: null,
    resolvedAt: null,
  };
}

export function getBackByMs(checkIn: CheckIn): number {
  return Date.parse(checkIn.backBy);
}

export function getOverdueAtMs(checkIn: CheckIn): number {
  return getBackByMs(checkIn) + checkIn.graceMin * MS_PER_MINUTE;
}

/** An overdue check-in stays overdue when the clock is set back. */
export function isOverdue(checkIn: CheckIn, nowMs: number): boolean {
  return (
    checkIn.state === 'overdue' ||
    (checkIn.state === 'active' && nowMs >= getOverdueAtMs(checkIn))
  );
}

/** Counts from `nowMs` once back-by has passed, so that the result is in the future. */
export function computeExtendedBackByMs(
  checkIn: CheckIn,
  extensionMs: number,
  nowMs: number,
): number {
  return truncateToMinute(Math.max(getBackByMs(checkIn), nowMs) + extensionMs);
}

/** Returns the message for the user, or null when `backByMs` is valid. */
export function validateBackBy(backByMs: number, nowMs: number): string | null {
  if (backByMs <= nowMs) {
    return 'That time has passed. Choose a later one.';
  }
  if (backByMs > nowMs + MAX_DURATION_DAYS * MS_PER_DAY) {
    return `Choose a time within ${MAX_DURATION_DAYS} days.`;
  }
  return null;
}

/** Returns the message for the user, or null when `note` is valid. */
export function validateNote(note: string): string | null {
  return note.trim().length > MAX_NOTE_LENGTH
    ? `Use ${MAX_NOTE_LENGTH} characters or fewer.`
    : null;
}

export function toCheckInFix(fix: LocationFix): CheckInFix {
  const { lat, lon, accuracyM, altM, timeMs } = fix;
  return { lat, lon, accuracyM, altM, t: toIsoString(timeMs) };
}

export function toLocationFix({ t, ...fix }: CheckInFix): LocationFix {
  return {
    ...fix,
    timeMs: Date.parse(t),
    altAccuracyM: null,
    speedMps: null,
    courseDeg: null,
  };
}

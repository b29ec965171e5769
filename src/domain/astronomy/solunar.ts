import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import type { DayEvents } from './dayEvents';
import { SYNODIC_MONTH_DAYS } from './moonPhase';

export const MAX_SOLUNAR_RATING = 4;
export const PERIOD_DURATIONS_MS = {
  major: 2 * MS_PER_HOUR,
  minor: MS_PER_HOUR,
};

const SUN_EVENT_TOLERANCE_MS = 30 * MS_PER_MINUTE;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface SolunarPeriod extends TimeInterval {
  kind: keyof typeof PERIOD_DURATIONS_MS;
}

function createPeriods(
  kind: SolunarPeriod['kind'],
  centerTimesMs: readonly number[],
): SolunarPeriod[] {
  const halfDurationMs = PERIOD_DURATIONS_MS[kind] / 2;
  return centerTimesMs.map((timeMs) => ({
    kind,
    startMs: timeMs - halfDurationMs,
    endMs: timeMs + halfDurationMs,
  }));
}

/** The periods that overlap `day`, unclipped and in order of their start. */
export function computeSolunarPeriods(
  events: DayEvents,
  day: TimeInterval,
): SolunarPeriod[] {
  return [
    ...createPeriods('major', [
      ...events.moonTransit,
      ...events.moonAntiTransit,
    ]),
    ...createPeriods('minor', [...events.moonrise, ...events.moonset]),
  ]
    .filter(({ startMs, endMs }) => endMs > day.startMs && startMs < day.endMs)
    .sort((first, second) => first.startMs - second.startMs);
}

/** From 1 to `MAX_SOLUNAR_RATING`: 1, plus 1 for each condition that holds. */
export function computeSolunarRating(
  cycleFraction: number,
  periods: readonly SolunarPeriod[],
  sunEventTimesMs: readonly number[],
): number {
  const nearestNewOrFullFraction = Math.round(cycleFraction * 2) / 2;
  const daysFromNewOrFull =
    Math.abs(cycleFraction - nearestNewOrFullFraction) * SYNODIC_MONTH_DAYS;
  const hasPeriodAtSunEvent = periods.some(({ startMs, endMs }) =>
    sunEventTimesMs.some(
      (timeMs) =>
        timeMs >= startMs - SUN_EVENT_TOLERANCE_MS &&
        timeMs <= endMs + SUN_EVENT_TOLERANCE_MS,
    ),
  );
  const conditions = [
    daysFromNewOrFull <= 4,
    daysFromNewOrFull <= 2,
    hasPeriodAtSunEvent,
  ];
  return 1 + conditions.filter(Boolean).length;
}

import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import type { LatLon } from '../geodesy/LatLon';
import {
  computeLightPhase,
  computeSunEvents,
  type LightPhase,
} from './sunEvents';

/** Longer than a day, because successive sunsets can be over 24 hours apart. */
const SEARCH_DURATION_MS = 30 * MS_PER_HOUR;

/** A time is null when that event does not occur in the next 30 hours. */
export interface Daylight {
  phase: LightPhase;
  nextSunriseMs: number | null;
  nextSunsetMs: number | null;
  nextCivilDawnMs: number | null;
  nextCivilDuskMs: number | null;
}

export function computeDaylight(position: LatLon, nowMs: number): Daylight {
  const events = computeSunEvents(position, nowMs, nowMs + SEARCH_DURATION_MS);
  const nextEvents = {
    nextSunriseMs: events.sunrise[0] ?? null,
    nextSunsetMs: events.sunset[0] ?? null,
    nextCivilDawnMs: events.civilDawn[0] ?? null,
    nextCivilDuskMs: events.civilDusk[0] ?? null,
  };
  // At the instant of an event, rounding could give the phase that just ended.
  const sampleOffsetMs = Math.min(
    MS_PER_MINUTE,
    (getPhaseEndMs(nextEvents) - nowMs) / 2,
  );
  return {
    ...nextEvents,
    phase: computeLightPhase(position, nowMs + sampleOffsetMs),
  };
}

/** When the current phase ends, or Infinity in continuous day or night. */
export function getPhaseEndMs(daylight: Omit<Daylight, 'phase'>): number {
  return Math.min(
    daylight.nextSunriseMs ?? Infinity,
    daylight.nextSunsetMs ?? Infinity,
    daylight.nextCivilDawnMs ?? Infinity,
    daylight.nextCivilDuskMs ?? Infinity,
  );
}

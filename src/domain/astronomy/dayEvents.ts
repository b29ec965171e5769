import { getMoonTimes } from 'suncalc';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/timeConstants';
import type { LatLon } from '../geodesy/LatLon';
import { computeSunEvents, type SunEvents } from './sunEvents';

/**
 * suncalc returns only the first event of each kind in 24 hours, but at high
 * latitudes there can be two. There are never two in 12 hours.
 */
const MOON_WINDOW_MS = MS_PER_DAY / 2;

const MOON_EVENT_NAMES = [
  ['moonrise', 'rise'],
  ['moonset', 'set'],
  ['moonTransit', 'transit'],
  ['moonAntiTransit', 'lowerTransit'],
] as const;

/** Each array holds epoch milliseconds in ascending order and can be empty. */
interface MoonEvents {
  moonrise: number[];
  moonset: number[];
  moonTransit: number[];
  moonAntiTransit: number[];
}

export type DayEvents = SunEvents & MoonEvents;

/** suncalc searches from midnight, so this passes the UTC offset at which `startMs` is midnight. */
function findNextMoonTimes({ lat, lon }: LatLon, startMs: number) {
  const utcOffsetMinutes = -(startMs % MS_PER_DAY) / MS_PER_MINUTE;
  const noon = new Date(startMs + MS_PER_DAY / 2);
  return getMoonTimes(noon, lat, lon, utcOffsetMinutes);
}

function computeMoonEvents(
  position: LatLon,
  startMs: number,
  endMs: number,
): MoonEvents {
  const events: MoonEvents = {
    moonrise: [],
    moonset: [],
    moonTransit: [],
    moonAntiTransit: [],
  };
  for (
    let windowStartMs = startMs;
    windowStartMs < endMs;
    windowStartMs += MOON_WINDOW_MS
  ) {
    const windowEndMs = Math.min(windowStartMs + MOON_WINDOW_MS, endMs);
    const moonTimes = findNextMoonTimes(position, windowStartMs);
    for (const [eventName, suncalcName] of MOON_EVENT_NAMES) {
      const timeMs = moonTimes[suncalcName]?.getTime();
      if (
        timeMs !== undefined &&
        timeMs >= windowStartMs &&
        timeMs < windowEndMs
      ) {
        events[eventName].push(timeMs);
      }
    }
  }
  return events;
}

/**
 * Every solar and lunar event from `startMs` (inclusive) to `endMs` (exclusive).
 * `computeSunEvents` is much cheaper when the moon is not needed.
 */
export function computeDayEvents(
  position: LatLon,
  startMs: number,
  endMs: number,
): DayEvents {
  return {
    ...computeSunEvents(position, startMs, endMs),
    ...computeMoonEvents(position, startMs, endMs),
  };
}

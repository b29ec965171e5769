import { getMoonTimes, type MoonTimes } from 'suncalc';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../utils/timeConstants';
import type { LatLon } from '../geodesy/LatLon';
import { computeSunEvents, type SunEvents } from './sunEvents';

/**
 * suncalc returns one event of each kind per 24-hour window, but at high
 * latitudes there can be two. Overlapping windows find both.
 */
const MOON_WINDOW_STEP_MS = MS_PER_DAY / 2;

/** Results closer than this are one event, found in two windows. */
const DUPLICATE_TOLERANCE_MS = MS_PER_HOUR;

/** Each array holds epoch milliseconds in ascending order and can be empty. */
interface MoonEvents {
  moonrise: number[];
  moonset: number[];
  moonTransit: number[];
  moonAntiTransit: number[];
}

export type DayEvents = SunEvents & MoonEvents;

/** suncalc searches from midnight, so this passes the UTC offset at which `startMs` is midnight. */
function computeMoonWindow({ lat, lon }: LatLon, startMs: number) {
  const utcOffsetMinutes = -(startMs % MS_PER_DAY) / MS_PER_MINUTE;
  const noon = new Date(startMs + MS_PER_DAY / 2);
  return getMoonTimes(noon, lat, lon, utcOffsetMinutes);
}

function computeMoonEvents(
  position: LatLon,
  startMs: number,
  endMs: number,
): MoonEvents {
  const windows: MoonTimes[] = [];
  for (
    let windowStartMs = startMs - MOON_WINDOW_STEP_MS;
    windowStartMs < endMs;
    windowStartMs += MOON_WINDOW_STEP_MS
  ) {
    windows.push(computeMoonWindow(position, windowStartMs));
  }
  const selectTimes = (name: 'rise' | 'set' | 'transit' | 'lowerTransit') =>
    windows
      .flatMap((moonTimes) => moonTimes[name]?.getTime() ?? [])
      .sort((firstMs, secondMs) => firstMs - secondMs)
      .filter(
        (timeMs, index, timesMs) =>
          timeMs - (timesMs[index - 1] ?? -Infinity) > DUPLICATE_TOLERANCE_MS,
      )
      .filter((timeMs) => timeMs >= startMs && timeMs < endMs);

  return {
    moonrise: selectTimes('rise'),
    moonset: selectTimes('set'),
    moonTransit: selectTimes('transit'),
    moonAntiTransit: selectTimes('lowerTransit'),
  };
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

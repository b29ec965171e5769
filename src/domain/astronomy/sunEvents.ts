import {
  getPosition,
  getTimes,
  type SunTimeName,
  type SunTimes,
} from 'suncalc';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/timeConstants';
import type { LatLon } from '../geodesy/LatLon';

/** Geometric altitudes of the sun's centre. */
const SUNRISE_ALTITUDE_DEG = -0.833;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

/** suncalc adds this constant refraction to every altitude below the horizon. */
const HORIZON_REFRACTION_DEG = 0.48396;

/** The largest difference between apparent and mean solar time. */
const MAX_EQUATION_OF_TIME_MS = 17 * MS_PER_MINUTE;

/** `twilight` is civil twilight, when there is enough light to walk. */
export type LightPhase = 'day' | 'twilight' | 'night';

/** `alwaysAbove` is polar day and `alwaysBelow` is polar night. */
export type SunState = 'crosses' | 'alwaysAbove' | 'alwaysBelow';

/** Each array holds epoch milliseconds in ascending order and can be empty. */
export interface SunEvents {
  sunrise: number[];
  sunset: number[];
  civilDawn: number[];
  civilDusk: number[];
  sunState: SunState;
}

function computeSunAltitudeDeg({ lat, lon }: LatLon, timeMs: number): number {
  return (
    getPosition(new Date(timeMs), lat, lon).altitude - HORIZON_REFRACTION_DEG
  );
}

/** The altitude of the sun's upper limb, which is 0 at sunrise and sunset. */
export function computeSunHeightDeg(position: LatLon, timeMs: number): number {
  return computeSunAltitudeDeg(position, timeMs) - SUNRISE_ALTITUDE_DEG;
}

export function computeLightPhase(
  position: LatLon,
  timeMs: number,
): LightPhase {
  const altitudeDeg = computeSunAltitudeDeg(position, timeMs);
  if (altitudeDeg > SUNRISE_ALTITUDE_DEG) {
    return 'day';
  }
  return altitudeDeg > CIVIL_TWILIGHT_ALTITUDE_DEG ? 'twilight' : 'night';
}

/** A solar day has at most one event of each kind, unlike a calendar day. */
function computeSolarDays(
  { lat, lon }: LatLon,
  startMs: number,
  endMs: number,
): SunTimes[] {
  const solarOffsetMs = (lon / 360) * MS_PER_DAY;
  const getDayIndex = (timeMs: number) =>
    Math.floor((timeMs + solarOffsetMs) / MS_PER_DAY);
  const firstDayIndex = getDayIndex(startMs - MAX_EQUATION_OF_TIME_MS);
  const lastDayIndex = getDayIndex(endMs + MAX_EQUATION_OF_TIME_MS);
  const solarDays: SunTimes[] = [];
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
    const meanNoonMs = (dayIndex + 0.5) * MS_PER_DAY - solarOffsetMs;
    solarDays.push(getTimes(new Date(meanNoonMs), lat, lon));
  }
  return solarDays;
}

function validateArguments(
  { lat, lon }: LatLon,
  startMs: number,
  endMs: number,
): void {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(
      `position must be within ±90, ±180, received ${lat}, ${lon}`,
    );
  }
  if (!Number.isFinite(endMs - startMs) || endMs < startMs) {
    throw new RangeError(
      `startMs and endMs must be finite and ascending, received ${startMs} and ${endMs}`,
    );
  }
}

/** Every solar event from `startMs` (inclusive) to `endMs` (exclusive), at sea level. */
export function computeSunEvents(
  position: LatLon,
  startMs: number,
  endMs: number,
): SunEvents {
  validateArguments(position, startMs, endMs);
  const solarDays = computeSolarDays(position, startMs, endMs);
  const selectTimes = (name: SunTimeName) =>
    solarDays
      .flatMap((solarDay) => solarDay[name]?.getTime() ?? [])
      .filter((timeMs) => timeMs >= startMs && timeMs < endMs);

  const sunrise = selectTimes('sunrise');
  const sunset = selectTimes('sunset');
  const polarState =
    computeLightPhase(position, startMs) === 'day'
      ? 'alwaysAbove'
      : 'alwaysBelow';
  return {
    sunrise,
    sunset,
    civilDawn: selectTimes('dawn'),
    civilDusk: selectTimes('dusk'),
    sunState: sunrise.length + sunset.length > 0 ? 'crosses' : polarState,
  };
}

import dayjs from 'dayjs';
import type { LatLon } from '../geodesy/LatLon';
import { computeDayEvents } from './dayEvents';
import { computeMoonPhase, findNextPhaseMs, type MoonPhase } from './moonPhase';
import {
  computeSolunarPeriods,
  computeSolunarRating,
  PERIOD_DURATIONS_MS,
  type SolunarPeriod,
  type TimeInterval,
} from './solunar';
import {
  computeLightPhase,
  computeSunEvents,
  type SunEvents,
} from './sunEvents';

/** One calendar day in the phone's time zone, which is not always 24 hours. */
export interface Almanac extends TimeInterval, SunEvents {
  position: LatLon;
  /** When the sun is up. There are two when it sets after midnight. */
  daylightIntervals: TimeInterval[];
  daylightDurationMs: number;
  moonrise: number[];
  moonset: number[];
  moonPhase: MoonPhase;
  nextFullMoonMs: number;
  nextNewMoonMs: number;
  solunarPeriods: SolunarPeriod[];
  solunarRating: number;
}

function computeDaylightIntervals(
  position: LatLon,
  day: TimeInterval,
  sunEventTimesMs: readonly number[],
): TimeInterval[] {
  return [day.startMs, ...sunEventTimesMs]
    .sort((firstMs, secondMs) => firstMs - secondMs)
    .map((startMs, index, boundariesMs) => ({
      startMs,
      endMs: boundariesMs[index + 1] ?? day.endMs,
    }))
    .filter(
      ({ startMs, endMs }) =>
        computeLightPhase(position, (startMs + endMs) / 2) === 'day',
    );
}

/** `dateMs` is any instant of the day. */
export function computeAlmanac(position: LatLon, dateMs: number): Almanac {
  const date = dayjs(dateMs);
  const startMs = date.startOf('day').valueOf();
  const endMs = date.add(1, 'day').startOf('day').valueOf();
  const day = { startMs, endMs };
  const isInDay = (timeMs: number) => timeMs >= startMs && timeMs < endMs;

  const sunEvents = computeSunEvents(position, startMs, endMs);
  const sunEventTimesMs = [...sunEvents.sunrise, ...sunEvents.sunset];
  const daylightIntervals = computeDaylightIntervals(
    position,
    day,
    sunEventTimesMs,
  );
  // A period centred on the previous or next day can extend into this one.
  const marginMs = PERIOD_DURATIONS_MS.major / 2;
  const events = computeDayEvents(
    position,
    startMs - marginMs,
    endMs + marginMs,
  );
  const solunarPeriods = computeSolunarPeriods(events, day);
  const moonPhase = computeMoonPhase(startMs, endMs);
  return {
    ...day,
    ...sunEvents,
    position,
    daylightIntervals,
    daylightDurationMs: daylightIntervals.reduce(
      (sumMs, interval) => sumMs + interval.endMs - interval.startMs,
      0,
    ),
    moonrise: events.moonrise.filter(isInDay),
    moonset: events.moonset.filter(isInDay),
    moonPhase,
    nextFullMoonMs: findNextPhaseMs('full', endMs),
    nextNewMoonMs: findNextPhaseMs('new', endMs),
    solunarPeriods,
    solunarRating: computeSolunarRating(
      moonPhase.cycleFraction,
      solunarPeriods,
      sunEventTimesMs,
    ),
  };
}

import type { Formatter } from '../../utils/Formatter';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/timeConstants';
import { formatDuration } from '../../utils/timeFormat';
import type { Daylight } from '../astronomy/daylight';
import type { Alert } from './alert';

/** From this duration the minutes are omitted, so that the title fits the footer. */
const WHOLE_HOURS_THRESHOLD_MS = 10 * MS_PER_HOUR;

const POLAR_NIGHT_TITLE = 'Sun does not rise';

type AlertText = Pick<Alert, 'title' | 'detail'>;

function formatCountdown(durationMs: number): string {
  const stepMs =
    durationMs >= WHOLE_HOURS_THRESHOLD_MS ? MS_PER_HOUR : MS_PER_MINUTE;
  return formatDuration(Math.max(1, Math.floor(durationMs / stepMs)) * stepMs);
}

/** Null when twilight lasts until the next sunrise. */
function getDuskBeforeSunriseMs({
  nextCivilDuskMs,
  nextSunriseMs,
}: Daylight): number | null {
  return (nextCivilDuskMs ?? Infinity) < (nextSunriseMs ?? Infinity)
    ? nextCivilDuskMs
    : null;
}

function describeDay(
  daylight: Daylight,
  nowMs: number,
  formatter: Formatter,
): AlertText {
  if (daylight.nextSunsetMs === null) {
    return { title: 'Sun does not set', detail: 'Daylight all night' };
  }
  const duskMs = getDuskBeforeSunriseMs(daylight);
  return {
    title: `Sunset in ${formatCountdown(daylight.nextSunsetMs - nowMs)}`,
    detail:
      duskMs === null
        ? 'Twilight all night'
        : `Dark at ${formatter.formatTime(duskMs)}`,
  };
}

function describeTwilight(
  daylight: Daylight,
  nowMs: number,
  formatter: Formatter,
): AlertText {
  const { nextSunriseMs } = daylight;
  const duskMs = getDuskBeforeSunriseMs(daylight);
  if (nextSunriseMs === null) {
    return {
      title: POLAR_NIGHT_TITLE,
      detail:
        duskMs === null
          ? 'Twilight all day'
          : `Dark at ${formatter.formatTime(duskMs)}`,
    };
  }
  const sunriseTime = formatter.formatTime(nextSunriseMs);
  if (duskMs === null) {
    return {
      title: `Sunrise in ${formatCountdown(nextSunriseMs - nowMs)}`,
      detail: `Twilight until ${sunriseTime}`,
    };
  }
  return {
    title: `Dark in ${formatCountdown(duskMs - nowMs)}`,
    detail: `Sunrise at ${sunriseTime}`,
  };
}

function describeNight(
  { nextSunriseMs, nextCivilDawnMs }: Daylight,
  nowMs: number,
  formatter: Formatter,
): AlertText {
  return {
    title:
      nextSunriseMs === null
        ? POLAR_NIGHT_TITLE
        : `Sunrise in ${formatCountdown(nextSunriseMs - nowMs)}`,
    detail:
      nextCivilDawnMs === null
        ? 'Dark all day'
        : `First light at ${formatter.formatTime(nextCivilDawnMs)}`,
  };
}

const PHASE_DESCRIBERS = {
  day: describeDay,
  twilight: describeTwilight,
  night: describeNight,
};

export function createDaylightAlert(
  daylight: Daylight,
  nowMs: number,
  formatter: Formatter,
): Alert {
  return {
    kind: 'daylight',
    severity: 'info',
    ...PHASE_DESCRIBERS[daylight.phase](daylight, nowMs, formatter),
  };
}

import type { Formatter } from '../../utils/Formatter';
import { MS_PER_MINUTE } from '../../utils/timeConstants';
import { formatDuration } from '../../utils/timeFormat';
import type { Daylight } from '../astronomy/daylight';

export interface DaylightMargin {
  /** The poorest light during the walk. */
  light: Daylight['phase'];
  title: string;
  detail: string;
}

function formatMargin(durationMs: number): string {
  return formatDuration(Math.max(MS_PER_MINUTE, durationMs));
}

/** Compares `arrivalMs` with the sunset and dusk of the current `daylight`. */
export function describeDaylightMargin(
  daylight: Daylight,
  arrivalMs: number,
  formatter: Formatter,
): DaylightMargin {
  const sunsetMs = daylight.nextSunsetMs ?? Infinity;
  const duskMs = daylight.nextCivilDuskMs ?? Infinity;

  if (daylight.phase === 'night') {
    return {
      light: 'night',
      title: 'Walking in the dark',
      detail:
        daylight.nextCivilDawnMs === null
          ? 'Allow extra time.'
          : `Allow extra time. First light at ${formatter.formatTime(daylight.nextCivilDawnMs)}.`,
    };
  }
  if (arrivalMs > duskMs) {
    return {
      light: 'night',
      title: `Arriving ${formatMargin(arrivalMs - duskMs)} after dark`,
      detail: `Dark at ${formatter.formatTime(duskMs)}. Get a light ready.`,
    };
  }
  if (duskMs === Infinity) {
    return {
      light: 'day',
      title: 'Light all the way',
      detail: 'It does not get dark here tonight.',
    };
  }
  // In evening twilight the next sunset is tomorrow's, which is after `duskMs`.
  if (arrivalMs > sunsetMs || sunsetMs > duskMs) {
    return {
      light: 'twilight',
      title: `Arriving ${formatMargin(duskMs - arrivalMs)} before dark`,
      detail: `The sun will be down. Dark at ${formatter.formatTime(duskMs)}.`,
    };
  }
  return {
    light: 'day',
    title: `Arriving ${formatMargin(sunsetMs - arrivalMs)} before sunset`,
    detail: `Sunset at ${formatter.formatTime(sunsetMs)}. Rests are not counted.`,
  };
}

import { getElement } from '../../utils/arrays';
import { computeMedian } from '../../utils/numbers';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import type { PressureSample } from './PressureSample';

export const MAX_LEVEL_CHANGE_M = 20;

/** Faster than the approach of a hurricane, and equal to climbing 50 m an hour. */
const MAX_WEATHER_FALL_HPA_PER_HOUR = 6;
const MIN_MEASURABLE_RISE_M = 5;

type LocatedSample = PressureSample & { altM: number };

/** Detects a climb of 30 m that GPS error reduces to less than `MAX_LEVEL_CHANGE_M`. */
function isClimb(from: LocatedSample, to: LocatedSample): boolean {
  const durationH = (to.timeMs - from.timeMs) / MS_PER_HOUR;
  return (
    to.altM - from.altM >= MIN_MEASURABLE_RISE_M &&
    (from.hPa - to.hPa) / durationH > MAX_WEATHER_FALL_HPA_PER_HOUR
  );
}

/**
 * True unless the known altitudes show a change. Intermediate samples are
 * compared with the median, because the range of noisy values grows with their count.
 */
export function isLevel(samples: readonly PressureSample[]): boolean {
  const located = samples.filter(
    (sample): sample is LocatedSample => sample.altM !== null,
  );
  if (located.length === 0) {
    return true;
  }
  const medianAltM = computeMedian(located.map(({ altM }) => altM));
  const netChangeM =
    getElement(located, located.length - 1).altM - getElement(located, 0).altM;
  const hasOutlyingAltitude = located.some(
    ({ altM }) => Math.abs(altM - medianAltM) >= MAX_LEVEL_CHANGE_M,
  );
  const hasClimb = located
    .slice(1)
    .some((sample, index) => isClimb(getElement(located, index), sample));
  return (
    Math.abs(netChangeM) < MAX_LEVEL_CHANGE_M &&
    !hasOutlyingAltitude &&
    !hasClimb
  );
}

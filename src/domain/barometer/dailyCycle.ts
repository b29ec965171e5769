import { computeMedian } from '../../utils/numbers';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/timeConstants';
import { isLevel } from './isLevel';
import type { PressureSample } from './PressureSample';

const DAY_OFFSETS = [1, 2, 3, 4, 5, 6];
const MIN_COMPARED_DAY_COUNT = 2;
const TIME_TOLERANCE_MS = 15 * MS_PER_MINUTE;
const MIN_SIMILAR_FALL_RATIO = 2 / 3;

/** Returns null without level samples near both `startMs` and `endMs`. */
function measureFallHpa(
  samples: readonly PressureSample[],
  startMs: number,
  endMs: number,
): number | null {
  const findIndexNear = (targetMs: number) =>
    samples.findIndex(
      ({ timeMs }) => Math.abs(timeMs - targetMs) < TIME_TOLERANCE_MS,
    );
  const startIndex = findIndexNear(startMs);
  const endIndex = findIndexNear(endMs);
  const start = samples[startIndex];
  const end = samples[endIndex];
  return start && end && isLevel(samples.slice(startIndex, endIndex + 1))
    ? start.hPa - end.hPa
    : null;
}

/** True when earlier days fell about as much between the hours of `start` and `end`. */
export function matchesDailyCycle(
  samples: readonly PressureSample[],
  start: PressureSample,
  end: PressureSample,
): boolean {
  const earlierFallsHpa = DAY_OFFSETS.flatMap((dayOffset) => {
    const offsetMs = dayOffset * MS_PER_DAY;
    return (
      measureFallHpa(samples, start.timeMs - offsetMs, end.timeMs - offsetMs) ??
      []
    );
  });
  return (
    earlierFallsHpa.length >= MIN_COMPARED_DAY_COUNT &&
    computeMedian(earlierFallsHpa) >=
      MIN_SIMILAR_FALL_RATIO * (start.hPa - end.hPa)
  );
}

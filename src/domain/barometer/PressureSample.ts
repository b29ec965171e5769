import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/timeConstants';

export const SAMPLE_INTERVAL_MS = 15 * MS_PER_MINUTE;
export const SAMPLE_RETENTION_MS = 7 * MS_PER_DAY;

/** One late sample is not a gap. */
const MAX_CONTINUOUS_INTERVAL_MS = 2.5 * SAMPLE_INTERVAL_MS;

/** Every array of samples is in ascending order of `timeMs`. */
export interface PressureSample {
  timeMs: number;
  /** Station pressure, not reduced to sea level. */
  hPa: number;
  /** GPS altitude, independent of `hPa`. Null when unknown. */
  altM: number | null;
}

/** Drops expired samples, and later ones left by a clock that was set back. */
export function appendSample(
  samples: readonly PressureSample[],
  newSample: PressureSample,
): PressureSample[] {
  const retainedSamples = samples.filter(({ timeMs }) => {
    const ageMs = newSample.timeMs - timeMs;
    return ageMs > 0 && ageMs <= SAMPLE_RETENTION_MS;
  });
  return [...retainedSamples, newSample];
}

export function splitAtGaps(
  samples: readonly PressureSample[],
): PressureSample[][] {
  const segments: PressureSample[][] = [];
  let segment: PressureSample[] = [];
  let previousTimeMs = -Infinity;
  for (const sample of samples) {
    if (sample.timeMs - previousTimeMs > MAX_CONTINUOUS_INTERVAL_MS) {
      segment = [];
      segments.push(segment);
    }
    segment.push(sample);
    previousTimeMs = sample.timeMs;
  }
  return segments;
}

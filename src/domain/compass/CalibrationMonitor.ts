import type { OrientationSample } from './OrientationSample';

/** Relative to the modelled strength at the user's position. */
const MAX_STRENGTH_DEVIATION = 0.2;

/** The Earth's field is within this range everywhere on the surface. */
const MIN_EARTH_FIELD_UT = 20;
const MAX_EARTH_FIELD_UT = 70;

const DEBOUNCE_MS = 1000;

export type CalibrationState = 'good' | 'lowAccuracy' | 'interference';

function classifySample(
  { accuracy, fieldStrengthUt }: OrientationSample,
  expectedStrengthUt: number | null,
): CalibrationState {
  if (accuracy === 'unreliable' || accuracy === 'low') {
    return 'lowAccuracy';
  }
  const isStrengthNormal =
    expectedStrengthUt === null
      ? fieldStrengthUt >= MIN_EARTH_FIELD_UT &&
        fieldStrengthUt <= MAX_EARTH_FIELD_UT
      : Math.abs(fieldStrengthUt / expectedStrengthUt - 1) <=
        MAX_STRENGTH_DEVIATION;
  return isStrengthNormal ? 'good' : 'interference';
}

/**
 * Reports a fault at once and clears it only after a second without it, so
 * that a reading near a threshold does not make the warning flicker.
 */
export class CalibrationMonitor {
  private state: CalibrationState = 'good';
  private confirmedAtMs = 0;

  /** `expectedStrengthUt` is null when no position is known. `timeMs` must be monotonic. */
  addSample(
    sample: OrientationSample,
    expectedStrengthUt: number | null,
    timeMs: number,
  ): CalibrationState {
    const sampleState = classifySample(sample, expectedStrengthUt);
    if (
      this.state === 'good' ||
      this.state === sampleState ||
      timeMs - this.confirmedAtMs >= DEBOUNCE_MS
    ) {
      this.state = sampleState;
      this.confirmedAtMs = timeMs;
    }
    return this.state;
  }
}

import { interpolateRotation, type Quaternion } from './quaternion';

const TIME_CONSTANT_MS = 120;

/**
 * An exponential low-pass filter. It filters the rotation, not the heading, so
 * 359° to 0° is not a special case.
 */
export class AttitudeFilter {
  private previous: { attitude: Quaternion; timeMs: number } | null = null;

  /** Returns the filtered attitude. `timeMs` must be monotonic. */
  addSample(sample: Quaternion, timeMs: number): Quaternion {
    const previous = this.previous ?? { attitude: sample, timeMs };
    const fraction =
      1 - Math.exp((previous.timeMs - timeMs) / TIME_CONSTANT_MS);
    const attitude = interpolateRotation(previous.attitude, sample, fraction);
    this.previous = { attitude, timeMs };
    return attitude;
  }
}

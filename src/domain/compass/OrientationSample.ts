import type { Quaternion } from './quaternion';

/** The operating system's estimate of its magnetometer calibration. */
export type MagneticAccuracy = 'unreliable' | 'low' | 'medium' | 'high';

export interface OrientationSample {
  /**
   * Rotates device axes (x right, y to the top edge, z out of the screen) into
   * world axes (x east, y magnetic north, z up).
   */
  attitude: Quaternion;
  accuracy: MagneticAccuracy;
  /** Magnitude of the calibrated magnetic field in microteslas. */
  fieldStrengthUt: number;
}

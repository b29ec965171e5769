import type { Unsubscribe } from '../utils/EventEmitter';

export const FIRST_PRESSURE_TIMEOUT_MS = 10_000;

export type PressureError =
  /** The phone has no barometer. */
  | 'absent'
  /**
   * No first sample arrived, which is how iOS reports a denied motion
   * permission. The watch stays open, and samples may still follow.
   */
  | 'timeout';

export interface PressureSensor {
  /** Delivers station pressure about once a second, never synchronously. */
  watchPressure(
    onPressure: (pressureHpa: number) => void,
    onError: (error: PressureError) => void,
  ): Unsubscribe;
}

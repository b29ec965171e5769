import type { Clock } from '../../src/services/Clock';
import {
  FIRST_PRESSURE_TIMEOUT_MS,
  type PressureError,
  type PressureSensor,
} from '../../src/services/PressureSensor';
import { EventEmitter, type Unsubscribe } from '../../src/utils/EventEmitter';
import { startSampleTimer } from './startSampleTimer';

/** Longer than on a phone, so that simulating days stays cheap. */
const SAMPLE_INTERVAL_MS = 5000;

export class FakePressureSensor implements PressureSensor {
  isPresent = true;
  /** A new watch emits nothing and times out, as with motion access denied on iOS. */
  isStalled = false;
  /** The default is the standard atmosphere at the default fix's 812 m. */
  pressureHpa = 919.4;
  private readonly pressureChanges = new EventEmitter<void>();

  constructor(private readonly clock: Clock) {}

  get watchCount(): number {
    return this.pressureChanges.listenerCount;
  }

  watchPressure(
    onPressure: (pressureHpa: number) => void,
    onError: (error: PressureError) => void,
  ): Unsubscribe {
    const cancelTimeout = this.clock.setTimeout(
      () => onError('timeout'),
      FIRST_PRESSURE_TIMEOUT_MS,
    );
    const emitSample = () => {
      if (!this.isPresent) {
        stopWatch();
        onError('absent');
      } else if (!this.isStalled) {
        cancelTimeout();
        onPressure(this.pressureHpa);
      }
    };
    const unsubscribe = this.pressureChanges.subscribe(emitSample);
    const stopTimer = startSampleTimer(
      this.clock,
      SAMPLE_INTERVAL_MS,
      emitSample,
    );
    function stopWatch(): void {
      cancelTimeout();
      unsubscribe();
      stopTimer();
    }
    return stopWatch;
  }

  /** Emits at once. */
  setPressure(pressureHpa: number): void {
    this.pressureHpa = pressureHpa;
    this.pressureChanges.emit();
  }

  simulateProcessExit(): void {
    this.pressureChanges.removeAllListeners();
  }
}

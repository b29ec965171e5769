import {
  createAttitude,
  type AttitudeAngles,
} from '../../src/domain/compass/attitude';
import type {
  MagneticAccuracy,
  OrientationSample,
} from '../../src/domain/compass/OrientationSample';
import type { Clock } from '../../src/services/Clock';
import type { OrientationSensor } from '../../src/services/OrientationSensor';
import { EventEmitter, type Unsubscribe } from '../../src/utils/EventEmitter';
import { startSampleTimer } from './startSampleTimer';

/** Longer than on a phone, so that simulating hours stays cheap. */
const SAMPLE_INTERVAL_MS = 250;

/** A change to a public field applies from the next sample. */
export class FakeOrientationSensor implements OrientationSensor {
  isPresent = true;
  /** Simulates a sensor that stops delivering samples without an error. */
  isStalled = false;
  accuracy: MagneticAccuracy = 'high';
  /** The default is the Earth's field at `DEFAULT_POSITION`. */
  fieldStrengthUt = 50;
  /** `headingDeg` is magnetic. */
  angles: AttitudeAngles = { headingDeg: 0, pitchDeg: 0, rollDeg: 0 };
  private readonly attitudeChanges = new EventEmitter<void>();

  constructor(private readonly clock: Clock) {}

  get watchCount(): number {
    return this.attitudeChanges.listenerCount;
  }

  watchOrientation(
    onSample: (sample: OrientationSample) => void,
    onAbsent: () => void,
  ): Unsubscribe {
    const emitSample = () => {
      if (!this.isPresent) {
        stopWatch();
        onAbsent();
      } else if (!this.isStalled) {
        onSample({
          attitude: createAttitude(this.angles),
          accuracy: this.accuracy,
          fieldStrengthUt: this.fieldStrengthUt,
        });
      }
    };
    const unsubscribe = this.attitudeChanges.subscribe(emitSample);
    const stopTimer = startSampleTimer(
      this.clock,
      SAMPLE_INTERVAL_MS,
      emitSample,
    );
    function stopWatch(): void {
      unsubscribe();
      stopTimer();
    }
    return stopWatch;
  }

  /** Emits at once. The smoothed heading settles after 1 s of clock time. */
  setAttitude(angles: Partial<AttitudeAngles>): void {
    this.angles = { ...this.angles, ...angles };
    this.attitudeChanges.emit();
  }

  simulateProcessExit(): void {
    this.attitudeChanges.removeAllListeners();
  }
}

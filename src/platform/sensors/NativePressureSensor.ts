import { barometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { Clock } from '../../services/Clock';
import {
  FIRST_PRESSURE_TIMEOUT_MS,
  type PressureError,
  type PressureSensor,
} from '../../services/PressureSensor';
import type { Unsubscribe } from '../../utils/EventEmitter';

/** Android applies the interval when the sensor starts. iOS ignores it. */
const SAMPLE_INTERVAL_MS = 1000;

export class NativePressureSensor implements PressureSensor {
  constructor(private readonly clock: Clock) {}

  watchPressure(
    onPressure: (pressureHpa: number) => void,
    onError: (error: PressureError) => void,
  ): Unsubscribe {
    const cancelTimeout = this.clock.setTimeout(
      () => onError('timeout'),
      FIRST_PRESSURE_TIMEOUT_MS,
    );
    setUpdateIntervalForType('barometer', SAMPLE_INTERVAL_MS);
    const subscription = barometer.subscribe({
      next: ({ pressure }) => {
        if (Number.isFinite(pressure) && pressure > 0) {
          cancelTimeout();
          onPressure(pressure);
        }
      },
      error: () => {
        cancelTimeout();
        onError('absent');
      },
    });
    return () => {
      cancelTimeout();
      subscription.unsubscribe();
    };
  }
}

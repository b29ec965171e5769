import type { Clock } from '../../services/Clock';
import {
  FIRST_PRESSURE_TIMEOUT_MS,
  type PressureError,
  type PressureSensor,
} from '../../services/PressureSensor';
import type { Unsubscribe } from '../../utils/EventEmitter';
import { watchSensor } from './watchSensor';

/** Android only. The interval is fixed on iOS. */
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
    const stopSensor = watchSensor(
      'barometer',
      SAMPLE_INTERVAL_MS,
      ({ pressure }) => {
        if (Number.isFinite(pressure) && pressure > 0) {
          cancelTimeout();
          onPressure(pressure);
        }
      },
      () => {
        cancelTimeout();
        onError('absent');
      },
    );
    return () => {
      cancelTimeout();
      stopSensor();
    };
  }
}

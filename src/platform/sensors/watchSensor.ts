import sensors, {
  setUpdateIntervalForType,
  type BarometerData,
  type OrientationData,
  type SensorData,
} from 'react-native-sensors';
import type { Unsubscribe } from '../../utils/EventEmitter';

interface SensorEvents {
  accelerometer: SensorData;
  barometer: BarometerData;
  magnetometer: SensorData;
  orientation: OrientationData;
}

const OBSERVABLES: {
  [Type in keyof SensorEvents]: {
    subscribe(observer: {
      next(event: SensorEvents[Type]): void;
      error(): void;
    }): { unsubscribe(): void };
  };
} = sensors;

/** Neither callback is called synchronously, or after the watch is stopped. */
export function watchSensor<Type extends keyof SensorEvents>(
  type: Type,
  intervalMs: number,
  onEvent: (event: SensorEvents[Type]) => void,
  onAbsent: () => void,
): Unsubscribe {
  let isStopped = false;

  // The library replays its error synchronously to every later subscriber.
  async function handleError(): Promise<void> {
    await Promise.resolve();
    if (!isStopped) {
      onAbsent();
    }
  }

  // Android applies the interval only when the sensor starts.
  setUpdateIntervalForType(type, intervalMs);
  const subscription = OBSERVABLES[type].subscribe({
    next: onEvent,
    error: handleError,
  });
  return () => {
    isStopped = true;
    subscription.unsubscribe();
  };
}

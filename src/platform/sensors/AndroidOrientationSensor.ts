import type { SensorData } from 'react-native-sensors';
import { computeAttitudeFromVectors } from '../../domain/compass/attitude';
import type { OrientationSample } from '../../domain/compass/OrientationSample';
import {
  createRotation,
  multiplyQuaternions,
  type Quaternion,
} from '../../domain/compass/quaternion';
import { computeMagnitude, Z_AXIS } from '../../domain/compass/vector';
import type { OrientationSensor } from '../../services/OrientationSensor';
import type { Unsubscribe } from '../../utils/EventEmitter';
import NativeDisplay from '../specs/NativeDisplay';
import {
  ORIENTATION_INTERVAL_MS,
  parseAccuracy,
  parseQuaternion,
} from './orientationEvents';
import { watchSensor } from './watchSensor';

/** Without magnetometer events the heading drifts, or in the fallback freezes. */
const MAX_FIELD_AGE_MS = 1000;

/**
 * The rotation vector, or the accelerometer and magnetometer on a phone that
 * lacks it. Accuracy and field strength always come from the magnetometer.
 */
export class AndroidOrientationSensor implements OrientationSensor {
  watchOrientation(
    onSample: (sample: OrientationSample) => void,
    onAbsent: () => void,
  ): Unsubscribe {
    let field: SensorData | null = null;

    function emitSample(attitude: Quaternion | null, timeMs: number): void {
      if (
        attitude !== null &&
        field !== null &&
        timeMs - field.timestamp <= MAX_FIELD_AGE_MS
      ) {
        onSample({
          attitude: alignWithScreen(attitude),
          accuracy: parseAccuracy(field.accuracy),
          fieldStrengthUt: computeMagnitude(field),
        });
      }
    }

    function handleAcceleration(event: SensorData): void {
      if (field !== null) {
        emitSample(computeAttitudeFromVectors(event, field), event.timestamp);
      }
    }

    function startFallback(): void {
      subscriptions.push(
        watchSensor(
          'accelerometer',
          ORIENTATION_INTERVAL_MS,
          handleAcceleration,
          handleAbsence,
        ),
      );
    }

    function handleAbsence(): void {
      stopWatch();
      onAbsent();
    }

    function stopWatch(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    const subscriptions = [
      watchSensor(
        'magnetometer',
        ORIENTATION_INTERVAL_MS,
        (event) => {
          field = event;
        },
        handleAbsence,
      ),
      watchSensor(
        'orientation',
        ORIENTATION_INTERVAL_MS,
        (event) => emitSample(parseQuaternion(event), event.timestamp),
        startFallback,
      ),
    ];
    return stopWatch;
  }
}

/** Sensor axes follow the natural orientation, which is landscape on some tablets and foldables. */
function alignWithScreen(attitude: Quaternion): Quaternion {
  const rotationDeg = NativeDisplay?.getRotationDeg() ?? 0;
  return multiplyQuaternions(attitude, createRotation(Z_AXIS, -rotationDeg));
}

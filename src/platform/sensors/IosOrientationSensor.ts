import type { OrientationData } from 'react-native-sensors';
import { convertNorthWestUpAttitude } from '../../domain/compass/attitude';
import type { OrientationSample } from '../../domain/compass/OrientationSample';
import { computeMagnitude } from '../../domain/compass/vector';
import type { OrientationSensor } from '../../services/OrientationSensor';
import type { Unsubscribe } from '../../utils/EventEmitter';
import {
  ORIENTATION_INTERVAL_MS,
  parseAccuracy,
  parseQuaternion,
} from './orientationEvents';
import { watchSensor } from './watchSensor';

/**
 * Core Motion's device motion. The library's patch adds the north reference and
 * `magneticField`, so an event without that field has an arbitrary yaw.
 */
export class IosOrientationSensor implements OrientationSensor {
  watchOrientation(
    onSample: (sample: OrientationSample) => void,
    onAbsent: () => void,
  ): Unsubscribe {
    function handleEvent(event: OrientationData): void {
      const attitude = parseQuaternion(event);
      if (attitude !== null && event.magneticField !== undefined) {
        onSample({
          attitude: convertNorthWestUpAttitude(attitude),
          // CMMagneticFieldCalibrationAccuracy ranges from -1 to 2.
          accuracy: parseAccuracy(event.magneticField.accuracy + 1),
          fieldStrengthUt: computeMagnitude(event.magneticField),
        });
      }
    }

    return watchSensor(
      'orientation',
      ORIENTATION_INTERVAL_MS,
      handleEvent,
      onAbsent,
    );
  }
}

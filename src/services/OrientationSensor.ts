import type { OrientationSample } from '../domain/compass/OrientationSample';
import type { Unsubscribe } from '../utils/EventEmitter';

export interface OrientationSensor {
  /**
   * Delivers about 30 samples a second, or calls `onAbsent` once when the phone
   * cannot sense north. `HeadingStore` is the only caller.
   */
  watchOrientation(
    onSample: (sample: OrientationSample) => void,
    onAbsent: () => void,
  ): Unsubscribe;
}

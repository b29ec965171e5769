import type { LocationFix } from '../domain/geodesy/LocationFix';
import type { Unsubscribe } from '../utils/EventEmitter';

export type LocationAccuracy = 'high' | 'low';

/** A temporary loss of signal is not an error: the fix turns stale. */
export type LocationError = 'permissionDenied' | 'servicesOff';

export interface LocationSource {
  /**
   * `LocationStore` is the only caller and keeps at most one watch. At low
   * accuracy it needs an event after `idleIntervalMs`, to wake the process.
   */
  watchPosition(
    accuracy: LocationAccuracy,
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
    idleIntervalMs: number,
  ): Unsubscribe;
}

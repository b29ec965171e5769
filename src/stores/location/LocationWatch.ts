import {
  isValidFix,
  MAX_ACCURACY_M,
  type LocationFix,
} from '../../domain/geodesy/LocationFix';
import type {
  LocationAccuracy,
  LocationError,
} from '../../services/LocationSource';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../utils/EventEmitter';

/** Allows for a receiver's cold start with no assistance data. */
export const ACQUISITION_TIMEOUT_MS = 90_000;
export const WATCH_RETRY_DELAY_MS = 10_000;

/** A receiver first replays its cached fix, which must not end the acquisition. */
const MAX_ACQUIRED_FIX_AGE_MS = 15_000;

/**
 * The app's single position watch. With an interval it idles at low power,
 * which keeps the process alive, and switches to high accuracy for each fix.
 */
export class LocationWatch {
  private intervalMs: number | null = null;
  private accuracy: LocationAccuracy = 'high';
  private nextAcquisitionMs = 0;
  private stopWatch: Unsubscribe | null = null;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'location'>,
    private readonly onFix: (fix: LocationFix) => void,
    private readonly onError: (error: LocationError) => void,
  ) {}

  /** An `intervalMs` of 0 is continuous, and null stops the watch. */
  configure(intervalMs: number | null): void {
    this.intervalMs = intervalMs;
    this.restartWatch('high');
  }

  private restartWatch(accuracy: LocationAccuracy): void {
    this.stopWatch?.();
    this.cancelTimer?.();
    if (this.intervalMs === null) {
      return;
    }
    this.accuracy = accuracy;
    if (accuracy === 'low') {
      this.nextAcquisitionMs = this.services.clock.getNowMs() + this.intervalMs;
      this.scheduleRestart('high', this.intervalMs);
    } else if (this.intervalMs > 0) {
      this.scheduleRestart('low', ACQUISITION_TIMEOUT_MS);
    }
    this.stopWatch = this.services.location.watchPosition(
      accuracy,
      (fix) => this.handleFix(fix),
      (error) => this.handleError(error),
      this.intervalMs,
    );
  }

  private scheduleRestart(accuracy: LocationAccuracy, delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.services.clock.setTimeout(
      () => this.restartWatch(accuracy),
      delayMs,
    );
  }

  private handleFix(fix: LocationFix): void {
    if (!isValidFix(fix)) {
      return;
    }
    const nowMs = this.services.clock.getNowMs();
    if (this.accuracy === 'low') {
      // A coarse fix is discarded. Its event substitutes for a suspended timer.
      if (nowMs >= this.nextAcquisitionMs) {
        this.restartWatch('high');
      }
      return;
    }
    const isAcquired =
      fix.accuracyM <= MAX_ACCURACY_M &&
      nowMs - fix.timeMs <= MAX_ACQUIRED_FIX_AGE_MS;
    if (this.intervalMs !== 0 && isAcquired) {
      this.restartWatch('low');
    }
    this.onFix(fix);
  }

  private handleError(error: LocationError): void {
    // A watch that started with no provider never recovers by itself.
    this.scheduleRestart('high', WATCH_RETRY_DELAY_MS);
    this.onError(error);
  }
}

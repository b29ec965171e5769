import { reaction } from 'mobx';
import {
  hasUsableAltitude,
  resolveAltitude,
  type AltitudeReference,
} from '../../domain/barometer/gpsAltitude';
import { SAMPLE_INTERVAL_MS } from '../../domain/barometer/PressureSample';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import type { Unsubscribe } from '../../utils/EventEmitter';
import type { AppStores } from '../AppStores';

/** Without a usable fix in this time, the sample's altitude is unknown. */
const ALTITUDE_TIMEOUT_MS = 60_000;

/** A car on a mountain road climbs 8 m in this time. */
const MAX_PAIRED_FIX_AGE_MS = 5000;
const MEDIAN_WINDOW_MS = 30_000;

type Dependencies = Pick<
  AppStores,
  | 'services'
  | 'device'
  | 'entitlement'
  | 'location'
  | 'permissions'
  | 'pressure'
  | 'recording'
>;

interface Measurement {
  deadlineMs: number;
  subscriptions: Unsubscribe[];
}

/**
 * Pairs a pressure reading with a GPS altitude every 15 minutes, while the app
 * is open or a trip records. It holds the two sensors only during a measurement.
 */
export class PressureSampler {
  private recentFixes: (LocationFix & AltitudeReference)[] = [];
  private measurement: Measurement | null = null;
  private lastFailureMs = -Infinity;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly stores: Dependencies) {}

  /** Deferred, so that the sensors do not compete with the launch. */
  async runMaintenance(): Promise<void> {
    const { device, entitlement, location, pressure, recording, services } =
      this.stores;
    // Timers can be suspended in the background, so sensor events also drive it.
    location.subscribeToFixes((fix) => this.handleFix(fix));
    reaction(
      () => [
        device.isForeground,
        recording.isRecording,
        entitlement.entitlement,
        pressure.watch.isAllowed,
        pressure.watch.error,
        pressure.watch.getPressureHpa(services.clock.getNowMs()),
      ],
      () => this.updateSampling(),
      { fireImmediately: true },
    );
  }

  private get isEnabled(): boolean {
    const { device, entitlement, pressure, recording } = this.stores;
    return (
      (device.isForeground || recording.isRecording) &&
      pressure.watch.isAllowed &&
      pressure.watch.error !== 'absent' &&
      entitlement.hasPro
    );
  }

  private handleFix(fix: LocationFix): void {
    if (hasUsableAltitude(fix)) {
      this.recentFixes = this.recentFixes
        .filter(
          ({ timeMs }) => Math.abs(fix.timeMs - timeMs) <= MEDIAN_WINDOW_MS,
        )
        .concat(fix);
    }
    this.updateSampling();
  }

  private updateSampling(): void {
    const { clock } = this.stores.services;
    if (!this.isEnabled) {
      this.endMeasurement();
      this.cancelTimer?.();
      return;
    }
    const nowMs = clock.getNowMs();
    if (nowMs >= this.getDueMs(nowMs)) {
      this.advanceMeasurement(nowMs);
    } else {
      this.endMeasurement();
    }
    this.cancelTimer?.();
    this.cancelTimer = clock.setTimeout(
      () => this.updateSampling(),
      (this.measurement?.deadlineMs ?? this.getDueMs(nowMs)) - nowMs,
    );
  }

  /** Ignores an attempt in the future, left by a clock that was set back. */
  private getDueMs(nowMs: number): number {
    const lastSampleMs = this.stores.pressure.latestSample?.timeMs ?? -Infinity;
    const attemptTimesMs = [lastSampleMs, this.lastFailureMs].filter(
      (timeMs) => timeMs <= nowMs,
    );
    return Math.max(...attemptTimesMs) + SAMPLE_INTERVAL_MS;
  }

  private advanceMeasurement(nowMs: number): void {
    const { permissions, pressure } = this.stores;
    const pressureHpa = pressure.watch.getPressureHpa(nowMs);
    const altitude = this.getAltitude(nowMs);
    const hasTimedOut = nowMs >= (this.measurement?.deadlineMs ?? Infinity);
    const isAltitudePending =
      altitude === null &&
      !hasTimedOut &&
      permissions.getStatus('location') === 'granted';

    if (pressureHpa !== null && !isAltitudePending) {
      pressure.addSample(pressureHpa, altitude);
      this.endMeasurement();
    } else if (hasTimedOut) {
      this.lastFailureMs = nowMs;
      this.endMeasurement();
    } else if (this.measurement === null) {
      this.beginMeasurement(nowMs);
    }
  }

  private getAltitude(nowMs: number): AltitudeReference | null {
    const hasCurrentFix = this.recentFixes.some(
      ({ timeMs }) => Math.abs(nowMs - timeMs) <= MAX_PAIRED_FIX_AGE_MS,
    );
    return hasCurrentFix
      ? resolveAltitude(
          this.recentFixes,
          this.stores.pressure.altitudeReference,
        )
      : null;
  }

  private beginMeasurement(nowMs: number): void {
    const { location, pressure } = this.stores;
    this.measurement = {
      deadlineMs: nowMs + ALTITUDE_TIMEOUT_MS,
      subscriptions: [
        pressure.watch.resource.acquire(),
        location.acquire('pressureSample'),
      ],
    };
  }

  private endMeasurement(): void {
    const subscriptions = this.measurement?.subscriptions ?? [];
    this.measurement = null;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}

import type { LocationFix } from '../../src/domain/geodesy/LocationFix';
import type { Clock } from '../../src/services/Clock';
import type {
  LocationAccuracy,
  LocationError,
  LocationSource,
} from '../../src/services/LocationSource';
import type { Unsubscribe } from '../../src/utils/EventEmitter';
import { DEFAULT_TIME_MS } from './FakeClock';

/** In the Cumberland Mountains, Tennessee. */
export const DEFAULT_POSITION = { lat: 36.49569, lon: -84.25619 };

export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...DEFAULT_POSITION,
    accuracyM: 4,
    timeMs: DEFAULT_TIME_MS,
    altM: 812,
    altAccuracyM: 9,
    speedMps: null,
    courseDeg: null,
    ...overrides,
  };
}

interface Watch {
  accuracy: LocationAccuracy;
  onFix: (fix: LocationFix) => void;
  onError: (error: LocationError) => void;
}

export class FakeLocationSource implements LocationSource {
  areServicesEnabled = true;
  private watch: Watch | null = null;

  constructor(private readonly clock: Clock) {}

  /** Null when no watch is running. */
  get activeAccuracy(): LocationAccuracy | null {
    return this.watch?.accuracy ?? null;
  }

  watchPosition(
    accuracy: LocationAccuracy,
    onFix: Watch['onFix'],
    onError: Watch['onError'],
  ): Unsubscribe {
    if (this.watch !== null) {
      throw new Error(
        'watchPosition was called while another watch is running',
      );
    }
    const watch = { accuracy, onFix, onError };
    this.watch = watch;
    this.setServicesEnabled(this.areServicesEnabled);
    return () => {
      if (this.watch === watch) {
        this.watch = null;
      }
    };
  }

  /** Delivers a fix stamped with the current time, if a watch is running. */
  emitFix(overrides: Partial<LocationFix> = {}): void {
    if (this.areServicesEnabled) {
      this.watch?.onFix(
        createFix({ timeMs: this.clock.getNowMs(), ...overrides }),
      );
    }
  }

  setServicesEnabled(areServicesEnabled: boolean): void {
    this.areServicesEnabled = areServicesEnabled;
    if (!areServicesEnabled) {
      this.watch?.onError('servicesOff');
    }
  }

  simulateProcessExit(): void {
    this.watch = null;
  }
}

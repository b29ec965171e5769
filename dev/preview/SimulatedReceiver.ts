import { computeStandardPressureHpa } from '../../src/domain/barometer/barometricAltitude';
import type { LocationFix } from '../../src/domain/geodesy/LocationFix';
import type { Unsubscribe } from '../../src/utils/EventEmitter';
import { MS_PER_SECOND } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFix } from '../fakes/FakeLocationSource';

export type ReplayPoint = Pick<LocationFix, 'lat' | 'lon' | 'altM' | 'timeMs'>;

/** Emits `fix` once per second, or a track's points at their recorded intervals. */
export class SimulatedReceiver {
  hasSignal = true;
  fix = createFix();
  replayPoints: readonly ReplayPoint[] = [];
  replayedPointCount = 0;
  /** The clock's speed during a replay. */
  replaySpeed = 60;
  private isReplayPaused = false;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly services: Pick<
      FakeServices,
      'clock' | 'location' | 'pressure'
    >,
  ) {}

  get hasReplayPointsLeft(): boolean {
    return this.replayedPointCount < this.replayPoints.length;
  }

  get isReplaying(): boolean {
    return this.hasReplayPointsLeft && !this.isReplayPaused;
  }

  /** A process exit clears the clock's timers, so call this after every launch. */
  start(): void {
    this.scheduleFix(0);
  }

  /** Moves to the first point, and waits there for `setReplayPaused(false)`. */
  loadReplay(points: readonly ReplayPoint[]): void {
    this.replayPoints = points;
    this.replayedPointCount = 0;
    this.fix = createFix({ accuracyM: this.fix.accuracyM, ...points[0] });
    this.matchPressureToFix();
    this.setReplayPaused(true);
  }

  setReplayPaused(isPaused: boolean): void {
    this.isReplayPaused = isPaused;
    this.scheduleFix(MS_PER_SECOND);
  }

  private scheduleFix(delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.services.clock.setTimeout(
      () => this.emitFix(),
      delayMs,
    );
  }

  private emitFix(): void {
    const { clock, location } = this.services;
    this.scheduleFix(this.isReplaying ? this.advanceReplay() : MS_PER_SECOND);
    if (this.hasSignal) {
      location.emitFix({ ...this.fix, timeMs: clock.getNowMs() });
    }
  }

  /** The odometer takes its gain from the barometer. */
  private matchPressureToFix(): void {
    if (this.fix.altM !== null) {
      this.services.pressure.setPressure(
        computeStandardPressureHpa(this.fix.altM),
      );
    }
  }

  /** Moves to the next point and returns the delay until the one after it. */
  private advanceReplay(): number {
    this.fix = { ...this.fix, ...this.replayPoints[this.replayedPointCount] };
    this.replayedPointCount += 1;
    this.matchPressureToFix();
    const nextPoint = this.replayPoints[this.replayedPointCount] ?? this.fix;
    return Math.max(MS_PER_SECOND, nextPoint.timeMs - this.fix.timeMs);
  }
}

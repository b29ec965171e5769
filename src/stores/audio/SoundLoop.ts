import {
  getSoundDurationMs,
  getTrailingSilenceMs,
  type Sound,
} from '../../domain/sounds/sounds';
import type { Clock } from '../../services/Clock';
import type { Unsubscribe } from '../../utils/EventEmitter';

const STALL_CHECK_INTERVAL_MS = 600;

/** Counting checks, not elapsed time, keeps a blocked JS thread from looking like a stall. */
const STALL_CHECK_LIMIT = 3;

interface SoundLoopCallbacks {
  playFile(onProgress: (positionMs: number) => void): Promise<void>;
  onOriginChange(originMs: number): void;
  /** The loop has stopped. */
  onFailure(error: unknown): void;
}

/**
 * Repeats one file on a player that cannot loop. Each restart has an absolute
 * deadline and begins early, in the trailing silence, by the measured start
 * latency, so timing errors do not accumulate.
 */
export class SoundLoop {
  private readonly durationMs: number;
  private isStopped = false;
  private iterationIndex = 0;
  private deadlineOriginMs = 0;
  private requestMs = 0;
  private measuredStartMs = Infinity;
  private lastPositionMs = 0;
  private stallCheckCount = 0;
  private cancelRestart: Unsubscribe | null = null;
  private cancelStallCheck: Unsubscribe | null = null;

  constructor(
    private readonly sound: Sound,
    private readonly clock: Clock,
    private readonly callbacks: SoundLoopCallbacks,
  ) {
    this.durationMs = getSoundDurationMs(sound);
  }

  start(): void {
    void this.playIteration(0);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRestart?.();
    this.cancelStallCheck?.();
  }

  private async playIteration(index: number): Promise<void> {
    this.cancelStallCheck?.();
    this.iterationIndex = index;
    this.requestMs = this.clock.getMonotonicMs();
    this.measuredStartMs = Infinity;
    this.lastPositionMs = 0;
    try {
      await this.callbacks.playFile((positionMs) =>
        this.handleProgress(positionMs),
      );
    } catch (error) {
      this.reportFailure(error);
    }
    if (!this.isStopped) {
      this.scheduleStallCheck();
      this.setIterationStart(this.clock.getMonotonicMs());
    }
  }

  private handleProgress(positionMs: number): void {
    const startMs = this.clock.getMonotonicMs() - positionMs;
    // The previous iteration, and an interruption on iOS, report the end of the file.
    const isPlausible = startMs > this.requestMs - this.sound.cycleMs;
    if (this.isStopped || !isPlausible || positionMs <= this.lastPositionMs) {
      return;
    }
    this.lastPositionMs = positionMs;
    this.stallCheckCount = 0;
    // A report can only arrive late, so the earliest estimate is the best.
    const estimatedStartMs = Math.max(startMs, this.requestMs);
    if (estimatedStartMs < this.measuredStartMs) {
      this.measuredStartMs = estimatedStartMs;
      this.setIterationStart(estimatedStartMs);
    }
  }

  private setIterationStart(startMs: number): void {
    const silenceMs = getTrailingSilenceMs(this.sound);
    const leadMs = Math.min(startMs - this.requestMs, silenceMs);
    const originMs = startMs - this.iterationIndex * this.durationMs;
    // After a long delay, catching up would cut a tone short, so the deadlines move.
    const isTooLate = originMs - this.deadlineOriginMs + leadMs > silenceMs;
    if (this.iterationIndex === 0 || isTooLate) {
      this.deadlineOriginMs = originMs;
    }
    const nextIndex = this.iterationIndex + 1;
    const restartMs =
      this.deadlineOriginMs + nextIndex * this.durationMs - leadMs;
    this.cancelRestart?.();
    this.cancelRestart = this.clock.setTimeout(
      () => void this.playIteration(nextIndex),
      restartMs - this.clock.getMonotonicMs(),
    );
    this.callbacks.onOriginChange(originMs);
  }

  private scheduleStallCheck(): void {
    this.cancelStallCheck = this.clock.setTimeout(() => {
      this.stallCheckCount += 1;
      if (this.stallCheckCount < STALL_CHECK_LIMIT) {
        this.scheduleStallCheck();
      } else {
        this.reportFailure(
          new Error(`Playback stalled at positionMs ${this.lastPositionMs}`),
        );
      }
    }, STALL_CHECK_INTERVAL_MS);
  }

  private reportFailure(error: unknown): void {
    if (!this.isStopped) {
      this.stop();
      this.callbacks.onFailure(error);
    }
  }
}

import type { Clock } from '../services/Clock';

/**
 * Measures the time since its construction. The monotonic clock stops while the
 * phone sleeps and the wall clock can be set back, so the longer interval applies.
 */
export class Stopwatch {
  private readonly wallClockStartMs: number;
  private readonly monotonicStartMs: number;

  constructor(private readonly clock: Clock) {
    this.wallClockStartMs = clock.getNowMs();
    this.monotonicStartMs = clock.getMonotonicMs();
  }

  /** An observer passes `TimeStore.nowMs` as `nowMs`, to run again every second. */
  getElapsedMs(nowMs: number): number {
    return Math.max(
      nowMs - this.wallClockStartMs,
      Math.floor(this.clock.getMonotonicMs() - this.monotonicStartMs),
    );
  }
}

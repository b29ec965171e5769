import type { FakeClock } from '../fakes/FakeClock';

const TICK_INTERVAL_MS = 10;
/** Bounds the extra work of one tick, so that a high `speed` cannot freeze the page. */
const MAX_ACCELERATED_STEP_MS = 60_000;

/** Advances a `FakeClock` with real time. */
export class ClockDriver {
  /** Simulated seconds per real second. */
  speed = 1;
  private lastTickMs = performance.now();

  constructor(private readonly clock: FakeClock) {
    setInterval(() => void this.advanceClock(), TICK_INTERVAL_MS);
  }

  private advanceClock(): Promise<void> {
    const elapsedMs = Math.round(performance.now() - this.lastTickMs);
    this.lastTickMs += elapsedMs;
    const acceleratedMs = Math.min(
      elapsedMs * this.speed,
      MAX_ACCELERATED_STEP_MS,
    );
    return this.clock.advanceBy(Math.max(elapsedMs, acceleratedMs));
  }
}

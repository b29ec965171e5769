import type { FakeClock } from '../fakes/FakeClock';

const TICK_INTERVAL_MS = 10;
/** Bounds the work of one tick, so that a high speed cannot freeze the page. */
const MAX_ACCELERATED_STEP_MS = 30_000;

/** Advances `clock` by `getSpeed()` simulated seconds per real second. */
export function runClockInRealTime(
  clock: FakeClock,
  getSpeed: () => number,
): void {
  let lastTickMs = performance.now();
  setInterval(() => {
    const elapsedMs = Math.round(performance.now() - lastTickMs);
    lastTickMs += elapsedMs;
    const acceleratedMs = Math.min(
      elapsedMs * getSpeed(),
      MAX_ACCELERATED_STEP_MS,
    );
    void clock.advanceBy(Math.max(elapsedMs, acceleratedMs));
  }, TICK_INTERVAL_MS);
}

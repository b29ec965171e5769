import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../utils/EventEmitter';

/** Calls `poll` at once and then every `intervalMs`. `poll` must not reject. */
export function startPolling(
  clock: Clock,
  intervalMs: number,
  poll: () => Promise<void>,
): Unsubscribe {
  let cancelTimer: Unsubscribe;

  function handleTick(): void {
    cancelTimer = clock.setTimeout(handleTick, intervalMs);
    void poll();
  }

  handleTick();
  return () => cancelTimer();
}

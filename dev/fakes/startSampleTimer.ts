import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/utils/EventEmitter';

/** Calls `emitSample` in a microtask and then once every `intervalMs`. */
export function startSampleTimer(
  clock: Clock,
  intervalMs: number,
  emitSample: () => void,
): Unsubscribe {
  let isStopped = false;
  let cancelTimer: Unsubscribe | null = null;

  function handleTick(): void {
    if (!isStopped) {
      cancelTimer = clock.setTimeout(handleTick, intervalMs);
      emitSample();
    }
  }

  void Promise.resolve().then(handleTick);
  return () => {
    isStopped = true;
    cancelTimer?.();
  };
}

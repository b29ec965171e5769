import type { Clock } from '../services/Clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

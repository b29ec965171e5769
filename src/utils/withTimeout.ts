import type { Clock } from '../services/Clock';

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a `TimeoutError` after `timeoutMs`. `operation` is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(
      () => reject(new TimeoutError(timeoutMs)),
      timeoutMs,
    );
    operation.finally(cancelTimer).then(resolve, reject);
  });
}

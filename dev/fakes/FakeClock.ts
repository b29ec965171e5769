import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/utils/EventEmitter';

/** Saturday 16 October 2027, 16:42 in the default scenario's time zone. */
export const DEFAULT_TIME_MS = Date.parse('2027-10-16T20:42:00Z');

/** Enough turns for the longest promise chain between the stores and the fakes. */
const MICROTASK_TURN_COUNT = 100;

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A chain is many times faster than a loop of `await` under Jest's Babel transform. */
export function flushMicrotasks(): Promise<void> {
  let chain = Promise.resolve();
  for (let turnIndex = 0; turnIndex < MICROTASK_TURN_COUNT; turnIndex++) {
    chain = chain.then();
  }
  return chain;
}

export class FakeClock implements Clock {
  /** Added to each timer's delay, to simulate a busy JS thread. */
  getTimerLatencyMs = (): number => 0;
  private monotonicMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private originMs = DEFAULT_TIME_MS) {}

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getNowMs(): number {
    return this.originMs + this.monotonicMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer = {
      dueMs: this.monotonicMs + Math.max(0, delayMs) + this.getTimerLatencyMs(),
      callback,
    };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Runs each timer at its due time, and settles promises between timers. */
  async advanceBy(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    await flushMicrotasks();
    for (
      let timer = this.findNextTimer(endMs);
      timer;
      timer = this.findNextTimer(endMs)
    ) {
      this.timers.delete(timer);
      this.monotonicMs = Math.max(this.monotonicMs, timer.dueMs);
      timer.callback();
      await flushMicrotasks();
    }
    this.monotonicMs = Math.max(this.monotonicMs, endMs);
  }

  /** Passes time as in a suspended process: overdue timers run late, once. */
  async skipBy(durationMs: number): Promise<void> {
    this.monotonicMs += durationMs;
    await this.advanceBy(0);
  }

  /** Changes the wall clock only, as the user or the network can. */
  setWallClock(nowMs: number): void {
    this.originMs = nowMs - this.monotonicMs;
  }

  simulateProcessExit(): void {
    this.timers.clear();
  }

  private findNextTimer(endMs: number): Timer | null {
    let nextTimer: Timer | null = null;
    for (const timer of this.timers) {
      if (
        timer.dueMs <= endMs &&
        (nextTimer === null || timer.dueMs < nextTimer.dueMs)
      ) {
        nextTimer = timer;
      }
    }
    return nextTimer;
  }
}

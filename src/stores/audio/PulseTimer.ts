import {
  getPulseState,
  type PulsePattern,
  type PulseState,
} from '../../domain/sounds/pulses';
import type { Clock } from '../../services/Clock';
import type { Unsubscribe } from '../../utils/EventEmitter';

/** Reports each edge of a pattern. Deadlines are absolute, so a late timer delays one edge only. */
export class PulseTimer {
  /** The monotonic time at which cycle 0 starts. `onEdge` may change it. */
  originMs = 0;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onEdge: (state: PulseState) => void,
  ) {}

  start(pattern: PulsePattern, originMs: number): void {
    this.stop();
    this.originMs = originMs;
    this.reportEdge(pattern);
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private getState(pattern: PulsePattern): PulseState {
    return getPulseState(pattern, this.clock.getMonotonicMs() - this.originMs);
  }

  private reportEdge(pattern: PulsePattern): void {
    this.onEdge(this.getState(pattern));
    this.cancelTimer = this.clock.setTimeout(
      () => this.reportEdge(pattern),
      Math.ceil(this.getState(pattern).remainingMs),
    );
  }
}

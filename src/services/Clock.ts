import type { Unsubscribe } from '../utils/EventEmitter';

export interface Clock {
  /** Epoch milliseconds. Jumps when the user or the network sets the time. */
  getNowMs(): number;
  /** Milliseconds from an arbitrary origin. Never jumps, but stops while the phone sleeps. */
  getMonotonicMs(): number;
  /** Timers are late or suspended in the background; compare timestamps. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

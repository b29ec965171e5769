import type { Unsubscribe } from '../utils/EventEmitter';

export interface Network {
  /** Reports the current state after subscribing, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

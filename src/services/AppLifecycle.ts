import type { Unsubscribe } from '../utils/EventEmitter';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}

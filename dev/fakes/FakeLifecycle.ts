import type { AppLifecycle } from '../../src/services/AppLifecycle';
import { EventEmitter, type Unsubscribe } from '../../src/utils/EventEmitter';

export class FakeLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private isInForeground = true;
  private readonly changes = new EventEmitter<boolean>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }

  simulateProcessExit(): void {
    this.changes.removeAllListeners();
    this.isInForeground = true;
    this.isSplashScreenVisible = true;
  }
}

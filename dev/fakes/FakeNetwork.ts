import type { Network } from '../../src/services/Network';
import { EventEmitter, type Unsubscribe } from '../../src/utils/EventEmitter';

export class FakeNetwork implements Network {
  isOnline = false;
  private readonly changes = new EventEmitter<boolean>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  simulateProcessExit(): void {
    this.changes.removeAllListeners();
  }
}

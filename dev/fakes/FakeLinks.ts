import type { Links } from '../../src/services/Links';
import { EventEmitter, type Unsubscribe } from '../../src/utils/EventEmitter';

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  private readonly incomingUrls = new EventEmitter<string>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    return this.incomingUrls.subscribe(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  emitUrl(url: string): void {
    this.incomingUrls.emit(url);
  }

  simulateProcessExit(): void {
    this.incomingUrls.removeAllListeners();
  }
}

import type {
  ForegroundService,
  ForegroundServiceOptions,
} from '../../src/services/ForegroundService';

export class FakeForegroundService implements ForegroundService {
  /** Null while the service is stopped. */
  options: ForegroundServiceOptions | null = null;
  /** When set, `start` rejects with it. */
  startError: Error | null = null;

  get isRunning(): boolean {
    return this.options !== null;
  }

  async start(options: ForegroundServiceOptions): Promise<void> {
    if (this.startError) {
      throw this.startError;
    }
    this.options = options;
  }

  async stop(): Promise<void> {
    this.options = null;
  }

  simulateProcessExit(): void {
    this.options = null;
  }
}

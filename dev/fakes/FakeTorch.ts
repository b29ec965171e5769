import type { Clock } from '../../src/services/Clock';
import type { Torch } from '../../src/services/Torch';

export class FakeTorch implements Torch {
  /** The app reads this at launch. */
  hasHardware = true;
  isOn = false;
  /** When set, `setEnabled` rejects with it. */
  switchError: Error | null = null;
  /** Every change of state, on the monotonic clock. */
  readonly edges: { isOn: boolean; timeMs: number }[] = [];

  constructor(private readonly clock: Clock) {}

  async isAvailable(): Promise<boolean> {
    return this.hasHardware;
  }

  async setEnabled(isOn: boolean): Promise<void> {
    if (this.switchError) {
      throw this.switchError;
    }
    if (isOn !== this.isOn) {
      this.isOn = isOn;
      this.edges.push({ isOn, timeMs: this.clock.getMonotonicMs() });
    }
  }

  simulateProcessExit(): void {
    this.isOn = false;
  }
}

import type { WidgetSnapshot } from '../../src/domain/widgets/WidgetSnapshot';
import type { Widgets } from '../../src/services/Widgets';

export class FakeWidgets implements Widgets {
  readonly snapshot: WidgetSnapshot = {
    checkIn: null,
    position: null,
    medicalId: null,
  };
  publishCount = 0;
  /** When set, `publishSection` rejects with it. */
  publishError: Error | null = null;

  async publishSection<Name extends keyof WidgetSnapshot>(
    name: Name,
    section: WidgetSnapshot[Name],
  ): Promise<void> {
    if (this.publishError) {
      throw this.publishError;
    }
    this.snapshot[name] = section;
    this.publishCount++;
  }
}

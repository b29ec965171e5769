import type { WidgetSnapshot } from '../domain/widgets/WidgetSnapshot';

export interface Widgets {
  /**
   * Stores one section of the snapshot and reloads its widget. The other
   * sections keep their values. `WidgetStore` is the only caller.
   */
  publishSection<Name extends keyof WidgetSnapshot>(
    name: Name,
    section: WidgetSnapshot[Name],
  ): Promise<void>;
}

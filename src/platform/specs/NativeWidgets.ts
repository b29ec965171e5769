import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `json` under `name`, a key of `WidgetSnapshot`, and reloads that widget. */
  setSection(name: string, json: string): Promise<void>;
  /** Removes the stored section and reloads its widget, which shows its empty state. */
  removeSection(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgets');

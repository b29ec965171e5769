import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The media volume, from 0 to 1. */
  getVolume(): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioOutput');

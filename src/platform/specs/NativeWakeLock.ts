import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Acquires or releases the app's partial wake lock. */
  setHeld(isHeld: boolean): void;
}

/** Null on iOS, which has no wake locks. */
export default TurboModuleRegistry.get<Spec>('NativeWakeLock');

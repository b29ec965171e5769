import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Acquires or releases the app's partial wake lock. */
  setHeld(isHeld: boolean): void;
  /** Holds a wake lock for 10 seconds from `timeMs`. Requires the exact alarm permission. */
  scheduleTimedLock(id: string, timeMs: number): Promise<void>;
  cancelTimedLock(id: string): Promise<void>;
}

/** Null on iOS, which has no wake locks. */
export default TurboModuleRegistry.get<Spec>('NativeWakeLock');

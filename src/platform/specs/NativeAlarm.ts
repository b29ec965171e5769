import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Makes the check-in alarm audible on a silenced phone. Android uses a
 * notification channel on the alarm stream. The other methods are AlarmKit's,
 * and have no effect on Android or before iOS 26.
 */
export interface Spec extends TurboModule {
  createAlarmChannel(channelId: string, name: string): Promise<void>;
  /** Resolves with `notAsked`, `granted`, `denied` or `unavailable`. */
  getAuthorizationStatus(): Promise<string>;
  requestAuthorization(): Promise<void>;
  scheduleAlarm(title: string, timeMs: number): Promise<void>;
  cancelAlarm(timeMs: number): Promise<void>;
  getAlarmTimesMs(): Promise<number[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAlarm');

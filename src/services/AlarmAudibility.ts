import type { AlarmSettings } from '../domain/checkIn/alarmAudibility';

/** The Android settings that can silence the check-in alarm. iOS has no such service. */
export interface AlarmAudibility {
  getSettings(): Promise<AlarmSettings>;
  maximizeVolume(): Promise<void>;
  openChannelSettings(): Promise<void>;
  openDoNotDisturbSettings(): Promise<void>;
}

/**
 * AlarmKit alarms, which sound on a silenced iPhone from iOS 26. Elsewhere the
 * methods have no effect. An alarm is identified by its time.
 */
export interface SystemAlarms {
  /** Needs the `alarm` permission. */
  scheduleAlarm(title: string, timeMs: number): Promise<void>;
  /** Also stops the alarm if it is sounding. */
  cancelAlarm(timeMs: number): Promise<void>;
  /** Includes an alarm that is sounding. */
  getAlarmTimesMs(): Promise<number[]>;
}

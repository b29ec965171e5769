import type { SystemAlarms } from '../../src/services/SystemAlarms';

/** An alarm whose time has passed is sounding, and stays listed until it is cancelled. */
export class FakeSystemAlarms implements SystemAlarms {
  timesMs: number[] = [];

  async scheduleAlarm(_title: string, timeMs: number): Promise<void> {
    this.timesMs = [...this.timesMs, timeMs].sort(
      (first, second) => first - second,
    );
  }

  async cancelAlarm(timeMs: number): Promise<void> {
    this.timesMs = this.timesMs.filter((alarmMs) => alarmMs !== timeMs);
  }

  async getAlarmTimesMs(): Promise<number[]> {
    return this.timesMs;
  }
}

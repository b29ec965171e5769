import { makeObservable, observable, runInAction } from 'mobx';
import {
  findAudibilityProblem,
  type AudibilityProblem,
} from '../../domain/checkIn/alarmAudibility';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../utils/EventEmitter';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';
import { SharedResource } from '../SharedResource';

/** The volume keys and quick settings apply while the app stays in the foreground. */
export const SETTINGS_POLL_INTERVAL_MS = 1000;

/** Detects the system settings that would silence the check-in alarm. */
export class AlarmAudibilityStore {
  /** Current only while `monitor` is acquired. */
  problem: AudibilityProblem | null = null;
  readonly monitor = new SharedResource(() => {
    void this.pollSettings();
    return () => this.cancelPoll?.();
  });
  private readonly services: Services;
  private cancelPoll: Unsubscribe | null = null;

  constructor({ services }: Pick<AppStores, 'services'>) {
    this.services = services;
    makeObservable(this, { problem: observable });
  }

  /** Raises the volume or opens the settings page. Rejects if the OS refuses. */
  async fixProblem(): Promise<void> {
    const { alarmAudibility } = this.services;
    switch (this.problem) {
      case 'silentChannel':
        return alarmAudibility?.openChannelSettings();
      case 'doNotDisturb':
        return alarmAudibility?.openDoNotDisturbSettings();
      case 'lowVolume':
        return alarmAudibility?.maximizeVolume();
    }
  }

  private async pollSettings(): Promise<void> {
    const { alarmAudibility, clock } = this.services;
    if (alarmAudibility === null) {
      return;
    }
    this.cancelPoll = clock.setTimeout(
      () => void this.pollSettings(),
      SETTINGS_POLL_INTERVAL_MS,
    );
    try {
      const settings = await alarmAudibility.getSettings();
      runInAction(() => {
        this.problem = findAudibilityProblem(settings);
      });
    } catch (error) {
      logError('Reading the alarm settings', error);
    }
  }
}
